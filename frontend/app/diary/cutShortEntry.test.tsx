import { createPairedPhone } from '@dev/testing/pairedPhone';
import { createPlayRecorder } from '@dev/testing/playHistory';
import { advanceTime, enterText, launchApp, pressButton, pressTab } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

const MOOD_LABEL = /^(Calm|Happy|Excited)$/;
const UPDATE_PROMISE = /This entry will update/;
const NOTE = 'Left for work.';

let phone;

beforeEach(async () => {
  phone = await createPairedPhone();
});

async function openEntry() {
  await pressTab('Diary');
  await pressButton(/Cut short/);
}

async function openStoredEntry(interruptionReason) {
  const addPlay = await createPlayRecorder(phone);
  await addPlay(Date.now(), { interruptionReason });
  await launchApp(phone);
  await openEntry();
}

it.each([
  ['batteryDepleted', 'The battery ran out'],
  ['fault', 'The robot had a problem'],
  ['powerLost', 'The robot lost power'],
  ['notFound', 'The rest wasn’t recorded'],
])('explains the final reason %s', async (reason, title) => {
  await openStoredEntry(reason);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('shows the mood of a final cut-short entry', async () => {
  await openStoredEntry('fault');

  expect(screen.getByText(MOOD_LABEL)).toBeOnTheScreen();
});

it('promises no update when a different robot is paired', async () => {
  await openStoredEntry('linkLost');

  expect(screen.getByText(/no longer paired/)).toBeOnTheScreen();
  expect(screen.queryByText(UPDATE_PROMISE)).toBeNull();
});

describe('a provisional entry of the paired robot', () => {
  async function returnInRange() {
    act(() => phone.robot.update({ isInRange: true }));
    await advanceTime(40_000);
    await advanceTime();
  }

  beforeEach(async () => {
    await launchApp(phone);
    await advanceTime(2000);
    await pressButton('Play mode');
    await pressButton('Start playing');
    await advanceTime(5000);
    await pressButton('Close and keep playing');
    act(() => phone.robot.update({ isInRange: false }));
    await advanceTime(70_000);
    await openEntry();
  });

  it('promises an update', () => {
    expect(screen.getByText(UPDATE_PROMISE)).toBeOnTheScreen();
  });

  it('shows no mood', () => {
    expect(screen.queryByText(MOOD_LABEL)).toBeNull();
  });

  it('leaves the list while its play runs again', async () => {
    await pressButton('Back');
    await returnInRange();

    expect(screen.queryByText('Cut short')).toBeNull();
  });

  it('keeps only the note on screen while its play runs again', async () => {
    await enterText('Your note', NOTE);
    await returnInRange();

    expect(screen.queryByText('travelled')).toBeNull();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(NOTE);
  });

  it('leaves no screen with an outdated note after Watch the play', async () => {
    await returnInRange();
    await pressButton('Watch the play');
    await pressButton(/^Stop/);
    await advanceTime(2000);
    await enterText('Your note', NOTE);

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Diary' })).toBeSelected();
  });

  it('keeps the note when the robot’s summary rewrites it', async () => {
    await enterText('Your note', NOTE);
    await pressButton('Back');
    jest.setSystemTime(Date.now() + 3_600_000);
    await returnInRange();
    await pressButton(/\d+ min/);

    expect(screen.getByText(MOOD_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(NOTE);
  });
});
