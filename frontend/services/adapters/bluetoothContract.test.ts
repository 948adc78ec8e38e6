import { createSimulatedRobot } from '@dev/robot/simulatedRobot';
import { createStandInBluetooth } from '@dev/robot/standInBluetooth';
import { BLUETOOTH_ADAPTERS } from '@dev/testing/bluetoothAdapters';
import { advanceTime, setUpFakeTimers } from '@dev/testing/robotHarness';

import { decodeString, decodeTelemetry } from '@/services/robot/protocol/codec';
import { CHARACTERISTICS, ROBOT_SERVICE_UUID } from '@/services/robot/protocol/gatt';

setUpFakeTimers();

describe.each(BLUETOOTH_ADAPTERS)('%s adapter', (_name, createAdapter) => {
  let robot, radio, adapter;

  beforeEach(() => {
    robot = createSimulatedRobot({ serialNumber: 'PNC1-0042', deviceId: 'AA:BB' });
    radio = createStandInBluetooth([robot]);
    adapter = createAdapter(radio);
  });

  function startScan() {
    const listener = { onAdvertisement: jest.fn(), onFailure: jest.fn() };
    return { ...listener, stopScan: adapter.startScan(ROBOT_SERVICE_UUID, listener) };
  }

  function beginConnect(deviceId = 'AA:BB') {
    const controller = new AbortController();
    const onDisconnect = jest.fn();
    const options = { timeoutMs: 5000, signal: controller.signal, onDisconnect };
    return { attempt: adapter.connect(deviceId, options), controller, onDisconnect };
  }

  async function connectAndSubscribe() {
    const { attempt, ...rest } = beginConnect();
    const connection = await attempt;
    const onTelemetry = jest.fn();
    connection.subscribe(CHARACTERISTICS.telemetry, onTelemetry);
    await advanceTime(0);
    return { ...rest, connection, onTelemetry };
  }

  describe('state and permission', () => {
    it('reports the current state, then each change', async () => {
      const listener = jest.fn();
      adapter.subscribeToState(listener);
      await advanceTime(0);

      radio.update({ state: 'poweredOff' });

      expect(listener.mock.calls).toEqual([['poweredOn'], ['poweredOff']]);
    });

    it('reports no state after unsubscribing', async () => {
      const listener = jest.fn();
      adapter.subscribeToState(listener)();

      radio.update({ state: 'poweredOff' });
      await advanceTime(0);

      expect(listener).not.toHaveBeenCalled();
    });

    it('reports whether the permission has been requested', async () => {
      radio.update({ permission: 'undetermined' });
      expect(await adapter.hasRequestedPermission()).toBe(false);

      await adapter.requestPermission();

      expect(await adapter.hasRequestedPermission()).toBe(true);
    });

    it('resolves a granted permission request to true', async () => {
      radio.update({ permission: 'undetermined' });

      expect(await adapter.requestPermission()).toBe(true);
    });

    it('resolves a denied permission request to false', async () => {
      radio.update({ permission: 'denied', state: 'unauthorized' });

      expect(await adapter.requestPermission()).toBe(false);
    });
  });

  describe('scan', () => {
    it('reports an advertising robot', async () => {
      const { onAdvertisement } = startScan();
      await advanceTime(0);

      expect(onAdvertisement).toHaveBeenCalledWith({
        deviceId: 'AA:BB',
        name: 'Pouncer 0042',
        rssi: -52,
      });
    });

    it('defers a scan requested in state Unknown until the state is known', async () => {
      radio.update({ state: 'unknown' });
      const { onAdvertisement, onFailure } = startScan();
      await advanceTime(1000);

      radio.update({ state: 'poweredOn' });
      await advanceTime(0);

      expect(onFailure).not.toHaveBeenCalled();
      expect(onAdvertisement).toHaveBeenCalled();
    });

    it('never starts a scan that was stopped in state Unknown', async () => {
      radio.update({ state: 'unknown' });
      startScan().stopScan();

      radio.update({ state: 'poweredOn' });
      await advanceTime(1000);

      expect(radio.activeScanCount).toBe(0);
    });

    it('reports nothing to a stopped scan during a later scan', async () => {
      const { onAdvertisement, stopScan } = startScan();
      await advanceTime(0);
      stopScan();
      onAdvertisement.mockClear();

      startScan();
      await advanceTime(1000);

      expect(onAdvertisement).not.toHaveBeenCalled();
    });

    it.each([
      ['poweredOff', { state: 'poweredOff' }],
      ['unauthorized', { permission: 'denied' }],
      ['locationServicesOff', { permissionKind: 'location', isLocationServicesOn: false }],
    ])('ends with the failure %s', async (failure, conditions) => {
      radio.update(conditions);
      const { onFailure } = startScan();
      await advanceTime(1000);

      expect(onFailure.mock.calls).toEqual([[failure]]);
      expect(radio.activeScanCount).toBe(0);
    });
  });

  describe('connection', () => {
    it('reads a characteristic', async () => {
      const connection = await beginConnect().attempt;

      expect(decodeString(await connection.read(CHARACTERISTICS.serialNumber))).toBe('PNC1-0042');
    });

    it('delivers notifications', async () => {
      const { onTelemetry } = await connectAndSubscribe();

      expect(decodeTelemetry(onTelemetry.mock.lastCall[0]).batteryPct).toBe(82);
    });

    it('writes bytes above 0x7f unchanged', async () => {
      const connection = await beginConnect().attempt;

      await connection.write(CHARACTERISTICS.drive, Uint8Array.of(0x9c, 0x64));

      expect(robot.getDriveFrames()).toMatchObject([{ left: -100, right: 100 }]);
    });

    it('rejects an unknown device id at the timeout, without onDisconnect', async () => {
      const { attempt, onDisconnect } = beginConnect('stale');

      await Promise.all([expect(attempt).rejects.toThrow(), advanceTime(5000)]);

      expect(onDisconnect).not.toHaveBeenCalled();
    });

    it('rejects a pending attempt on abort', async () => {
      robot.update({ isInRange: false });
      const { attempt, controller } = beginConnect();
      await advanceTime(1000);

      controller.abort();

      await expect(attempt).rejects.toThrow();
    });

    it('leaves no connection after an immediate abort', async () => {
      const { attempt, controller } = beginConnect();

      controller.abort();

      await expect(attempt).rejects.toThrow();
      expect(radio.connections.size).toBe(0);
    });

    it('disconnects on abort, without onDisconnect', async () => {
      const { controller, onDisconnect } = await connectAndSubscribe();

      controller.abort();
      await advanceTime(0);

      expect(radio.connections.size).toBe(0);
      expect(onDisconnect).not.toHaveBeenCalled();
    });

    it('calls onDisconnect once for a disconnect while monitoring', async () => {
      const { onDisconnect } = await connectAndSubscribe();

      robot.update({ isPoweredOn: false });
      await advanceTime(10_000);

      expect(onDisconnect).toHaveBeenCalledTimes(1);
    });

    it('rejects a stalled write when the connection closes', async () => {
      const { connection, controller } = await connectAndSubscribe();
      robot.update({ isStallingWrites: true });
      const write = connection.write(CHARACTERISTICS.drive, Uint8Array.of(1, 1));

      controller.abort();

      await expect(write).rejects.toThrow();
    });

    it('writes after a reconnect', async () => {
      (await connectAndSubscribe()).controller.abort();
      const { connection } = await connectAndSubscribe();

      await connection.write(CHARACTERISTICS.drive, Uint8Array.of(60, 60));

      expect(robot.getDriveFrames()).toHaveLength(1);
    });

    it('rejects a write to the previous connection after a reconnect', async () => {
      const { connection, controller } = await connectAndSubscribe();
      controller.abort();
      await connectAndSubscribe();

      await expect(connection.write(CHARACTERISTICS.drive, Uint8Array.of(1, 1))).rejects.toThrow();
    });

    it('delivers nothing to the previous connection after a reconnect', async () => {
      const { controller, onTelemetry } = await connectAndSubscribe();
      controller.abort();
      onTelemetry.mockClear();

      await connectAndSubscribe();
      await advanceTime(1000);

      expect(onTelemetry).not.toHaveBeenCalled();
    });

    it('sets high connection priority', async () => {
      const connection = await beginConnect().attempt;

      await connection.setHighPriority(true);

      expect([...radio.connections]).toMatchObject([{ isHighPriority: true }]);
    });
  });
});
