import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'com.pouncer.app';
const BRAND_COLOR = '#52AFDD';
const DARK_BRAND_COLOR = '#17455D';

const USAGE_DESCRIPTIONS = {
  bluetooth: 'Pouncer uses Bluetooth to connect to your robot.',
  camera: 'Pouncer uses the camera to take photos of your pet while you drive.',
  pickPhoto: 'Pouncer uses the photo you choose for your pet’s profile.',
  savePhotos: 'Pouncer saves the photos you take to your photo library.',
};

const config: ExpoConfig = {
  name: 'Pouncer',
  slug: 'pouncer',
  scheme: 'pouncer',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Cleartext HTTP reaches only a development server on the local network. On Android, Expo's
      // template allows it in debug builds only.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // The template and libraries declare these. The app only adds photos to the library.
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'react-native-ble-plx',
      { bluetoothAlwaysPermission: USAGE_DESCRIPTIONS.bluetooth, neverForLocation: true },
    ],
    [
      'expo-camera',
      {
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: USAGE_DESCRIPTIONS.pickPhoto, microphonePermission: false },
    ],
    [
      'expo-media-library',
      { savePhotosPermission: USAGE_DESCRIPTIONS.savePhotos, granularPermissions: [] },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 190,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    './plugins/withAndroidBackupRules',
  ],
};

function assertHttpsApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, got "${apiUrl}"`);
  }
}

// The check is inside the function because Expo loads this module before it sets NODE_ENV.
export default function getConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl();
  return config;
}
