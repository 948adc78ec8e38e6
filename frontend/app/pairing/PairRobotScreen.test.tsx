import { setAppState } from '@dev/testing/appState';
import { storePairedRobot } from '@dev/testing/pairedPhone';
import { SECOND_MS, updateBluetooth, updateRobot } from '@dev/testing/playActions';
import { advanceTime, enterText, launchApp, pressButton } from '@dev/testing/renderApp';
import { OTHER_USER_ID } from '@dev/testing/testDatabase';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { act, screen } from '@testing-library/react-native';

import { createRobotRepository } from '@/services/database/robotRepository';
import { insertUser } from '@/services/database/userRepository';

const ROBOT_ROW = /Pouncer 7F3A/;

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await launchApp(phone);
});

const findPairedRobot = (userId = phone.userId) =>
  createRobotRepository(phone.database, userId).findPairedRobot();

async function openPairRobot(bluetoothConditions = {}) {
  await updateBluetooth(phone, bluetoothConditions);
  await pressButton('Pair robot');
}

describe('permission', () => {
  it('explains the permission before the system prompt', async () => {
    await openPairRobot({ permission: 'undetermined' });

    expect(screen.getByText(/uses Bluetooth to find your robot/)).toBeOnTheScreen();
    expect(phone.bluetooth.getSnapshot().permission).toBe('undetermined');
  });

  it('scans after the user continues and allows it', async () => {
    await openPairRobot({ permission: 'undetermined' });
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: ROBOT_ROW })).toBeOnTheScreen();
  });

  it('acceptance check 2: a denied permission shows an explanation and runs no scan', async () => {
    await openPairRobot({ permission: 'denied' });
    await pressButton('Open settings');

    expect(screen.getByText(/uses Bluetooth to find your robot/)).toBeOnTheScreen();
    expect(phone.device.getState().systemSettingsOpenCount).toBe(1);
    expect(phone.bluetooth.scanCount).toBe(0);
  });

  it('scans when the user returns from the settings with it granted', async () => {
    await openPairRobot({ permission: 'denied' });
    await act(async () => setAppState('background'));
    await updateBluetooth(phone, { permission: 'granted' });
    await act(async () => setAppState('active'));

    expect(await screen.findByRole('button', { name: ROBOT_ROW })).toBeOnTheScreen();
  });
});

