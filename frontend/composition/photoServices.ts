import { Image } from 'expo-image';

import type { AuthServices } from './authServices';
import type { UserScope } from './userScope';

import { getUser } from '@/lib/auth';
import type { UploadCounts } from '@/lib/photos';
import type { NetworkStatus, Unsubscribe } from '@/services/adapters/types';
import { createPhotoFeedRepository } from '@/services/database/photoFeedRepository';
import { createPhotoQueueRepository } from '@/services/database/photoQueueRepository';
import { createPhotoRepository, type PhotoRepository } from '@/services/database/photoRepository';
import { subscribeToForeground } from '@/services/foreground';
import { runInBackground } from '@/services/logger';
import { createPhotoApi } from '@/services/photos/photoApi';
import { createPhotoFileLoader, type LoadPhotoFile } from '@/services/photos/photoFileLoader';
import { createPhotoService, type PhotoService } from '@/services/photos/photoService';
import { createPhotoTransfers } from '@/services/photos/photoTransfers';
import type { AuthStore } from '@/stores/authStore';
import { createPhotoStore, type PhotoStore } from '@/stores/photoStore';

export interface PhotoServices
  extends
    PhotoService,
    Pick<PhotoRepository, 'listPhotoPage' | 'listDayPhotos' | 'getLatestPhoto' | 'setPet'> {
  store: PhotoStore;
  loadPhotoFile: LoadPhotoFile;
  getUploadCounts(): Promise<UploadCounts>;
  /** Makes each pending or failed upload due, with all of its retries. */
  retryUploads(): Promise<void>;
  /** Reads the server's change feed, then sends the queued deletions and the due uploads. */
  requestSync(): void;
  /** Aborts the requests in flight, and drops their responses. */
  dispose(): void;
}

export function createPhotoServices(
  { userId, database, adapters }: UserScope,
  auth: Pick<AuthServices, 'store' | 'createUserClient'>,
): PhotoServices {
  const { files, photoLibrary, network } = adapters;
  const store = createPhotoStore();
  const disposal = new AbortController();
  const repository = createPhotoRepository(database, userId);
  const queue = createPhotoQueueRepository(database, userId);
  const server = {
    api: createPhotoApi(auth.createUserClient(userId), disposal.signal),
    isServerAvailable: () =>
      !disposal.signal.aborted && store.getState().serverAccess === 'available',
  };
  const transfers = createPhotoTransfers({
    ...server,
    userId,
    queue,
    files,
    feed: createPhotoFeedRepository(database, userId),
    disposalSignal: disposal.signal,
    onFeedRead: (feedStatus) => store.setState({ feedStatus }),
  });

  const subscriptions = [
    subscribeToForeground((isForeground) => isForeground && transfers.requestSync()),
    store.subscribe(({ serverAccess }, previous) => {
      if (serverAccess !== previous.serverAccess) transfers.requestSync();
    }),
    trackServerAccess(store, network, auth.store),
    // `dispose` runs only after React unmounts, which is later than the removal of the user's data.
    auth.store.subscribe((state) => {
      if (getUser(state)?.id !== userId) disposal.abort();
    }),
  ];

  return {
    ...repository,
    ...createPhotoService({
      userId,
      repository,
      files,
      photoLibrary,
      onUploadQueued: transfers.requestUploads,
      onDeletionQueued: transfers.requestSync,
    }),
    store,
    loadPhotoFile: createPhotoFileLoader({ ...server, userId, repository, files }),
    getUploadCounts: queue.getUploadCounts,
    async retryUploads() {
      await queue.resetUploads();
      transfers.requestUploads();
    },
    requestSync: transfers.requestSync,
    dispose() {
      disposal.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      runInBackground('Clearing the image cache', Image.clearMemoryCache());
    },
  };
}

function trackServerAccess(
  store: PhotoStore,
  network: NetworkStatus,
  authStore: AuthStore,
): Unsubscribe {
  let isOnline = true;

  function updateServerAccess(): void {
    if (authStore.getState().status !== 'signedIn')
      store.setState({ serverAccess: 'tokenRejected' });
    else store.setState({ serverAccess: isOnline ? 'available' : 'offline' });
  }

  const unsubscribeFromAuth = authStore.subscribe(updateServerAccess);
  const unsubscribeFromNetwork = network.subscribe((isNowOnline) => {
    isOnline = isNowOnline;
    updateServerAccess();
  });
  return () => {
    unsubscribeFromAuth();
    unsubscribeFromNetwork();
  };
}
