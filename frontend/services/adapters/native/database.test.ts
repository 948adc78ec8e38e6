import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseOpener } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

it('returns the same connection on each call', async () => {
  const openDatabase = createDatabaseOpener();

  expect(await openDatabase()).toBe(await openDatabase());
});

it('opens the database again after a failure', async () => {
  const openDatabase = createDatabaseOpener();
  openDatabaseAsync.mockRejectedValueOnce(new Error('busy'));
  await expect(openDatabase()).rejects.toThrow('busy');

  await expect(openDatabase()).resolves.toEqual({});
});
