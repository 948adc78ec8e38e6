import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { triggerNativeHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

it('triggers a 15 ms vibration on Android and a light impact on iOS', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

  triggerNativeHaptic();

  expect({ vibrations: vibrate.mock.calls, impacts: impactAsync.mock.calls }).toEqual(
    Platform.select({
      android: { vibrations: [[15]], impacts: [] },
      ios: { vibrations: [], impacts: [['light']] },
    }),
  );
});
