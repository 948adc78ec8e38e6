import { createSimulatedRobot } from '@dev/robot/simulatedRobot';
import { createPairedPhone } from '@dev/testing/pairedPhone';
import {
  advanceTimeInSteps,
  listPlaySessions,
  MINUTE_MS,
  SECOND_MS,
  startPlay,
  updateBluetooth,
  updateRobot,
} from '@dev/testing/playActions';
import { advanceTime, launchApp, pressButton, restartApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

// The ring animates for most of each second, and fake timers would run each of those frames.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  withTiming: (targetValue) => targetValue,
}));

const TELEMETRY_INTERVAL_MS = 500;

let phone;

beforeEach(async () => {
  phone = await createPairedPhone({ robot: createSimulatedRobot({ batteryPct: 50 }) });
  await launchApp(phone);
  await startPlay(5);
});

const queryDiaryNoteField = () => screen.queryByLabelText('Your note');

describe('with a link', () => {
  it('acceptance check 4: the countdown runs and the interaction count follows the robot', async () => {
    await advanceTime(2 * MINUTE_MS + TELEMETRY_INTERVAL_MS);

    const { interactions } = phone.robot.getSnapshot().play;
    expect(interactions).toBeGreaterThan(0);
    expect(screen.getByText(String(interactions))).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('3:00');
  });

  it('acceptance check 4: after 5 minutes, the new diary entry opens with a mood', async () => {
    await advanceTimeInSteps(5 * MINUTE_MS + SECOND_MS);

    expect(await screen.findByText(/^(Calm|Happy|Excited)$/)).toBeOnTheScreen();
    expect(queryDiaryNoteField()).toBeOnTheScreen();
    expect(await listPlaySessions(phone)).toMatchObject([{ state: 'ended' }]);
  });

  it('stops the robot and opens the diary entry on Stop', async () => {
    await pressButton('Stop');
    await advanceTime();

    expect(phone.robot.getSnapshot().play).toBeNull();
    expect(queryDiaryNoteField()).toBeOnTheScreen();
  });

  it('returns from the diary entry to Home', async () => {
    await pressButton('Stop');
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps playing when closed, and reopens from Home', async () => {
    await pressButton('Close and keep playing');
    await advanceTime(MINUTE_MS + TELEMETRY_INTERVAL_MS);
    await pressButton(/Mochi is playing/);

    expect(screen.getByRole('timer')).toHaveTextContent('4:00');
  });

  it.each([
    ['the battery ran out', { batteryPct: 0 }],
    ['the robot had a problem', { hasFault: true }],
  ])('opens an entry that says "%s" for %j', async (cause, conditions) => {
    await updateRobot(phone, conditions);

    expect(await screen.findByText(new RegExp(`cut short: ${cause}`))).toBeOnTheScreen();
  });
});

describe('with no link', () => {
  it('acceptance check 5: 70 s without power interrupts the play, and the diary says cut short', async () => {
    await updateRobot(phone, { isPoweredOn: false });
    await advanceTimeInSteps(70 * SECOND_MS);

    expect(screen.getByText('Cut short')).toBeOnTheScreen();
    expect(await listPlaySessions(phone)).toMatchObject([{ state: 'interrupted' }]);
  });

  it.each([
    ['Bluetooth is off', { state: 'poweredOff' }],
    ['Pouncer can’t use Bluetooth', { permission: 'denied' }],
  ])('shows "%s" and that the robot keeps playing for %j', async (title, conditions) => {
    await updateBluetooth(phone, conditions);
    await advanceTime(SECOND_MS);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(/Zippy keeps playing/)).toBeOnTheScreen();
  });

  describe('out of range', () => {
    beforeEach(async () => {
      await updateRobot(phone, { isInRange: false });
      await advanceTime(10 * SECOND_MS);
    });

    it('says that the robot keeps playing', () => {
      expect(screen.getByText('Zippy is out of range')).toBeOnTheScreen();
      expect(screen.getByText(/It keeps playing on its own/)).toBeOnTheScreen();
    });

    it('continues the countdown', () => {
      expect(screen.getByRole('timer')).toHaveTextContent(/^4:5[01]$/);
    });

    it('keeps a stop pending across a restart', async () => {
      await pressButton('Stop');
      await restartApp(phone);

      expect(screen.getByText('Waiting to stop')).toBeOnTheScreen();
    });

    it('completes a pending stop on reconnection', async () => {
      await pressButton('Stop');
      await updateRobot(phone, { isInRange: true });
      await advanceTimeInSteps(11 * SECOND_MS);

      expect(phone.robot.getSnapshot().play).toBeNull();
      expect(queryDiaryNoteField()).toBeOnTheScreen();
    });
  });
});
