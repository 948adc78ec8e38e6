import { createPairedPhone } from '@dev/testing/pairedPhone';
import {
  listPlaySessions,
  MINUTE_MS,
  SECOND_MS,
  startPlay,
  updateRobot,
} from '@dev/testing/playActions';
import { advanceTime, enterText, launchApp, pressButton, pressTab } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const NOTE = 'Left at nine';

let phone;
let startedAt;

async function relaunchAtMinute(minute, robotConditions = {}) {
  screen.unmount();
  await advanceTime(startedAt + minute * MINUTE_MS - Date.now());
  phone.robot.update(robotConditions);
  await launchApp(phone);
  await advanceTime();
}

async function openDiaryEntry() {
  await pressTab('Diary');
  await pressButton(/Mochi/);
}

// Starts 20 minutes, leaves range after 1, kills the app, and opens it again at minute 5.
beforeEach(async () => {
  phone = await createPairedPhone();
  await launchApp(phone);
  await startPlay(20);
  startedAt = Date.now();
  await advanceTime(MINUTE_MS);
  await updateRobot(phone, { isInRange: false });
  await relaunchAtMinute(5);
  await advanceTime(7 * SECOND_MS);
});

it('shows on Home that the robot may still be playing', () => {
  expect(screen.getByText('Mochi may still be playing')).toBeOnTheScreen();
});

it('no longer shows that after the planned end', async () => {
  await relaunchAtMinute(21);

  expect(screen.queryByText('Mochi may still be playing')).not.toBeOnTheScreen();
});

it('applies a stop from Home when the robot reconnects', async () => {
  await pressButton('Stop when reconnected');
  await relaunchAtMinute(10, { isInRange: true });

  expect(phone.robot.getSnapshot().summaries).toMatchObject([{ outcome: 'stopped' }]);
});

it('warns before unpairing that the robot may still be playing', async () => {
  await pressButton(/Zippy/);
  await pressButton('Unpair robot');

  expect(screen.getByText(/Zippy can’t be reached, so it may keep playing/)).toBeOnTheScreen();
});

it('has one complete entry with the note on a return after 3 hours', async () => {
  await openDiaryEntry();
  await enterText('Your note', NOTE);
  await advanceTime(SECOND_MS);

  await relaunchAtMinute(180, { isInRange: true });
  await openDiaryEntry();

  const [{ activeSec, interactions }] = phone.robot.getSnapshot().summaries;
  expect(await listPlaySessions(phone)).toMatchObject([
    { state: 'ended', activeSec, interactions },
  ]);
  expect(screen.getByText(new RegExp(`20 minutes.* ${interactions} times`))).toBeOnTheScreen();
  expect(screen.queryByText(/cut short/i)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue(NOTE);
});

it('resumes the countdown on a return at minute 10', async () => {
  await relaunchAtMinute(10, { isInRange: true });
  await pressButton(/Mochi is playing/);

  expect(screen.getByRole('timer')).toHaveTextContent('10:00');
});
