import { createSimulatedRobot } from '@dev/robot/simulatedRobot';
import { createStandInBluetooth } from '@dev/robot/standInBluetooth';
import { setAppState } from '@dev/testing/appState';
import { BLUETOOTH_ADAPTERS } from '@dev/testing/bluetoothAdapters';
import { advanceTime, createRobotHarness, setUpFakeTimers } from '@dev/testing/robotHarness';
import { OTHER_USER_ID, USER_ID } from '@dev/testing/testDatabase';

const NEARBY_ROBOT = { deviceId: 'AA:BB', name: 'Pouncer 7F3A', rssi: -52 };

setUpFakeTimers();

describe.each(BLUETOOTH_ADAPTERS)('first pairing over the %s adapter', (_name, createAdapter) => {
  let radio, app;

  beforeEach(async () => {
    radio = createStandInBluetooth([]);
    radio.update({ permission: 'undetermined' });
    app = await createRobotHarness({ bluetooth: createAdapter(radio), isPaired: false });
    app.services.pairing.start();
    await advanceTime(0);
  });

  it('waits before the system prompt', () => {
    expect(app.pairingState.status).toBe('permissionNeeded');
    expect(radio.getSnapshot().permission).toBe('undetermined');
  });

  it('scans after requestPermission', async () => {
    app.services.pairing.requestPermission();
    await advanceTime(0);

    expect(app.pairingState.status).toBe('scanning');
  });
});

