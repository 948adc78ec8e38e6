import { spawnSync } from 'node:child_process';

function runExpoConfig(env) {
  const parameters = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return spawnSync(process.execPath, parameters, {
    cwd: __dirname,
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', ...env },
  });
}

describe('a release', () => {
  let manifest;
  let infoPlist;
  let entitlements;

  beforeAll(() => {
    const { stdout } = runExpoConfig({
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    });
    const { android, ios } = JSON.parse(stdout)._internal.modResults;
    ({ manifest } = android.manifest);
    ({ infoPlist, entitlements } = ios);
  });

  const getAndroidPermissions = () =>
    [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
      .map((element) => element.$)
      .filter((attributes) => attributes['tools:node'] !== 'remove');

  const findAndroidPermission = (name) =>
    getAndroidPermissions().find(
      (attributes) => attributes['android:name'] === `android.permission.${name}`,
    );

  it('declares exactly the Android permissions that the app uses', () => {
    const names = getAndroidPermissions().map((attributes) => attributes['android:name']);

    expect(names.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.BLUETOOTH',
      'android.permission.BLUETOOTH_ADMIN',
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    ['ACCESS_COARSE_LOCATION', '30'],
    ['ACCESS_FINE_LOCATION', '30'],
    ['READ_EXTERNAL_STORAGE', '32'],
    ['WRITE_EXTERNAL_STORAGE', '32'],
  ])('declares %s only up to API level %s', (name, maxSdkVersion) => {
    expect(findAndroidPermission(name)['android:maxSdkVersion']).toBe(maxSdkVersion);
  });

  it('declares that Bluetooth scans never derive a location', () => {
    expect(findAndroidPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe(
      'neverForLocation',
    );
  });

  it('uses its own Android backup rules', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('allows no cleartext traffic on Android', () => {
    expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('allows no arbitrary loads on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('has exactly the iOS usage descriptions that the app needs', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringMatching(/^Pouncer /),
      NSCameraUsageDescription: expect.stringMatching(/^Pouncer /),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Pouncer /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pouncer /),
      // The development client's Xcode build phase removes this one from a release.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  it('has no iOS entitlement', () => {
    expect(entitlements).toEqual({});
  });
});

describe('EXPO_PUBLIC_API_URL', () => {
  it.each(['', 'http://api.example.com', 'https://'])('fails a release when it is "%s"', (url) => {
    const { stderr } = runExpoConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url });

    expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an https URL');
  });

  it('may use http in development', () => {
    const { status } = runExpoConfig({
      NODE_ENV: 'development',
      EXPO_PUBLIC_API_URL: 'http://localhost:8000',
    });

    expect(status).toBe(0);
  });
});
