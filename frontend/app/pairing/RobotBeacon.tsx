import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RobotArt } from '@/components/art/RobotArt';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const MIN_SIZE = 140;
const MAX_SIZE = 260;
const WINDOW_HEIGHT_FRACTION = 0.28;
const DISC_SCALES = [1, 0.78, 0.56];
/** Brighter discs on a dark background would match the colour of the robot's wheels. */
const DISC_OPACITIES = { light: 0.15, dark: 0.06 };
const PULSE_DURATION_MS = 1800;

export interface RobotBeaconProps {
  face?: ComponentProps<typeof RobotArt>['face'];
  badge?: { icon: IconName; tone: Tone };
  isPulsing?: boolean;
}

/** The robot inside concentric discs: the picture of every pairing state. */
export function RobotBeacon({ face, badge, isPulsing }: RobotBeaconProps): ReactElement {
  const { colors, scheme } = useTheme();
  const discColors = { backgroundColor: colors.accent, opacity: DISC_OPACITIES[scheme] };
  const { height, fontScale } = useWindowDimensions();
  // The picture gives its space to large text.
  const size = clamp((height * WINDOW_HEIGHT_FRACTION) / fontScale, MIN_SIZE, MAX_SIZE);
  return (
    <View aria-hidden style={[styles.beacon, { width: size, height: size }]}>
      {DISC_SCALES.map((scale) => (
        <View key={scale} style={[styles.disc, discColors, { transform: [{ scale }] }]} />
      ))}
      {isPulsing && <Pulse />}
      <View style={{ marginBottom: size * 0.06 }}>
        <RobotArt size={size * 0.46} face={face} />
      </View>
      {badge && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors[TONES[badge.tone].surface], borderColor: colors.background },
          ]}
        >
          <Icon name={badge.icon} size={24} color={TONES[badge.tone].text} />
        </View>
      )}
    </View>
  );
}

/** With Reduce Motion, Reanimated skips to the last frame, which is transparent. */
function Pulse(): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: 0.3 + 0.7 * progress.get() }],
  }));
  return <Animated.View style={[styles.disc, { backgroundColor: colors.accent }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  beacon: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
  disc: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
  badge: {
    position: 'absolute',
    right: '4%',
    bottom: '4%',
    width: 52,
    height: 52,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
