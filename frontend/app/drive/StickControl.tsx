import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { overlayStyles } from './overlayStyles';
import { useDriveControl, type DriveControlProps } from './useDriveControl';
import { useScreenReaderDriving } from './useScreenReaderDriving';

import { Icon, type IconName } from '@/components/ui/Icon';
import { KNOB_SIZE } from '@/constants/drive';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getKnobTravel, type TrackSize } from '@/lib/driveGeometry';

const STICKS = {
  joystick: { label: 'Joystick', icon: 'move' },
  throttle: { label: 'Throttle', icon: 'swap-vertical' },
  steering: { label: 'Steering', icon: 'swap-horizontal' },
} satisfies Record<string, { label: string; icon: IconName }>;

interface Props extends DriveControlProps, TrackSize {
  controlId: keyof typeof STICKS;
}

/** A knob that springs back to the centre of its track: a joystick if square, else a slider. */
export function StickControl(props: Props): ReactElement {
  const { controlId, width, height, isLocked } = props;
  const { colors } = useTheme();
  const { gesture, throttle, steering, isPressed } = useDriveControl(props);
  const screenReaderProps = useScreenReaderDriving(props);
  const travel = getKnobTravel({ width, height });

  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: steering.get() * travel.x },
      { translateY: -throttle.get() * travel.y },
      { scale: isPressed.get() ? 1.06 : 1 },
    ],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: 0.35 * Math.min(1, Math.hypot(throttle.get(), steering.get())),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...screenReaderProps}
        aria-label={STICKS[controlId].label}
        style={[
          overlayStyles.pill,
          styles.track,
          { width, height },
          isLocked && overlayStyles.locked,
        ]}
      >
        <Animated.View style={[styles.glow, { backgroundColor: colors.accent }, glowStyle]} />
        {travel.y > 0 && <Icon name="chevron-up" style={styles.up} />}
        {travel.y > 0 && <Icon name="chevron-down" style={styles.down} />}
        {travel.x > 0 && <Icon name="chevron-back" style={styles.left} />}
        {travel.x > 0 && <Icon name="chevron-forward" style={styles.right} />}
        <Animated.View
          style={[overlayStyles.knob, styles.knob, { backgroundColor: colors.accent }, knobStyle]}
        >
          <Icon name={STICKS[controlId].icon} size={28} color="onAccent" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE },
  up: { position: 'absolute', top: SPACING.md },
  down: { position: 'absolute', bottom: SPACING.md },
  left: { position: 'absolute', left: SPACING.md },
  right: { position: 'absolute', right: SPACING.md },
});
