import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeSharing } from './documents';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => shareAsync.mockClear());

it('shares the latest text under the given file name', async () => {
  const sharing = createNativeSharing();
  await sharing.shareText('first', 'history.csv', 'text/csv');

  await sharing.shareText('もち', 'history.csv', 'text/csv');

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['history.csv', 'もち']);
});

it('deletes a shared text at the next launch', async () => {
  await createNativeSharing().shareText('{}', 'backup.json', 'application/json');

  createNativeSharing();

  expect(getSharedFile().exists).toBe(false);
});

it('ignores a share while another one is open', async () => {
  const sharing = createNativeSharing();

  await Promise.all([
    sharing.shareFile('a.jpg', 'image/jpeg'),
    sharing.shareFile('b.jpg', 'image/jpeg'),
  ]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});
