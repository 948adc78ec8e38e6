import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';

const SPARKLE_COLOR = '#FFD257';
const STAGGER_MS = 110;

const SPARKLES = [
  { size: 28, position: { top: 0, left: -14 } },
  { size: 22, position: { top: 10, right: -12 } },
  { size: 18, position: { bottom: 18, left: -14 } },
  { size: 26, position: { bottom: 4, right: -14 } },
];

/** Sparkles that pop in around the parent's corners. */
export function GoalCelebration(): ReactElement {
  return (
    <View style={styles.overlay}>
      {SPARKLES.map(({ size, position }, index) => (
        <Animated.View
          key={size}
          entering={ZoomIn.springify().delay(index * STAGGER_MS)}
          style={[styles.sparkle, position]}
        >
          <Icon name="sparkles" size={size} style={styles.icon} />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  sparkle: { position: 'absolute' },
  icon: { color: SPARKLE_COLOR },
});
