import { createPairedPhone } from '@dev/testing/pairedPhone';
import {
  listPlaySessions,
  MINUTE_MS,
  SECOND_MS,
  selectDuration,
  updateBluetooth,
  updateRobot,
} from '@dev/testing/playActions';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
} from '@dev/testing/renderApp';
import { buildPet } from '@dev/testing/testDatabase';
import { act, screen } from '@testing-library/react-native';

import { formatTime } from '@/lib/dates';
import { encodeCommand } from '@/services/robot/protocol/codec';

let phone;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 8, 45));
  phone = await createPairedPhone({
    pets: [buildPet(), buildPet({ name: 'Biscuit', createdAt: 1 })],
  });
  await launchApp(phone);
});

const getStartButton = () => screen.getByRole('button', { name: 'Start playing' });

it('acceptance check 6: at 10 % battery, start is disabled with a message', async () => {
  await updateRobot(phone, { batteryPct: 10 });
  await pressButton('Play mode');

  expect(getStartButton()).toBeDisabled();
  expect(screen.getByText('Battery too low to play')).toBeOnTheScreen();
});

describe('options', () => {
  beforeEach(() => pressButton('Play mode'));

  it('defaults to the selected pet, normal and 20 minutes', async () => {
    await pressButton('Start playing');

    expect(await listPlaySessions(phone)).toMatchObject([
      { petId: phone.pets[0].id, intensity: 'normal', plannedMin: 20 },
    ]);
  });

  it('sends the chosen intensity and duration to the robot', async () => {
    await pressControl('radio', /Active/);
    await selectDuration(60);
    await pressButton('Start playing');

    expect(phone.robot.getSnapshot().play).toMatchObject({
      intensity: 'active',
      durationSec: 3600,
    });
  });

  it('starts the play for the chosen pet', async () => {
    await pressControl('radio', 'Biscuit');
    await pressButton('Start playing');

    expect(screen.getByRole('heading', { name: 'Biscuit is playing' })).toBeOnTheScreen();
  });

  it('keeps the end time current', async () => {
    await advanceTime(2 * MINUTE_MS);

    const expectedText = `Ends at ${formatTime(new Date(2027, 0, 10, 9, 7).getTime())}`;
    expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('blockers', () => {
  beforeEach(() => pressButton('Play mode'));

  it.each([
    ['Zippy isn’t connected', { isInRange: false }],
    ['Zippy has a problem', { hasFault: true }],
  ])('shows "%s" and disables start for %j', async (title, conditions) => {
    await updateRobot(phone, conditions);
    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('enables start when Bluetooth is turned back on', async () => {
    await updateBluetooth(phone, { state: 'poweredOff' });
    await updateBluetooth(phone, { state: 'poweredOn' });

    expect(getStartButton()).toBeEnabled();
  });

  describe('a play from another phone', () => {
    beforeEach(async () => {
      const command = { name: 'startPlay', playId: 7, intensity: 'normal', durationSec: 600 };
      await act(async () => phone.robot.receiveCommand(encodeCommand(command, 200)));
      await advanceTime();
    });

    it('disables start', () => {
      expect(screen.getByText('Zippy is already playing')).toBeOnTheScreen();
      expect(getStartButton()).toBeDisabled();
    });

    it('can be stopped, and leaves no record', async () => {
      await pressButton('Stop');

      expect(getStartButton()).toBeEnabled();
      expect(await listPlaySessions(phone)).toEqual([]);
    });

    describe('after a stop that did not reach the robot', () => {
      beforeEach(async () => {
        await updateRobot(phone, { isInRange: false });
        await pressButton('Stop');
      });

      it('shows the pending stop on Home after a restart', async () => {
        await restartApp(phone);

        expect(screen.getByText('Waiting to stop')).toBeOnTheScreen();
      });

      it('no longer shows it once the longest play would have ended', async () => {
        jest.setSystemTime(Date.now() + 61 * MINUTE_MS);
        await restartApp(phone);

        expect(screen.queryByText('Waiting to stop')).not.toBeOnTheScreen();
      });
    });
  });
});

describe('a start with no acknowledgement', () => {
  beforeEach(async () => {
    await updateRobot(phone, { isDroppingCommands: true });
    await pressButton('Play mode');
    await pressButton('Start playing');
  });

  it('shows "Robot didn’t respond" after 5 s', async () => {
    await advanceTime(5 * SECOND_MS);

    expect(await screen.findByText('Robot didn’t respond')).toBeOnTheScreen();
  });

  it('is reported to a user who has left the screen', async () => {
    await pressButton('Back');
    await advanceTime(5 * SECOND_MS);

    expect(await screen.findByText(/Robot didn’t respond/)).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    await advanceTime(5 * SECOND_MS);
    await updateRobot(phone, { isDroppingCommands: false });
    await pressButton('Start playing');
    await advanceTime(5 * SECOND_MS);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
