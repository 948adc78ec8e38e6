import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const SAMPLE_WIDTH = 18;

interface Props {
  startX: number;
  endX: number;
  y: number;
}

export function GoalLine({ startX, endX, y }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Line
      x1={startX}
      x2={endX}
      y1={y}
      y2={y}
      stroke={colors.accentText}
      strokeWidth={1.5}
      strokeDasharray={[4, 3]}
    />
  );
}

export function GoalLegend({ goalMin }: { goalMin: number }): ReactElement {
  return (
    <View style={styles.legend}>
      <Svg width={SAMPLE_WIDTH} height={2}>
        <GoalLine startX={0} endX={SAMPLE_WIDTH} y={1} />
      </Svg>
      <Text variant="caption" color="textMuted">
        {goalMin} min goal
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