describe('scan', () => {
  it.each([
    ['Turn on Bluetooth', { state: 'poweredOff' }],
    ['This phone can’t connect', { state: 'unsupported' }],
    ['Location access is off', { permissionKind: 'location', permission: 'denied' }],
    ['Turn on Location', { permissionKind: 'location', isLocationServicesOn: false }],
  ])('shows "%s" for %j', async (title, conditions) => {
    await openPairRobot(conditions);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('starts when Bluetooth turns on', async () => {
    await openPairRobot({ state: 'poweredOff' });
    await updateBluetooth(phone, { state: 'poweredOn' });

    expect(screen.getByRole('button', { name: ROBOT_ROW })).toBeOnTheScreen();
  });

  it('offers another scan after a scan error', async () => {
    jest.spyOn(phone.bluetooth, 'startScan').mockImplementationOnce((_serviceUuid, listener) => {
      setTimeout(() => listener.onFailure('failed'));
      return () => {};
    });
    await openPairRobot();
    expect(screen.getByRole('heading', { name: 'The search didn’t work' })).toBeOnTheScreen();

    await pressButton('Scan again');

    expect(screen.getByRole('button', { name: ROBOT_ROW })).toBeOnTheScreen();
  });

  it('counts down from 15 s', async () => {
    await openPairRobot();
    await advanceTime(6 * SECOND_MS);

    expect(screen.getByText(/ 9 s left/)).toBeOnTheScreen();
  });

  it('updates the signal strength', async () => {
    await openPairRobot();
    await updateRobot(phone, { rssi: -90 });
    await advanceTime(SECOND_MS);

    expect(screen.getByText('Weak signal')).toBeOnTheScreen();
  });

  it('offers another scan when nothing is found', async () => {
    await updateRobot(phone, { isPoweredOn: false });
    await openPairRobot();
    await advanceTime(15 * SECOND_MS);
    await updateRobot(phone, { isPoweredOn: true });
    await pressButton('Scan again');

    expect(screen.getByRole('button', { name: ROBOT_ROW })).toBeOnTheScreen();
  });
});

describe('after opening and closing the screen ten times', () => {
  beforeEach(async () => {
    for (let count = 0; count < 10; count++) {
      await pressButton('Pair robot');
      await pressButton('Back');
    }
  });

  it('leaves no scan running', async () => {
    await advanceTime(30 * SECOND_MS);

    expect(phone.bluetooth.activeScanCount).toBe(0);
  });

  it('finds the robot once the scan start limit allows it', async () => {
    await openPairRobot();
    await advanceTime(30 * SECOND_MS);

    expect(screen.getAllByRole('button', { name: ROBOT_ROW })).toHaveLength(1);
  });
});

describe('connection', () => {
  beforeEach(() => openPairRobot());

  it('acceptance check 3: tapping the robot shows Connected and its battery', async () => {
    await updateRobot(phone, { batteryPct: 64 });
    await pressButton(ROBOT_ROW);
    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('64%')).toBeOnTheScreen();
  });

  it('stores the normalized name', async () => {
    await pressButton(ROBOT_ROW);
    await enterText('Robot name', '  ころ  ');
    await pressButton('Done');

    expect(await findPairedRobot()).toMatchObject({ nickname: 'ころ' });
  });

  it('refuses a name of 21 characters and keeps the text', async () => {
    await pressButton(ROBOT_ROW);
    await enterText('Robot name', 'a'.repeat(21));
    await pressButton('Done');

    expect(screen.getByText('Use 20 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Robot name')).toHaveDisplayValue('a'.repeat(21));
  });

  it('reports a failed save, and releases the robot', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await phone.database.read((sql) => sql.execAsync('PRAGMA query_only = ON'));

    await pressButton(ROBOT_ROW);

    expect(screen.getByRole('heading', { name: 'Couldn’t save your robot' })).toBeOnTheScreen();
    expect(phone.bluetooth.connections.size).toBe(0);
    warn.mockRestore();
  });

  it('asks for an app update for an unknown protocol version', async () => {
    await updateRobot(phone, { protocolVersion: 2 });
    await pressButton(ROBOT_ROW);

    expect(screen.getByText('Update the app to use this robot')).toBeOnTheScreen();
  });

  describe('to a robot that another phone has taken', () => {
    beforeEach(async () => {
      await updateRobot(phone, { isConnectedToOtherPhone: true });
      await pressButton(ROBOT_ROW);
      await advanceTime(20 * SECOND_MS);
    });

    it('mentions the other phone', () => {
      expect(screen.getByText(/Another phone may be connected/)).toBeOnTheScreen();
    });

    it('succeeds on a retry once the robot is free', async () => {
      await updateRobot(phone, { isConnectedToOtherPhone: false });
      await pressButton('Try again');

      expect(screen.getByText('You’re paired!')).toBeOnTheScreen();
    });
  });

  describe('to a robot that another account has paired', () => {
    beforeEach(async () => {
      await insertUser(phone.database, OTHER_USER_ID);
      await storePairedRobot(phone, OTHER_USER_ID);
      await pressButton(ROBOT_ROW);
    });

    it('moves the robot after confirmation', async () => {
      await pressButton('Move to my account');

      expect(await findPairedRobot()).not.toBeNull();
      expect(await findPairedRobot(OTHER_USER_ID)).toBeNull();
    });

    it('changes nothing when the user declines', async () => {
      await pressButton('Choose another robot');

      expect(await findPairedRobot()).toBeNull();
      expect(await findPairedRobot(OTHER_USER_ID)).not.toBeNull();
    });
  });
});
