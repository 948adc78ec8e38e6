import { loadSampleHistory } from '@dev/sampleHistory';
import { buildBackup } from '@dev/testing/backup';
import { launchApp, pressButton, pressTab } from '@dev/testing/renderApp';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

import { createHistoryServices } from '@/composition/historyServices';
import { serializeBackup } from '@/lib/backupFile';
import { toLocalDate } from '@/lib/dates';

async function openBackupScreen(phone) {
  await launchApp(phone);
  await pressTab('Settings');
  await pressButton('Backup and export');
}

function offerDocument(phone, text, sizeBytes = text.length) {
  const document = { sizeBytes, readText: jest.fn(async () => text) };
  phone.adapters.pickDocument.mockResolvedValue(document);
  return document;
}

async function readDiaryAndStats(phone, petId) {
  const { diary, stats } = createHistoryServices(phone);
  return {
    diaryPage: await diary.listPage(null, null),
    stats: await stats.getStats(petId, 'year', toLocalDate(Date.now())),
  };
}

it('gives the same diary and stats after a restore from Pet setup on an empty phone', async () => {
  const oldPhone = await createSignedInPhone();
  await loadSampleHistory(oldPhone.database, oldPhone.userId, { dayCount: 45 });
  await openBackupScreen(oldPhone);
  await pressButton('Save a backup');
  screen.unmount();
  const newPhone = await createSignedInPhone({ pets: [] });
  offerDocument(newPhone, oldPhone.adapters.sharing.shareText.mock.lastCall[0]);

  await launchApp(newPhone);
  await pressButton(/Restore a backup/);

  const petId = oldPhone.pets[0].id;
  expect(await readDiaryAndStats(newPhone, petId)).toEqual(
    await readDiaryAndStats(oldPhone, petId),
  );
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('Backup screen', () => {
  let phone;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone = await createSignedInPhone();
    await openBackupScreen(phone);
  });

  afterEach(() => console.warn.mockRestore());

  it('names the cause for a file that is not a backup', async () => {
    offerDocument(phone, 'Shopping list');
    await pressButton('Restore a backup');

    expect(screen.getByText(/isn’t a Pouncer backup/)).toBeOnTheScreen();
  });

  it('names the cause for a file that is not text', async () => {
    offerDocument(phone, '').readText.mockRejectedValue(new Error('unknown text encoding'));
    await pressButton('Restore a backup');

    expect(screen.getByText(/isn’t a Pouncer backup/)).toBeOnTheScreen();
  });

  it('says what a restore added', async () => {
    offerDocument(phone, serializeBackup({ ...buildBackup(), photoPetLinks: [] }));
    await pressButton('Restore a backup');

    expect(
      screen.getByText('Restored 1 pet, 1 robot, 1 play session, 1 diary page.'),
    ).toBeOnTheScreen();
  });

  it('says that a second restore added nothing', async () => {
    offerDocument(phone, serializeBackup(buildBackup()));
    await pressButton('Restore a backup');
    await pressButton('Restore a backup');

    expect(screen.getByText(/already has everything/)).toBeOnTheScreen();
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const document = offerDocument(phone, '', 50_000_001);
    await pressButton('Restore a backup');

    expect(screen.getByText(/over 50 MB/)).toBeOnTheScreen();
    expect(document.readText).not.toHaveBeenCalled();
  });

  it('shares the play history as a CSV file', async () => {
    await pressButton('Export as CSV');

    expect(phone.adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Date,Start time,Pet'),
      expect.stringMatching(/\.csv$/),
      'text/csv',
    );
  });

  it('shows a failed share', async () => {
    phone.adapters.sharing.shareText.mockRejectedValue(new Error('disk full'));
    await pressButton('Save a backup');

    expect(screen.getByText(/couldn’t be made/)).toBeOnTheScreen();
  });
});
