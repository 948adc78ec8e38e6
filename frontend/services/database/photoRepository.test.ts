import { buildPhoto } from '@dev/testing/photoHarness';
import { buildPet, createTestDatabase, OTHER_USER_ID, USER_ID } from '@dev/testing/testDatabase';

import { createPetRepository } from './petRepository';
import { createPhotoQueueRepository } from './photoQueueRepository';
import {
  createPhotoRepository,
  insertPhoto,
  restorePhotoPetLinks,
  selectPhotoPetLinks,
} from './photoRepository';

import { GALLERY_PAGE_SIZE } from '@/constants/photos';

let database;
let repository;

beforeEach(async () => {
  database = await createTestDatabase();
  repository = createPhotoRepository(database, USER_ID);
});

async function addPhotos(photos, userId = USER_ID) {
  await database.write([], async (sql) => {
    for (const photo of photos) await insertPhoto(sql, userId, photo);
  });
  return photos;
}

describe('lists', () => {
  it('pages through photos with equal times, with no gap or repeat', async () => {
    const photos = await addPhotos(
      Array.from({ length: GALLERY_PAGE_SIZE + 5 }, () => buildPhoto({ takenAt: 1000 })),
    );

    const firstPage = await repository.listPhotoPage(null);
    const secondPage = await repository.listPhotoPage(firstPage.nextCursor);

    const listedIds = [...firstPage.photos, ...secondPage.photos].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(photos.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  it('keeps a day contiguous after a time zone change', async () => {
    await addPhotos([
      buildPhoto({ takenAt: 1, takenDate: '2026-03-05' }),
      buildPhoto({ takenAt: 2, takenDate: '2026-03-04' }),
      buildPhoto({ takenAt: 3, takenDate: '2026-03-05' }),
    ]);

    const { photos } = await repository.listPhotoPage(null);

    expect(photos.map(({ takenAt }) => takenAt)).toEqual([3, 1, 2]);
  });

  it('lists all photos of a day, beyond the page size', async () => {
    await addPhotos(
      Array.from({ length: GALLERY_PAGE_SIZE + 1 }, () => buildPhoto({ takenDate: '2026-03-04' })),
    );
    await addPhotos([buildPhoto({ takenDate: '2026-03-05' })]);

    expect(await repository.listDayPhotos('2026-03-04')).toHaveLength(GALLERY_PAGE_SIZE + 1);
  });

  it('hides the photos of another user', async () => {
    await addPhotos([buildPhoto()], OTHER_USER_ID);

    expect(await repository.listPhotoPage(null)).toMatchObject({ photos: [] });
  });

  it('does not queue the photos of another user', async () => {
    await addPhotos([buildPhoto()], OTHER_USER_ID);

    expect(await createPhotoQueueRepository(database, USER_ID).getNextUpload()).toBeNull();
  });
});

describe('query plans', () => {
  const cursor = { takenDate: '2026-03-04', takenAt: 1, id: 'id' };

  it.each([
    ['the first page', () => repository.listPhotoPage(null), /photos_by_date \(user_id=\?\)/],
    [
      'a later page',
      () => repository.listPhotoPage(cursor),
      /photos_by_date \(user_id=\? AND \(taken_date,/,
    ],
    [
      'the upload counts',
      () => createPhotoQueueRepository(database, USER_ID).getUploadCounts(),
      /photos_by_upload_state \(user_id=\? AND upload_state=\?\)/,
    ],
  ])('reads %s from an index range, with no sort', async (_description, runQuery, expectedPlan) => {
    const sql = await database.read(async (connection) => connection);
    const spies = [jest.spyOn(sql, 'getAllAsync'), jest.spyOn(sql, 'getFirstAsync')];
    await runQuery();
    const [source, parameters] = spies.flatMap((spy) => spy.mock.calls)[0];

    const steps = await sql.getAllAsync(`EXPLAIN QUERY PLAN ${source}`, parameters);

    expect(steps.map(({ detail }) => detail)).toEqual([expect.stringMatching(expectedPlan)]);
  });
});

describe('pet links', () => {
  const [mochi, biscuit] = [buildPet(), buildPet()];
  const listLinks = () => database.read((sql) => selectPhotoPetLinks(sql, USER_ID));
  const restoreLink = (link) =>
    database.write([], (sql) => restorePhotoPetLinks(sql, USER_ID, [link]));

  beforeEach(async () => {
    for (const pet of [mochi, biscuit]) await createPetRepository(database, USER_ID).savePet(pet);
  });

  it('links a photo that has no pet', async () => {
    const [{ id }] = await addPhotos([buildPhoto()]);

    await restoreLink({ photoId: id, petId: mochi.id });

    expect(await repository.getPhoto(id)).toMatchObject({ petId: mochi.id });
  });

  it('keeps the pet that a photo has', async () => {
    const [{ id }] = await addPhotos([buildPhoto({ petId: biscuit.id })]);

    await restoreLink({ photoId: id, petId: mochi.id });

    expect(await listLinks()).toEqual([{ photoId: id, petId: biscuit.id }]);
  });

  it('lists a link whose photo has not synced', async () => {
    await restoreLink({ photoId: 'unsynced', petId: mochi.id });

    expect(await listLinks()).toEqual([{ photoId: 'unsynced', petId: mochi.id }]);
  });

  it('skips a link to an unknown pet', async () => {
    await restoreLink({ photoId: 'unsynced', petId: 'unknown' });

    expect(await listLinks()).toEqual([]);
  });

  it('keeps the photo when its pet is deleted', async () => {
    const [{ id }] = await addPhotos([buildPhoto({ petId: mochi.id })]);

    await createPetRepository(database, USER_ID).deletePet(mochi.id);

    expect(await repository.getPhoto(id)).toMatchObject({ petId: null });
  });
});
