import type { PhotoApi } from './photoApi';
import { deletePhotoFiles } from './photoPaths';

import type { FileStorage } from '@/services/adapters/types';
import type { PhotoFeedRepository } from '@/services/database/photoFeedRepository';

interface Dependencies {
  userId: string;
  feed: PhotoFeedRepository;
  api: PhotoApi;
  files: FileStorage;
}

/** Applies the server's change feed, from the stored revision to its end. Downloads no file. */
export async function syncFeed({ userId, feed, api, files }: Dependencies): Promise<void> {
  for (;;) {
    const revision = await feed.getRevision();
    const page = await api.readFeed(revision);
    if (page.revision === revision) return;
    if (page.revision < revision) {
      // The server was restored from a backup.
      await feed.resetFeed();
      continue;
    }

    // Files go before rows: after a kill in between, the page is read again and no file is orphaned.
    for (const item of page.items) {
      if (item.deleted) await deletePhotoFiles(files, userId, item.id);
    }
    await feed.applyFeedPage(page);
    if (!page.hasMore) return;
  }
}
