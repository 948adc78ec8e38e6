import { emitAppStateEvent, setAppState } from '@dev/testing/appState';
import { getSpeedChanges, openDrive } from '@dev/testing/driveApp';
import { FAR_AHEAD, FAR_RIGHT, holdControl, pressShutter } from '@dev/testing/driveGestures';
import { createPairedPhone } from '@dev/testing/pairedPhone';
import { updateBluetooth } from '@dev/testing/playActions';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
} from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as driveControlHook from './useDriveControl';
import * as driveControllerHook from './useDriveController';

import { encodeCommand } from '@/services/robot/protocol/codec';

jest.mock('expo-camera', () => jest.requireActual('@dev/testing/camera'));

afterEach(() => jest.restoreAllMocks());

async function holdForward(controlId) {
  const thumb = await holdControl(controlId);
  await advanceTime(200);
  return thumb;
}

describe('layouts', () => {
  it('acceptance check 7: the forward button sends 60/60, then a stop on release', async () => {
    const phone = await openDrive();
    await pressTab('Throttle');
    await pressTab('Button');

    const thumb = await holdForward('forwardButton');
    await thumb.release();
    await advanceTime();

    expect(getSpeedChanges(phone).slice(-2)).toEqual(['60/60', '0/0']);
  });

  it('acceptance check 7: the layout persists after a restart', async () => {
    const phone = await openDrive();
    await pressTab('Button');

    screen.unmount();
    await openDrive(phone);

    expect(screen.getByRole('tab', { name: 'Button' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Hold to go' })).toBeOnTheScreen();
  });

  it('mixes the throttle and the steering', async () => {
    const phone = await openDrive();
    await pressTab('Throttle');

    await holdForward('throttle');
    await holdControl('steering', FAR_RIGHT);
    await advanceTime(200);

    expect(phone.robot.getMotorSpeeds()).toEqual({ left: 100, right: 25 });
  });

  it('applies the speed limit after a restart', async () => {
    const phone = await openDrive();
    await pressButton('Speed limit: 100%');
    await pressControl('radio', /^50%/);

    screen.unmount();
    await openDrive(phone);
    await holdForward('joystick');

    expect(phone.robot.getMotorSpeeds()).toEqual({ left: 50, right: 50 });
  });

  it('does not render during a drag', async () => {
    // Only DriveScreen calls this hook, and each control calls `useDriveControl`.
    const screenRenders = jest.spyOn(driveControllerHook, 'useDriveController');
    const controlRenders = jest.spyOn(driveControlHook, 'useDriveControl');
    const phone = await openDrive();
    await advanceTime(1_000);
    const getRenderCounts = () =>
      [screenRenders, controlRenders].map((spy) => spy.mock.calls.length);
    const countsBeforeDrag = getRenderCounts();

    const thumb = await holdForward('joystick');
    for (let x = 0; x <= 200; x += 10) {
      await thumb.moveTo({ x, y: 0 });
      await advanceTime(60);
    }
    await thumb.release();

    expect(getSpeedChanges(phone).length).toBeGreaterThan(10);
    expect(countsBeforeDrag).not.toContain(0);
    expect(getRenderCounts()).toEqual(countsBeforeDrag);
  });
});

describe('stopping', () => {
  it.each([
    ['the gesture is cancelled', (thumb) => thumb.cancel()],
    ['the thumb lifts before the gesture is finalized', (thumb) => thumb.liftWithoutFinalizing()],
    ['the layout changes', () => pressTab('Button')],
    ['a dialog opens', () => pressButton('Speed limit: 100%')],
    ['Gallery opens', () => pressButton('Gallery')],
    ['Drive closes', () => pressButton('Close')],
    ['the app becomes inactive', () => act(async () => setAppState('inactive'))],
    ...(Platform.OS === 'android'
      ? [['the window loses focus', () => act(() => emitAppStateEvent('blur'))] as const]
      : []),
  ] as const)('sends a stop when %s', async (_name, interruptDrive) => {
    const phone = await openDrive();
    const thumb = await holdForward('joystick');

    await interruptDrive(thumb);
    await advanceTime(200);

    expect(getSpeedChanges(phone).slice(-2)).toEqual(['100/100', '0/0']);
  });

  it('drives again after a return from the background', async () => {
    const phone = await openDrive();
    act(() => setAppState('background'));
    await advanceTime(1_000);
    act(() => setAppState('active'));
    await advanceTime(1_000);

    await holdForward('joystick');

    expect(phone.robot.getMotorSpeeds()).toEqual({ left: 100, right: 100 });
  });
});

describe('locks', () => {
  it.each([
    ['Reconnecting…', { isInRange: false }],
    ['Battery below 5%', { batteryPct: 4 }],
    ['Robot problem', { hasFault: true }],
    ['Update needed', { protocolVersion: 2 }],
  ])('disables the controls and shows "%s"', async (title, conditions) => {
    const phone = await openDrive();

    act(() => phone.robot.update(conditions));
    await advanceTime(3_000);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Joystick' })).toBeDisabled();
  });

  it.each([
    ['Bluetooth is off', { state: 'poweredOff' }],
    ['Bluetooth is blocked', { state: 'unauthorized' }],
    ['Can’t connect', { state: 'unsupported' }],
  ])('disables the controls and shows "%s" for the phone', async (title, conditions) => {
    const phone = await openDrive();

    await updateBluetooth(phone, conditions);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Joystick' })).toBeDisabled();
  });

  it('sends a stop when the battery falls below 5 %', async () => {
    const phone = await openDrive();
    await holdForward('joystick');

    act(() => phone.robot.update({ batteryPct: 4 }));
    await advanceTime(600);

    expect(getSpeedChanges(phone).slice(-2)).toEqual(['100/100', '0/0']);
  });

  it('does not follow a thumb that stayed down through a reconnection', async () => {
    const phone = await openDrive();
    const thumb = await holdForward('joystick');
    act(() => phone.robot.update({ isInRange: false }));
    await advanceTime(3_000);
    act(() => phone.robot.update({ isInRange: true }));
    await advanceTime(10_000);

    await thumb.moveTo(FAR_AHEAD);
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Joystick' })).toBeEnabled();
    expect(phone.robot.getMotorSpeeds()).toEqual({ left: 0, right: 0 });
  });

  it('unlocks after "Stop play"', async () => {
    const phone = await openDrive();
    const command = {
      name: 'startPlay',
      playId: 7,
      intensity: 'normal',
      durationSec: 300,
    } as const;
    act(() => phone.robot.receiveCommand(encodeCommand(command, 1)));
    await advanceTime(600);

    await pressButton('Stop play');
    await advanceTime(1_000);
    await holdForward('joystick');

    expect(phone.robot.getMotorSpeeds()).toEqual({ left: 100, right: 100 });
  });
});

describe('haptics', () => {
  async function countHapticsOfThreePresses(phone) {
    await pressTab('Button');
    phone.device.setState({ hapticCount: 0 });

    await holdForward('forwardButton');
    await holdControl('steering', FAR_RIGHT);
    await pressShutter();
    return phone.device.getState().hapticCount;
  }

  it('triggers one haptic for each press', async () => {
    expect(await countHapticsOfThreePresses(await openDrive())).toBe(3);
  });

  it('acceptance check 11: triggers no haptic with vibration off in Settings', async () => {
    const phone = await createPairedPhone();
    await launchApp(phone);
    await pressTab('Settings');
    await pressControl('switch', 'Vibration');
    await pressTab('Home');
    await pressButton('Drive');
    await advanceTime(1_000);

    expect(await countHapticsOfThreePresses(phone)).toBe(0);
  });
});

it.each([
  ['forward', '100/100'],
  ['back', '-100/-100'],
  ['left', '-60/60'],
  ['right', '60/-60'],
])('drives and stops on the screen-reader action "%s"', async (actionName, expectedSpeeds) => {
  const phone = await openDrive();

  fireEvent(screen.getByRole('button', { name: 'Joystick' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(600);

  expect(getSpeedChanges(phone).slice(-2)).toEqual([expectedSpeeds, '0/0']);
});
