import { createSimulatedRobot } from '@dev/robot/simulatedRobot';
import { createStandInBluetooth } from '@dev/robot/standInBluetooth';
import { setAppState } from '@dev/testing/appState';
import { BLUETOOTH_ADAPTERS } from '@dev/testing/bluetoothAdapters';
import {
  advanceTime,
  createRobotHarness,
  MINUTE_MS,
  RECONNECT_CYCLE_MS,
  setUpFakeTimers,
} from '@dev/testing/robotHarness';

const CONNECTED = { status: 'connected' };

setUpFakeTimers();

describe.each(BLUETOOTH_ADAPTERS)('connection over the %s adapter', (_name, createAdapter) => {
  let robot, otherRobot, radio, app;

  beforeEach(async () => {
    robot = createSimulatedRobot({ serialNumber: 'PNC1-0001-7F3A' });
    otherRobot = createSimulatedRobot({ serialNumber: 'PNC1-0002-7F3A', isInRange: false });
    radio = createStandInBluetooth([otherRobot, robot]);
    app = await createRobotHarness({ robot, bluetooth: createAdapter(radio) });
  });

  it('connects to the paired robot at launch', () => {
    expect(app.services.robotStore.getState()).toMatchObject({
      connection: CONNECTED,
      telemetry: { batteryPct: 82 },
    });
  });

  it('has the paired robot in the store before it connects', async () => {
    robot.update({ isInRange: false });

    await app.createServices();

    expect(app.services.robotStore.getState()).toMatchObject({
      robot: { nickname: 'Zippy' },
      connection: { status: 'scanning' },
    });
  });

  it('detects a lost link after 2 s without telemetry', async () => {
    await app.leaveRange(1999);
    expect(app.connection).toEqual(CONNECTED);

    await advanceTime(1);
    expect(app.services.robotStore.getState()).toMatchObject({
      connection: { status: 'scanning' },
      telemetry: null,
    });
  });

  it('does not report a silent robot as connected', async () => {
    robot.update({ isSilent: true });
    await advanceTime(10_000);

    expect(app.connection).not.toEqual(CONNECTED);
  });

  it('keeps the out-of-range state unchanged while it retries', async () => {
    await app.leaveRange(10_000);
    const listener = jest.fn();
    app.services.robotStore.subscribe(listener);

    await advanceTime(MINUTE_MS);

    expect(app.connection).toEqual({ status: 'disconnected', reason: 'outOfRange' });
    expect(listener).not.toHaveBeenCalled();
  });

  it('reconnects within 5 s when the robot returns', async () => {
    await app.leaveRange(5 * MINUTE_MS);

    robot.update({ isInRange: true });
    await advanceTime(5000);

    expect(app.connection).toEqual(CONNECTED);
  });

  it('retries after 0.25, 0.5, 1, 2 and then every 5 s', async () => {
    const attemptTimes = [];
    jest.spyOn(app.bluetooth, 'hasPermission').mockImplementation(async () => {
      attemptTimes.push(Date.now());
      return false;
    });
    const linkLostAt = Date.now() + 2000;

    await app.leaveRange(16_000);

    const offsets = attemptTimes.map((time) => time - linkLostAt);
    expect(offsets).toEqual([250, 750, 1750, 3750, 8750, 13_750]);
  });

  it('replaces a stale device id by scanning for the serial number', async () => {
    await app.leaveRange(3000);
    robot.update({ deviceId: 'new-id' });

    await app.returnToRange();

    expect(app.connection).toEqual(CONNECTED);
    expect(await app.selectRows('SELECT device_id FROM robots')).toEqual([{ device_id: 'new-id' }]);
  });

  it('skips another robot with the same advertised name', async () => {
    otherRobot.update({ isInRange: true });
    robot.update({ deviceId: 'new-id' });

    await app.launch();
    await advanceTime(RECONNECT_CYCLE_MS);

    expect([...radio.connections].map((connection) => connection.robot)).toEqual([robot]);
  });

  it('starts at most five scans in 30 s when attempts fail at once', async () => {
    jest.spyOn(app.bluetooth, 'connect').mockRejectedValue(new Error('GATT 133'));

    await app.launch();
    await advanceTime(29_999);

    expect(radio.scanCount).toBe(5);
  });

  it('reports that Bluetooth is off', async () => {
    radio.update({ state: 'poweredOff' });
    await advanceTime(MINUTE_MS);

    expect(app.connection).toEqual({ status: 'disconnected', reason: 'bluetoothOff' });
  });

  it('connects at once when Bluetooth turns on', async () => {
    radio.update({ state: 'poweredOff' });
    await advanceTime(MINUTE_MS);

    radio.update({ state: 'poweredOn' });
    await advanceTime(0);

    expect(app.connection).toEqual(CONNECTED);
  });

  it('reports a revoked permission', async () => {
    radio.update({ permission: 'denied', state: 'unauthorized' });
    await advanceTime(1000);

    expect(app.connection).toEqual({ status: 'disconnected', reason: 'permissionDenied' });
  });

  it('reports an unknown protocol version', async () => {
    robot.update({ protocolVersion: 2 });
    await advanceTime(3000);

    expect(app.connection).toEqual({ status: 'disconnected', reason: 'unknownProtocol' });
  });

  it('stays disconnected in the background', async () => {
    setAppState('background');
    await advanceTime(MINUTE_MS);

    expect(radio.connections.size).toBe(0);
    expect(radio.scanCount).toBe(0);
  });

  it('connects at once on foreground', async () => {
    setAppState('background');
    await advanceTime(MINUTE_MS);

    setAppState('active');
    await advanceTime(0);

    expect(app.connection).toEqual(CONNECTED);
  });

  it('keeps a connection that is being set up during a 25 s bonding prompt', async () => {
    robot.update({ isSilent: true });
    await app.launch();
    const [connection] = radio.connections;
    setAppState('background');
    await advanceTime(25_000);

    setAppState('active');
    robot.update({ isSilent: false });
    await advanceTime(0);

    expect(app.connection).toEqual(CONNECTED);
    expect(radio.connections.has(connection)).toBe(true);
  });

  it('closes a connection whose set-up completes in the background', async () => {
    robot.update({ isSilent: true });
    await app.launch();
    setAppState('background');

    robot.update({ isSilent: false });
    await advanceTime(0);

    expect(radio.connections.size).toBe(0);
  });

  it('writes drive frames after a reconnect', async () => {
    await app.leaveRange(10_000);
    await app.returnToRange();

    await app.services.driveTransport.writeDriveFrame(60, -60);

    expect(robot.getDriveFrames()).toMatchObject([{ left: 60, right: -60 }]);
  });

  it('counts a write that never settles as a lost link', async () => {
    robot.update({ isStallingWrites: true });

    const write = app.services.driveTransport.writeDriveFrame(60, 60);
    await Promise.all([expect(write).rejects.toThrow(), advanceTime(2000)]);

    expect(app.connection).toEqual({ status: 'scanning' });
  });

  it('applies high priority to a later link', async () => {
    app.services.driveTransport.setHighPriority(true);

    await app.leaveRange(10_000);
    await app.returnToRange();

    expect([...radio.connections]).toMatchObject([{ isHighPriority: true }]);
  });

  it('stores the last battery level', async () => {
    robot.update({ batteryPct: 37 });
    await advanceTime(0);
    robot.update({ isInRange: false });

    await app.launch();

    expect(app.services.robotStore.getState().robot.lastBatteryPct).toBe(37);
  });

  it('leaves no connection or timer after dispose', async () => {
    await app.startPlay();

    app.services.dispose();
    await advanceTime(0);

    expect(radio.connections.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
