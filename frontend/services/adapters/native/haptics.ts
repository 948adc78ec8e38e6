import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { HAPTIC_DURATION_MS } from '@/constants/limits';
import { runInBackground } from '@/services/logger';

/** expo-haptics lasts 43 ms or more on Android. iOS takes no duration, and `Light` is its shortest impact. */
export function triggerNativeHaptic(): void {
  if (Platform.OS === 'android') Vibration.vibrate(HAPTIC_DURATION_MS);
  else runInBackground('Haptic feedback', impactAsync(ImpactFeedbackStyle.Light));
}
