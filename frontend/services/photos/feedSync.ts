import type { PhotoApi } from './photoApi';
import { deletePhotoFiles } from './photoPaths';

import type { FileStorage } from '@/services/adapters/types';
import type { ApiSchemas } from '@/services/api/client';
import type { PhotoFeedRepository } from '@/services/database/photoFeedRepository';

interface Dependencies {
  userId: string;
  feed: PhotoFeedRepository;
  api: PhotoApi;
  files: FileStorage;
}

/**
 * Applies the server's change feed, from the stored revision to its end. Then queues the uploaded
 * photos that the feed lacks, which a restore of the server has lost. Downloads no file.
 */
export async function syncFeed(dependencies: Dependencies): Promise<void> {
  const { feed, api } = dependencies;
  // An upload that ends during the read may be absent from it, so only earlier uploads are checked.
  const expectedIds = new Set(await feed.listUnconfirmedPhotoIds());

  let page: ApiSchemas['PhotoFeed'];
  do {
    const revision = await feed.getRevision();
    page = await api.readFeed(revision);
    if (page.revision < revision) {
      // The server was restored from a backup that does not contain `revision`.
      await feed.resetFeed();
      return syncFeed(dependencies);
    }
    if (page.revision > revision) await applyPage(page, dependencies);
  } while (page.hasMore);

  const lostIds = (await feed.listUnconfirmedPhotoIds()).filter((id) => expectedIds.has(id));
  if (lostIds.length > 0) await feed.requeueUploads(lostIds);
}

async function applyPage(
  page: ApiSchemas['PhotoFeed'],
  { userId, feed, files }: Dependencies,
): Promise<void> {
  // Files go before rows: after a kill in between, the page is read again and no file is orphaned.
  for (const item of page.items) {
    if (item.deleted) await deletePhotoFiles(files, userId, item.id);
  }
  await feed.applyFeedPage(page);
}
