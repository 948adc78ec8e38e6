import { MemoryFiles } from '@dev/standIns/memoryFiles';
import { buildBackup } from '@dev/testing/backup';
import { buildPhoto } from '@dev/testing/photoHarness';
import { createTestDatabase, OTHER_USER_ID, USER_ID } from '@dev/testing/testDatabase';

import { createBackup, readRecords } from './exportRecords';
import { restoreBackup } from './restoreBackup';

import { insertPhoto } from '@/services/database/photoRepository';
import { createRobotRepository } from '@/services/database/robotRepository';

const PROVISIONAL_BACKUP = buildBackup({
  playSession: { activeSec: 60, interactions: 2, interruptionReason: 'linkLost' },
  entry: { text: 'Cut short', mood: 'calm' },
});

const NO_CHANGES = { pets: 0, robots: 0, playSessions: 0, diaryEntries: 0, photoPetLinks: 0 };

let database;
let files;

const restore = (backup, userId = USER_ID) => restoreBackup(backup, { userId, database, files });
const exportBackup = async (userId = USER_ID) =>
  createBackup(await readRecords(database, userId), files);

beforeEach(async () => {
  database = await createTestDatabase();
  files = new MemoryFiles();
});

it('restores every field on an empty phone', async () => {
  await restore(buildBackup());

  expect(await exportBackup()).toEqual(buildBackup());
});

it('reports no change on the second restore', async () => {
  await restore(buildBackup());

  expect(await restore(buildBackup())).toEqual(NO_CHANGES);
});

it('counts a photo link that is the only change', async () => {
  await restore({ ...buildBackup(), photoPetLinks: [] });

  expect(await restore(buildBackup())).toEqual({ ...NO_CHANGES, photoPetLinks: 1 });
});

it('counts no link for a photo that has its pet', async () => {
  await database.write([], (sql) => insertPhoto(sql, USER_ID, buildPhoto({ id: 'photo-1' })));
  await restore(buildBackup());

  expect(await restore(buildBackup())).toEqual(NO_CHANGES);
});

it('keeps the stored files on the second restore', async () => {
  await restore(buildBackup());
  const paths = [...files.contents.keys()];

  await restore(buildBackup());

  expect([...files.contents.keys()]).toEqual(paths);
});

it.each([
  ['keeps a newer stored note', 6000, 'stored'],
  ['replaces an older stored note', 4000, 'Asleep on the robot'],
])('%s', async (_description, noteUpdatedAt, expected) => {
  await restore(buildBackup({ entry: { ownerNote: 'stored', noteUpdatedAt } }));

  await restore(buildBackup());

  expect((await exportBackup()).diaryEntries[0].ownerNote).toBe(expected);
});

it('keeps a newer stored pet', async () => {
  await restore(buildBackup({ pet: { name: 'Renamed', updatedAt: 9000 } }));

  await restore(buildBackup());

  expect((await exportBackup()).pets[0].name).toBe('Renamed');
});

it('deletes the photo of a replaced pet', async () => {
  await restore(buildBackup());

  await restore(buildBackup({ pet: { photoBase64: 'BAUG', updatedAt: 9000 } }));

  expect([...files.contents.values()]).toEqual([new Uint8Array([4, 5, 6])]);
});

it('replaces a provisional play session with the final one', async () => {
  await restore(PROVISIONAL_BACKUP);

  await restore(buildBackup());

  expect(await exportBackup()).toEqual(buildBackup());
});

it('keeps a final play session over a provisional one', async () => {
  await restore(buildBackup());

  await restore(PROVISIONAL_BACKUP);

  expect(await exportBackup()).toEqual(buildBackup());
});

it('links play sessions to a robot that was paired before the restore', async () => {
  const observation = { ...buildBackup().robots[0], deviceId: 'device-1' };
  const robot = await createRobotRepository(database, USER_ID).pairRobot(observation, 'New name');

  await restore(buildBackup());

  expect((await exportBackup()).playSessions[0].robotId).toBe(robot.id);
});

it('restores a robot as unpaired', async () => {
  await restore(buildBackup());

  expect(await createRobotRepository(database, USER_ID).findPairedRobot()).toBeNull();
});

it('rejects a backup whose records belong to another account on the phone', async () => {
  await restore(buildBackup(), OTHER_USER_ID);

  await expect(restore(buildBackup())).rejects.toThrow('otherAccount');
});

it('exports no record of another account', async () => {
  await restore(buildBackup(), OTHER_USER_ID);

  expect(Object.values(await exportBackup()).flat()).toEqual([]);
});

describe('when a statement fails', () => {
  beforeEach(async () => {
    await expect(restore(buildBackup({ entry: { text: null } }))).rejects.toThrow('NOT NULL');
  });

  it('stores no record', async () => {
    expect(Object.values(await exportBackup()).flat()).toEqual([]);
  });

  it('stores no file', () => {
    expect(files.contents.size).toBe(0);
  });
});
