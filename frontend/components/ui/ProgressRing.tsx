import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 12;
const ANIMATION_DURATION_MS = 600;

interface Props {
  size: number;
  /** From 0 to 1. A larger value draws the full ring. */
  progress: number;
  children: ReactNode;
}

/** A ring for the header colour, around `children`. */
export function ProgressRing({ size, progress, children }: Props): ReactElement {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  const targetProgress = Math.min(progress, 1);
  const animatedProgress = useSharedValue(targetProgress);
  useEffect(() => {
    animatedProgress.set(withTiming(targetProgress, { duration: ANIMATION_DURATION_MS }));
  }, [animatedProgress, targetProgress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.canvas}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.ringTrack} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors.ringProgress}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
