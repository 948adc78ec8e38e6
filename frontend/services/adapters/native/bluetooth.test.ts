import { createStandInBluetooth } from '@dev/robot/standInBluetooth';
import { createBlePlxAdapter } from '@dev/testing/bluetoothAdapters';
import { fakeBlePlxModule } from '@dev/testing/fakeBlePlxModule';
import { advanceTime, setUpFakeTimers } from '@dev/testing/robotHarness';
import { PermissionsAndroid, Platform } from 'react-native';

setUpFakeTimers();
afterEach(() => jest.restoreAllMocks());

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it('creates no native client before first use, since that shows the iOS prompt', () => {
  createBlePlxAdapter(createStandInBluetooth([]));

  expect(fakeBlePlxModule.createClient).not.toHaveBeenCalled();
});

it('waits for the answer to the iOS prompt', async () => {
  setPlatform('ios', '18.0');
  const radio = createStandInBluetooth([]);
  radio.update({ state: 'unknown' });
  const request = createBlePlxAdapter(radio).requestPermission();
  await advanceTime(10_000);

  radio.update({ state: 'unauthorized' });

  expect(await request).toBe(false);
});

it.each([
  [30, 'location', ['android.permission.ACCESS_FINE_LOCATION']],
  [31, 'bluetooth', ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('on Android API level %i, requests the %s permission', async (apiLevel, kind, permissions) => {
  setPlatform('android', apiLevel);
  const adapter = createBlePlxAdapter(createStandInBluetooth([]));

  await adapter.requestPermission();

  expect(adapter.getPermissionKind()).toBe(kind);
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(permissions);
});
