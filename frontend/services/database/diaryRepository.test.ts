import { createTestHistory } from '@dev/testing/playHistory';
import { OTHER_USER_ID } from '@dev/testing/testDatabase';

import { createDiaryRepository, DIARY_PAGE_SIZE } from './diaryRepository';

let database, pet, otherPet, diary, stats, addPlay;

beforeEach(async () => {
  ({ database, pet, otherPet, diary, stats, addPlay } = await createTestHistory());
});

async function listEntryIds(petId = null) {
  return (await diary.listPage(petId, null)).entries.map(({ id }) => id);
}

async function getTodayMin(targetPet) {
  return (await stats.getDailyProgress(targetPet, '2027-01-10')).todayMin;
}

describe('listPage', () => {
  it('returns the newest entry first', async () => {
    const morningId = await addPlay('2027-01-10T08:00');
    const yesterdayId = await addPlay('2027-01-09T20:00');
    const noonId = await addPlay('2027-01-10T12:00', { petId: otherPet.id });

    expect(await listEntryIds()).toEqual([noonId, morningId, yesterdayId]);
  });

  it('filters by pet', async () => {
    await addPlay('2027-01-10T08:00');
    const entryId = await addPlay('2027-01-10T09:00', { petId: otherPet.id });

    expect(await listEntryIds(otherPet.id)).toEqual([entryId]);
  });

  it('omits the entry of a resumed play', async () => {
    await addPlay('2027-01-10T08:00', { state: 'running' });

    expect(await listEntryIds()).toEqual([]);
  });

  it('returns each entry once when equal start times span two pages', async () => {
    const entryIds = [];
    while (entryIds.length <= DIARY_PAGE_SIZE) entryIds.push(await addPlay('2027-01-10T08:00'));

    const firstPage = await diary.listPage(null, null);
    const secondPage = await diary.listPage(null, firstPage.nextCursor);

    const listedIds = [...firstPage.entries, ...secondPage.entries].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(entryIds.sort());
  });

  it('has no cursor after the last page', async () => {
    await addPlay('2027-01-10T08:00');

    expect(await diary.listPage(null, null)).toMatchObject({ nextCursor: null });
  });
});

it('finds the latest entry of one pet', async () => {
  await addPlay('2027-01-09T08:00');
  const entryId = await addPlay('2027-01-10T08:00');
  await addPlay('2027-01-10T09:00', { petId: otherPet.id });

  expect(await diary.findLatestEntry(pet.id)).toMatchObject({ id: entryId });
});

describe('with one entry', () => {
  let entryId;

  beforeEach(async () => {
    entryId = await addPlay('2027-01-10T08:00', { activeSec: 600 });
  });

  it('stores a note of 500 non-BMP characters', async () => {
    const ownerNote = '🐈'.repeat(500);
    await diary.saveNote(entryId, ownerNote);

    expect(await diary.findEntry(entryId)).toMatchObject({ ownerNote });
  });

  it('rejects a note of 501 characters', async () => {
    await expect(diary.saveNote(entryId, 'a'.repeat(501))).rejects.toThrow(RangeError);
  });

  it('stores a blank note as null', async () => {
    await diary.saveNote(entryId, ' \n');

    expect(await diary.findEntry(entryId)).toMatchObject({ ownerNote: null });
  });

  it('moves the minutes with the entry to another pet', async () => {
    await diary.changePet(entryId, otherPet.id);

    expect([await getTodayMin(pet), await getTodayMin(otherPet)]).toEqual([0, 10]);
  });

  it('keeps the minutes when only the entry is deleted', async () => {
    await diary.deleteEntry(entryId);

    expect([await listEntryIds(), await getTodayMin(pet)]).toEqual([[], 10]);
  });

  it('removes the minutes when the play session is deleted too', async () => {
    await diary.deleteEntryAndPlaySession(entryId);

    expect([await listEntryIds(), await getTodayMin(pet)]).toEqual([[], 0]);
  });

  it('returns nothing to another user', async () => {
    const otherDiary = createDiaryRepository(database, OTHER_USER_ID);

    expect(await otherDiary.findEntry(entryId)).toBeNull();
    expect(await otherDiary.findLatestEntry(pet.id)).toBeNull();
    expect(await otherDiary.listPage(null, null)).toMatchObject({ entries: [] });
  });

  it('changes nothing for another user', async () => {
    const entry = await diary.findEntry(entryId);
    const otherDiary = createDiaryRepository(database, OTHER_USER_ID);

    await otherDiary.saveNote(entryId, 'Note');
    await otherDiary.changePet(entryId, otherPet.id);
    await otherDiary.deleteEntry(entryId);
    await otherDiary.deleteEntryAndPlaySession(entryId);

    expect(await diary.findEntry(entryId)).toEqual(entry);
  });
});
