import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { overlayStyles } from './overlayStyles';

import { OVERLAY_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useHaptic } from '@/hooks/useHaptic';

const LABEL = 'Take photo';
/** The default of 500 ms would discard the press of a user who waits for the right moment. */
const MAX_PRESS_DURATION_MS = 60_000;
const PRESS_TIMING = { duration: 80 };

/** A gesture, because Android delivers no touch to a `Pressable` while a drive control is held. */
export function Shutter({ onPress }: { onPress: () => void }): ReactElement {
  const triggerHaptic = useHaptic();
  const scale = useSharedValue(1);
  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    triggerHaptic();
    onPress();
  }

  const gesture = Gesture.Tap()
    .withTestId('shutter')
    .maxDuration(MAX_PRESS_DURATION_MS)
    .onBegin(() => scale.set(withTiming(0.84, PRESS_TIMING)))
    .onFinalize((_event, isSuccess) => {
      scale.set(withTiming(1, PRESS_TIMING));
      if (isSuccess) scheduleOnRN(handlePress);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={LABEL}
        accessibilityActions={[{ name: 'activate', label: LABEL }]}
        onAccessibilityAction={handlePress}
        style={[overlayStyles.knob, styles.ring]}
      >
        <Animated.View style={[styles.disc, discStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, backgroundColor: OVERLAY_COLORS.surface },
  disc: { width: 62, height: 62, borderRadius: RADIUS.pill, backgroundColor: OVERLAY_COLORS.text },
});