describe.each(BLUETOOTH_ADAPTERS)('pairing over the %s adapter', (_name, createAdapter) => {
  let robot, radio, app;

  beforeEach(async () => {
    robot = createSimulatedRobot({ deviceId: 'AA:BB' });
    radio = createStandInBluetooth([robot]);
    const bluetooth = createAdapter(radio);
    await bluetooth.requestPermission();
    app = await createRobotHarness({ robot, bluetooth, isPaired: false });
  });

  async function startPairing() {
    app.services.pairing.start();
    await advanceTime(0);
  }

  async function pairRobot() {
    await startPairing();
    app.services.pairing.connect(NEARBY_ROBOT);
    await advanceTime(0);
  }

  async function returnFromSettings(conditions) {
    setAppState('background');
    radio.update(conditions);
    setAppState('active');
    await advanceTime(0);
  }

  it('runs no scan when the permission is denied', async () => {
    radio.update({ permission: 'denied', state: 'unauthorized' });

    await startPairing();

    expect(app.pairingState.status).toBe('permissionDenied');
    expect(radio.scanCount).toBe(0);
  });

  it('scans on return from the system settings with the permission granted', async () => {
    radio.update({ permission: 'denied', state: 'unauthorized' });
    await startPairing();

    await returnFromSettings({ permission: 'granted', state: 'poweredOn' });

    expect(app.pairingState).toMatchObject({ status: 'scanning', robots: [NEARBY_ROBOT] });
  });

  it('reports that location services are off, and scans when they are on', async () => {
    radio.update({ permissionKind: 'location', isLocationServicesOn: false });
    await startPairing();
    expect(app.pairingState.status).toBe('locationServicesOff');

    await returnFromSettings({ isLocationServicesOn: true });

    expect(app.pairingState.status).toBe('scanning');
  });

  it('reports that Bluetooth is off, and scans when it turns on', async () => {
    radio.update({ state: 'poweredOff' });
    await startPairing();
    expect(app.pairingState.status).toBe('bluetoothOff');

    radio.update({ state: 'poweredOn' });
    await advanceTime(0);

    expect(app.pairingState).toMatchObject({ status: 'scanning', robots: [NEARBY_ROBOT] });
  });

  it('reports a phone without Bluetooth LE', async () => {
    radio.update({ state: 'unsupported' });

    await startPairing();

    expect(app.pairingState.status).toBe('unsupported');
  });

  it('scans for 15 s and lists each robot once', async () => {
    await startPairing();
    expect(app.pairingState.deadline).toBe(Date.now() + 15_000);

    await advanceTime(15_000);

    expect(app.pairingState).toEqual({ status: 'scanFinished', robots: [NEARBY_ROBOT] });
    expect(radio.activeScanCount).toBe(0);
  });

  it.each([-55, null])('publishes nothing when the rssi changes from -52 to %s', async (rssi) => {
    await startPairing();
    const expectedState = app.pairingState;

    robot.update({ rssi });
    await advanceTime(1000);

    expect(app.pairingState).toBe(expectedState);
  });

  it('reports that nothing was found', async () => {
    robot.update({ isPoweredOn: false });
    await startPairing();

    await advanceTime(15_000);

    expect(app.pairingState.status).toBe('nothingFound');
  });

  describe('after opening and closing ten times', () => {
    beforeEach(async () => {
      for (let index = 0; index < 10; index += 1) {
        await startPairing();
        app.services.pairing.stop();
      }
    });

    it('has started five scans and left none running', () => {
      expect([radio.scanCount, radio.activeScanCount]).toEqual([5, 0]);
    });

    it('finds the robot before the next deadline', async () => {
      await startPairing();

      await advanceTime(app.pairingState.deadline - Date.now());

      expect(app.pairingState).toEqual({ status: 'scanFinished', robots: [NEARBY_ROBOT] });
    });
  });

  it('saves the robot and stays connected', async () => {
    await pairRobot();
    await advanceTime(10_000);

    expect(app.pairingState.status).toBe('paired');
    expect(app.services.robotStore.getState()).toMatchObject({
      robot: { nickname: 'Pouncer 7F3A', firmware: '1.4.2', lastBatteryPct: 82 },
      connection: { status: 'connected' },
    });
  });

  it('fails to connect to a robot that another phone holds', async () => {
    robot.update({ isConnectedToOtherPhone: true });

    await pairRobot();
    await advanceTime(5000);

    expect(app.pairingState).toMatchObject({ status: 'connectionFailed', failure: 'unreachable' });
  });

  it('does not pair a robot with an unknown protocol version', async () => {
    robot.update({ protocolVersion: 2 });

    await pairRobot();

    expect(app.pairingState.failure).toBe('unknownProtocol');
    expect(await app.selectRows('SELECT id FROM robots')).toEqual([]);
  });

  it('cancels the connection attempt when the screen closes', async () => {
    robot.update({ isSilent: true });
    await pairRobot();

    app.services.pairing.stop();
    robot.update({ isSilent: false });
    await advanceTime(1000);

    expect(radio.connections.size).toBe(0);
    expect(app.services.robotStore.getState().robot).toBeNull();
  });

  it('reuses the record and nickname of a robot that is paired again', async () => {
    await pairRobot();
    await app.services.renameRobot('  Zippy ');
    const { id } = app.services.robotStore.getState().robot;
    await app.services.unpairRobot();

    await pairRobot();

    expect(app.services.robotStore.getState().robot).toMatchObject({ id, nickname: 'Zippy' });
  });

  it('disconnects on unpair', async () => {
    await pairRobot();

    await app.services.unpairRobot();
    await advanceTime(10_000);

    expect(app.connection).toEqual({ status: 'disconnected', reason: 'notPaired' });
    expect(radio.connections.size).toBe(0);
  });

  describe('when another account has paired the robot', () => {
    const listOwners = () => app.selectRows('SELECT user_id FROM robots WHERE is_paired');

    beforeEach(async () => {
      await pairRobot();
      await app.startPlay();
      await app.launch(OTHER_USER_ID);
      await pairRobot();
    });

    it('asks before it moves the robot', async () => {
      expect(app.pairingState).toEqual({ status: 'confirmingMove', robot: NEARBY_ROBOT });
      expect(await listOwners()).toEqual([{ user_id: USER_ID }]);
    });

    it('moves the robot on confirmation', async () => {
      app.services.pairing.confirmMove();
      await advanceTime(0);

      expect(app.pairingState.status).toBe('paired');
      expect(await listOwners()).toEqual([{ user_id: OTHER_USER_ID }]);
    });

    it('keeps the history of the previous account', async () => {
      app.services.pairing.confirmMove();
      await advanceTime(0);

      await app.launch(USER_ID);

      expect(await app.listPlaySessions()).toMatchObject([
        { user_id: USER_ID, state: 'interrupted' },
      ]);
    });
  });
});
