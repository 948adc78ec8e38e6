import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

import { resetAppState } from './appState';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    getRandomValues: (array) => crypto.getRandomValues(array),
    digestStringAsync: async (_algorithm, text, options) =>
      createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

setUpTests();

beforeEach(async () => {
  resetAppState();
  await AsyncStorage.clear();
});
