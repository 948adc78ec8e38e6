import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  text: string;
  centerX: number;
  chartWidth: number;
}

/** A label above the chart, centred on `centerX` as far as the chart's edges allow. */
export function BarTooltip({ text, centerX, chartWidth }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxLeft = chartWidth - SPACING.sm - width;
  const left = Math.max(SPACING.sm, Math.min(centerX - width / 2, maxLeft));
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.tooltip,
        { backgroundColor: colors.text, transform: [{ translateX: left }] },
        width === 0 && styles.unmeasured,
      ]}
    >
      <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 6,
    left: 0,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  unmeasured: { opacity: 0 },
});
