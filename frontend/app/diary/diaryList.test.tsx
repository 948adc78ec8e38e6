import { createPlayRecorder } from '@dev/testing/playHistory';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
} from '@dev/testing/renderApp';
import { buildPet } from '@dev/testing/testDatabase';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { fireEvent, screen } from '@testing-library/react-native';

import { createDiaryRepository, DIARY_PAGE_SIZE } from '@/services/database/diaryRepository';

let phone, addPlay;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-10T20:00'));
  phone = await createSignedInPhone({ pets: [buildPet(), buildPet({ name: 'Biscuit' })] });
  addPlay = await createPlayRecorder(phone);
});

async function openDiary() {
  await launchApp(phone);
  await pressTab('Diary');
}

const getRows = () => screen.queryAllByRole('button', { name: /\d+ min/ });
const getHeadings = () => screen.getAllByRole('heading').map(({ props }) => props.children);

it('shows the empty state with the next step', async () => {
  await openDiary();

  expect(screen.getByText('No play sessions yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pair robot' })).toBeOnTheScreen();
});

it('groups the entries by day, newest first', async () => {
  for (const day of ['08', '09', '10', '10']) await addPlay(`2027-01-${day}T09:00`);
  await openDiary();

  expect(getHeadings()).toEqual(['Diary', 'Today', 'Yesterday', 'Friday, 8 January']);
});

it('shows the pet, the minutes, the mood and the summary', async () => {
  await addPlay('2027-01-10T09:00', { activeSec: 1080, interactions: 42 });
  await openDiary();

  expect(getRows()[0]).toHaveTextContent(/Mochi.*18 min.*Happy.*I pounced 42 times/);
});

it.each([
  [9, 'Calm'],
  [10, 'Happy'],
  [29, 'Happy'],
  [30, 'Excited'],
])('labels %i pounces in 10 minutes as %s', async (interactions, label) => {
  await addPlay('2027-01-10T09:00', { activeSec: 600, interactions });
  await openDiary();

  expect(getRows()[0]).toHaveTextContent(label, { exact: false });
});

it('filters by pet', async () => {
  await addPlay('2027-01-10T09:00');
  await addPlay('2027-01-10T10:00', { petId: phone.pets[1].id });
  await openDiary();
  await pressControl('radio', 'Mochi');

  expect(getRows()).toHaveLength(1);
  expect(getRows()[0]).toHaveTextContent(/Mochi/);
});

it('has no filter with one pet', async () => {
  phone = await createSignedInPhone();
  await openDiary();

  expect(screen.queryByRole('radio')).toBeNull();
});

it('renames Today when the app stays open past midnight', async () => {
  jest.setSystemTime(new Date('2027-01-10T23:59:30'));
  await addPlay('2027-01-10T09:00');
  await openDiary();
  await advanceTime(60_000);

  expect(getHeadings()).toEqual(['Diary', 'Yesterday']);
});

describe('with more than one page', () => {
  async function openDiaryAtEnd() {
    await openDiary();
    fireEvent(screen.getByTestId('diary-list'), 'endReached');
    await advanceTime();
  }

  beforeEach(async () => {
    for (let index = 0; index < DIARY_PAGE_SIZE; index++) await addPlay('2027-01-10T09:00');
    await addPlay('2027-01-09T09:00');
  });

  it('loads the next page at the end of the list', async () => {
    await openDiaryAtEnd();

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  describe('when the next page fails', () => {
    let spies;

    beforeEach(async () => {
      const connection = await phone.adapters.openDatabase();
      const { getAllAsync } = connection;
      spies = [
        jest.spyOn(console, 'warn').mockImplementation(() => {}),
        jest.spyOn(connection, 'getAllAsync').mockImplementation(async (source, parameters) => {
          const hasCursor = source.includes('diary_entries') && parameters.includes('2027-01-10');
          if (hasCursor) throw new Error('disk I/O error');
          return getAllAsync(source, parameters);
        }),
      ];
      await openDiaryAtEnd();
    });

    const restoreSpies = () => spies.forEach((spy) => spy.mockRestore());
    afterEach(restoreSpies);

    it('says so', () => {
      expect(screen.getByText('Older entries didn’t load.')).toBeOnTheScreen();
    });

    it('loads it on Try again', async () => {
      restoreSpies();
      fireEvent.press(screen.getByText('Try again'));
      await advanceTime();

      expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    });
  });
});

it('says that an entry was deleted when its row is outdated', async () => {
  const entryId = await addPlay('2027-01-10T09:00');
  await openDiary();
  await createDiaryRepository(phone.database, phone.userId).deleteEntry(entryId);

  await pressButton(/18 min/);

  expect(screen.getByText('This entry was deleted')).toBeOnTheScreen();
});

it('shows an entry under its new pet after Change pet', async () => {
  await addPlay('2027-01-10T09:00');
  await openDiary();
  await pressButton(/18 min/);
  await pressButton(/Change pet/);
  await pressControl('radio', 'Biscuit');
  await pressButton('Back');

  expect(getRows()[0]).toHaveTextContent(/Biscuit/);
});

describe('deleting an entry', () => {
  beforeEach(async () => {
    await addPlay('2027-01-10T09:00');
    await openDiary();
    await pressButton(/18 min/);
    await pressButton('Delete entry');
  });

  it('returns to the list without the entry', async () => {
    await pressButton('Delete');

    expect(screen.getByText('No play sessions yet')).toBeOnTheScreen();
  });

  it('keeps the entry on Cancel', async () => {
    await pressButton('Cancel');
    await pressButton('Back');

    expect(getRows()).toHaveLength(1);
  });

  it('keeps its minutes in Stats', async () => {
    await pressButton('Delete');
    await pressTab('Stats');

    expect(screen.getByText('18 min of play')).toBeOnTheScreen();
  });

  it('removes its minutes from Stats when the option is ticked', async () => {
    await pressControl('checkbox', /Also remove its 18 min/);
    await pressButton('Delete');
    await pressTab('Stats');

    expect(screen.getByText('0 min of play')).toBeOnTheScreen();
  });
});
