export interface User {
  id: string;
  /** Null when a social provider gave no verified email. */
  email: string | null;
  displayName: string;
  authProvider: 'email' | 'social';
}

export interface SocialProvider {
  id: string;
  displayName: string;
}

export type AuthState =
  | { status: 'signedOut' }
  /** `isDeletionRequested` is true from a deletion request until its outcome is known. */
  | { status: 'signedIn'; user: User; authToken: string; isDeletionRequested?: boolean }
  /** Local use continues and requests wait. The server still reports a deletion for this token. */
  | { status: 'tokenRejected'; user: User; authToken: string }
  /**
   * The account was deleted from another phone. Local use continues. The token is still refreshed,
   * because a server that runs on the wrong database gives the same answer until it is repaired.
   */
  | { status: 'accountDeleted'; user: User; authToken: string };

/** A token that is no longer in use and that the server has yet to revoke. */
export interface PendingRevocation {
  userId: string;
  authToken: string;
  isDeletionRequested?: boolean;
}

/** Stored as one value, so that a kill cannot separate a state change from its follow-up work. */
export interface AuthRecord {
  state: AuthState;
  pendingRevocations: PendingRevocation[];
  /** The users whose local data must be erased. */
  deletedUserIds: string[];
}

export const EMPTY_AUTH_RECORD: AuthRecord = {
  state: { status: 'signedOut' },
  pendingRevocations: [],
  deletedUserIds: [],
};

export function getUser(state: AuthState): User | null {
  return state.status === 'signedOut' ? null : state.user;
}
