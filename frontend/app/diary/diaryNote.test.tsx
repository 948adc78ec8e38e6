import { setAppState } from '@dev/testing/appState';
import { createPlayRecorder } from '@dev/testing/playHistory';
import { enterText, launchApp, pressButton, pressTab, restartApp } from '@dev/testing/renderApp';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { act, fireEvent, screen } from '@testing-library/react-native';

const NOTE = 'Found her asleep on the robot.';
const LONG_NOTE = 'a'.repeat(503);

let phone;

async function openEntry() {
  await pressTab('Diary');
  await pressButton(/18 min/);
}

const getNoteInput = () => screen.getByLabelText('Your note');

async function setDatabaseReadOnly(isReadOnly) {
  await phone.database.read((sql) => sql.execAsync(`PRAGMA query_only = ${isReadOnly}`));
}

beforeEach(async () => {
  phone = await createSignedInPhone();
  const addPlay = await createPlayRecorder(phone);
  await addPlay(Date.now());
  await launchApp(phone);
  await openEntry();
});

it('shows that the note is saved, with its length', async () => {
  await enterText('Your note', NOTE);

  expect(screen.getByText('Saved · 30/500')).toBeOnTheScreen();
});

it('does not show Saved before the commit', async () => {
  const connection = await phone.adapters.openDatabase();
  jest.spyOn(connection, 'runAsync').mockReturnValueOnce(new Promise(() => {}));

  await enterText('Your note', NOTE);

  expect(screen.getByText('Saving… · 30/500')).toBeOnTheScreen();
});

it('keeps a note when the screen is left right after the keystroke', async () => {
  fireEvent.changeText(getNoteInput(), NOTE);
  await pressButton('Back');
  await pressButton(/18 min/);

  expect(getNoteInput()).toHaveDisplayValue(NOTE);
});

it('keeps a note when the app is backgrounded and then terminated', async () => {
  fireEvent.changeText(getNoteInput(), NOTE);
  await act(async () => setAppState('background'));
  await restartApp(phone);
  await openEntry();

  expect(getNoteInput()).toHaveDisplayValue(NOTE);
});

describe('a note over the limit', () => {
  beforeEach(async () => {
    await enterText('Your note', NOTE);
    await enterText('Your note', LONG_NOTE);
  });

  it('stays in the input, with the number of characters to remove', () => {
    expect(getNoteInput()).toHaveDisplayValue(LONG_NOTE);
    expect(screen.getByText(/Remove 3 characters to save it/)).toBeOnTheScreen();
  });

  it('asks before leaving, and Discard restores the saved note', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton(/18 min/);

    expect(getNoteInput()).toHaveDisplayValue(NOTE);
  });

  it('is saved once it fits', async () => {
    await enterText('Your note', LONG_NOTE.slice(3));

    expect(screen.getByText('Saved · 500/500')).toBeOnTheScreen();
  });

  it('does not block deleting the entry', async () => {
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText('No play sessions yet')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await setDatabaseReadOnly(true);
    await enterText('Your note', NOTE);
  });

  afterEach(() => console.warn.mockRestore());

  it('is shown', () => {
    expect(screen.getByText(/Couldn’t save your note/)).toBeOnTheScreen();
  });

  it('asks before leaving', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    await setDatabaseReadOnly(false);
    await pressButton('Try again');

    expect(screen.getByText('Saved · 30/500')).toBeOnTheScreen();
  });
});
