import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect } from 'react-native-svg';

import { BarTooltip } from './BarTooltip';
import { GoalLine } from './GoalLine';

import { FONTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Stats } from '@/lib/stats';
import { describeBar, describeChart, formatAxisLabel, getValueAxis } from '@/lib/statsChart';

const CHART_HEIGHT = 210;
const MIN_BAR_HEIGHT = 2;

interface Props {
  stats: Stats;
  /** Draws the goal line. */
  goalMin?: number;
}

export function MinutesChart({ petId, stats, goalMin }: Props & { petId: string }): ReactElement {
  const [width, setWidth] = useState(0);
  // The key clears the selected bar when the bars stand for another pet or other dates.
  const key = `${petId}/${stats.period.firstDate}`;
  return (
    <View
      testID="minutes-chart"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      {width > 0 && <SelectableBars key={key} stats={stats} goalMin={goalMin} width={width} />}
    </View>
  );
}

/**
 * chart-kit detects taps only on a bar, which makes a low bar too small a target. It is therefore
 * given columns of the axis's full height, and `renderColumn` draws each bar inside its column.
 */
function SelectableBars({ stats, goalMin, width }: Props & { width: number }): ReactElement {
  const { colors } = useTheme();
  const [selection, setSelection] = useState<{ index: number; x: number } | null>(null);
  const { range, bars } = stats;
  const { maxMin, stepCount } = getValueAxis(bars, goalMin);
  const selectedBar = selection && bars[selection.index];

  function renderColumn({ bar: column, radius, selected }: BarChartRenderBarProps): ReactElement {
    const { x, y, baselineY, dataIndex } = column;
    const toHeight = (minutes: number): number => (column.height * minutes) / maxMin;
    const minutes = bars[dataIndex]?.minutes ?? 0;
    const barHeight = Math.max(toHeight(minutes), MIN_BAR_HEIGHT);
    const barColor = selected ? colors.accentText : colors.accent;
    const shape = { x, width: column.width, rx: radius };
    return (
      <G>
        {selected && <Rect {...shape} y={y} height={column.height} fill={colors.accentSurface} />}
        {dataIndex === 0 && goalMin !== undefined && (
          <GoalLine startX={x} endX={width - SPACING.lg} y={baselineY - toHeight(goalMin)} />
        )}
        <Rect
          {...shape}
          y={baselineY - barHeight}
          height={barHeight}
          fill={minutes > 0 ? barColor : colors.border}
        />
      </G>
    );
  }

  return (
    <>
      <BarChart
        data={bars.map(({ date }) => ({ date, columnMin: maxMin }))}
        xKey="date"
        yKey="columnMin"
        width={width}
        height={CHART_HEIGHT}
        yDomain={[0, maxMin]}
        yTickCount={stepCount}
        barWidthRatio={0.8}
        labelStrategy="show"
        formatXLabel={(date, index) => formatAxisLabel(range, String(date), index)}
        renderBar={renderColumn}
        selectionAnimation={false}
        tooltip={false}
        interaction={{
          onSelect: ({ dataIndex, position }) => setSelection({ index: dataIndex, x: position.x }),
          onDeselect: () => setSelection(null),
        }}
        accessibilityLabel={describeChart(stats)}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          grid: colors.border,
          mutedText: colors.textMuted,
          typography: { fontFamily: FONTS.regular, axisLabelSize: 11 },
        }}
      />
      {selectedBar && (
        <BarTooltip
          text={describeBar(range, selectedBar)}
          centerX={selection.x}
          chartWidth={width}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets chart-kit's own padding. The top leaves room for the tooltip.
  container: {
    height: CHART_HEIGHT + SPACING.lg,
    marginHorizontal: -SPACING.md,
    paddingTop: SPACING.lg,
  },
});
