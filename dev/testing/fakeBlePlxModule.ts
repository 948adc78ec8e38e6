import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const STATES = {
  unknown: 'Unknown',
  poweredOn: 'PoweredOn',
  poweredOff: 'PoweredOff',
  unauthorized: 'Unauthorized',
  unsupported: 'Unsupported',
};

const ERROR_CODES = {
  cancelled: 2,
  unauthorized: 101,
  poweredOff: 102,
  unknownState: 103,
  connectionFailed: 200,
  disconnected: 201,
  alreadyConnected: 203,
  notConnected: 205,
  servicesNotDiscovered: 303,
  failed: 600,
  locationServicesOff: 601,
};

const toErrorJson = (name) => JSON.stringify({ errorCode: ERROR_CODES[name] });
const createError = (name) => new Error(toErrorJson(name));
const toBase64 = (bytes) => Buffer.from(bytes).toString('base64');

export const fakeBlePlxModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
};
NativeModules.BlePlx = fakeBlePlxModule;

/** Implements ble-plx's native module on `radio`, a `StandInBluetooth`, and removes old listeners. */
export function wireBlePlxModule(radio) {
  for (const eventName of ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent']) {
    DeviceEventEmitter.removeAllListeners(eventName);
  }
  Object.assign(fakeBlePlxModule, createScanMethods(radio), createConnectionMethods(radio), {
    createClient: jest.fn(() => {
      // iOS shows its permission prompt when the client is created.
      if (Platform.OS === 'ios') void radio.requestPermission();
      let previousState = radio.getSnapshot().state;
      radio.subscribe(() => {
        const { state } = radio.getSnapshot();
        if (state !== previousState) DeviceEventEmitter.emit('StateChangeEvent', STATES[state]);
        previousState = state;
      });
    }),
    state: async () => STATES[radio.getSnapshot().state],
  });
}

function createScanMethods(radio) {
  let stopScan;
  const emitFailure = (name) => DeviceEventEmitter.emit('ScanEvent', [toErrorJson(name), null]);
  return {
    async startDeviceScan([serviceUuid]) {
      if (radio.getSnapshot().state === 'unknown') return emitFailure('unknownState');
      stopScan = radio.startScan(serviceUuid, {
        onAdvertisement: ({ deviceId, name, rssi }) =>
          DeviceEventEmitter.emit('ScanEvent', [
            null,
            { id: deviceId, name: null, localName: name, rssi },
          ]),
        onFailure: emitFailure,
      });
    },
    stopDeviceScan: async () => stopScan?.(),
  };
}

function createConnectionMethods(radio) {
  const devices = new Map();
  const monitors = new Map();

  function endMonitor(transactionId, errorName) {
    monitors.get(transactionId)?.reject(createError(errorName));
    monitors.delete(transactionId);
  }

  // As on a phone, a failed or cancelled attempt also emits the disconnection event.
  function endConnection(id) {
    devices.get(id).controller.abort();
    devices.delete(id);
    for (const [transactionId, monitor] of monitors) {
      if (monitor.id === id) endMonitor(transactionId, 'disconnected');
    }
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
  }

  function getConnection(id) {
    const device = devices.get(id);
    if (!device?.connection) throw createError('notConnected');
    if (!device.isDiscovered) throw createError('servicesNotDiscovered');
    return device.connection;
  }

  const rejectAsDisconnected = () => Promise.reject(createError('disconnected'));

  return {
    isDeviceConnected: async (id) => Boolean(devices.get(id)?.connection),
    async connectToDevice(id, { timeout }) {
      if (devices.has(id)) throw createError('alreadyConnected');
      const device = { controller: new AbortController(), connection: null, isDiscovered: false };
      const { signal } = device.controller;
      devices.set(id, device);
      try {
        const onDisconnect = () => endConnection(id);
        device.connection = await radio.connect(id, { timeoutMs: timeout, signal, onDisconnect });
        return { id };
      } catch {
        if (signal.aborted) throw createError('cancelled');
        endConnection(id);
        throw createError('connectionFailed');
      }
    },
    async cancelDeviceConnection(id) {
      if (!devices.has(id)) throw createError('notConnected');
      endConnection(id);
      return { id };
    },
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      if (!devices.get(id)?.connection) throw createError('notConnected');
      devices.get(id).isDiscovered = true;
      return { id };
    },
    servicesForDevice: async () => [],
    async readCharacteristicForDevice(id, serviceUuid, uuid) {
      const bytes = await getConnection(id).read({ serviceUuid, uuid }).catch(rejectAsDisconnected);
      return { value: toBase64(bytes) };
    },
    async writeCharacteristicForDevice(id, serviceUuid, uuid, value) {
      const bytes = Uint8Array.from(Buffer.from(value, 'base64'));
      await getConnection(id).write({ serviceUuid, uuid }, bytes).catch(rejectAsDisconnected);
      return { value };
    },
    // The promise stays pending for as long as the monitor runs.
    monitorCharacteristicForDevice: (id, serviceUuid, uuid, transactionId) =>
      new Promise((_resolve, reject) => {
        const connection = getConnection(id);
        monitors.set(transactionId, { id, reject });
        connection.subscribe({ serviceUuid, uuid }, (bytes) => {
          if (!monitors.has(transactionId)) return;
          DeviceEventEmitter.emit('ReadEvent', [null, { value: toBase64(bytes) }, transactionId]);
        });
      }),
    cancelTransaction: async (transactionId) => endMonitor(transactionId, 'cancelled'),
    async requestConnectionPriorityForDevice(id, priority) {
      await getConnection(id).setHighPriority(priority === 1);
      return { id };
    },
  };
}
