import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { OVERLAY_COLORS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

const RING_RADII = [110, 175, 240, 305];

interface Props {
  isDimmed: boolean;
  /** The camera preview. Without it, a drawn backdrop shows. */
  children: ReactNode;
}

export function DriveBackground({ isDimmed, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="driveBackdrop" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} />
            <Stop offset="0.55" stopColor={colors.accentSurface} />
            <Stop offset="1" stopColor={colors.headerDisc} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#driveBackdrop)" />
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx="50%" cy="39%" r={radius} fill={colors.accent} opacity={0.025} />
        ))}
      </Svg>
      {children}
      {/* Keeps the light status bar legible over a bright room. */}
      <Svg width="100%" height={120} style={styles.statusBarScrim}>
        <Defs>
          <LinearGradient id="driveScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={OVERLAY_COLORS.background} stopOpacity={0.55} />
            <Stop offset="1" stopColor={OVERLAY_COLORS.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#driveScrim)" />
      </Svg>
      {isDimmed && <View style={[StyleSheet.absoluteFill, styles.dimmer]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: OVERLAY_COLORS.background, pointerEvents: 'none' },
  statusBarScrim: { position: 'absolute', top: 0 },
  dimmer: { backgroundColor: OVERLAY_COLORS.background, opacity: 0.45 },
});
