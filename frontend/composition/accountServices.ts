import type { AuthServices } from './authServices';
import type { UserScope } from './userScope';

import { AuthError } from '@/services/auth/authError';
import { EventStream } from '@/services/auth/eventStream';
import { subscribeToForeground } from '@/services/foreground';
import { logError, runInBackground } from '@/services/logger';

/** Each function first tries to stop the user's play. */
export interface AccountServices {
  signOut(): Promise<void>;
  /** Removes nothing from the phone when it rejects. */
  deleteAccount(): Promise<void>;
  /** Removes this phone's copy of an account that was deleted from another phone. */
  removeLocalData(): Promise<void>;
  dispose(): void;
}

interface Callbacks {
  stopPlay(): Promise<void>;
  onPhotosChanged(): void;
}

/** Keeps the token fresh and the event stream open while the app is online in the foreground. */
export function createAccountServices(
  { userId, adapters }: UserScope,
  auth: AuthServices,
  { stopPlay, onPhotosChanged }: Callbacks,
): AccountServices {
  const conditions = { isOnline: false, isForeground: false };
  let isDeleting = false;
  const eventStream = new EventStream({
    adapters,
    getAuthToken: () => auth.getAuthToken(userId),
    onPhotosChanged,
    onTokenRefused: startTokenRefresh,
  });

  function startTokenRefresh(): void {
    // A successful refresh withdraws the stored deletion request, which must outlive its response.
    if (!isDeleting) runInBackground('Refreshing the token', auth.refreshToken());
  }

  const canReachServer = (): boolean => conditions.isOnline && conditions.isForeground;

  function updateEventStream(): void {
    eventStream.setEnabled(canReachServer() && auth.getAuthToken(userId) !== null);
  }

  function updateConditions(change: Partial<typeof conditions>): void {
    const couldReachServer = canReachServer();
    Object.assign(conditions, change);
    if (canReachServer() && !couldReachServer) startTokenRefresh();
    updateEventStream();
  }

  /** A play that cannot be stopped or recorded must not keep the user signed in. */
  function tryToStopPlay(): Promise<void> {
    return stopPlay().catch((error: unknown) => logError('Stopping the play', error));
  }

  const subscriptions = [
    adapters.network.subscribe((isOnline) => updateConditions({ isOnline })),
    subscribeToForeground((isForeground) => updateConditions({ isForeground })),
    auth.store.subscribe(updateEventStream),
  ];

  return {
    async signOut() {
      await tryToStopPlay();
      await auth.signOut();
    },
    async deleteAccount() {
      if (!conditions.isOnline) throw new AuthError('offline');
      isDeleting = true;
      try {
        await tryToStopPlay();
        await auth.deleteAccount(userId);
      } finally {
        isDeleting = false;
      }
    },
    async removeLocalData() {
      await tryToStopPlay();
      await auth.removeLocalData(userId);
    },
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      eventStream.setEnabled(false);
      runInBackground('Erasing deleted users', auth.eraseDeletedUsers());
    },
  };
}
