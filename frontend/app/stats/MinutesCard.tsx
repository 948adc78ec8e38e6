import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GoalLegend } from './GoalLine';
import { MinutesChart } from './MinutesChart';
import { PREVIOUS_PERIOD_LABELS, RANGE_LABELS } from './rangeLabels';

import { PlayScene } from '@/components/art/PlayScene';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { Pet } from '@/lib/models';
import { formatCount } from '@/lib/quantities';
import { getChangePct, STATS_RANGES, type Stats } from '@/lib/stats';
import { formatPeriod } from '@/lib/statsChart';

/** Keeps a four-digit total and its unit on one line. */
const TOTAL_MAX_FONT_SCALE = 1.3;

export function MinutesCard({ pet, stats }: { pet: Pet; stats: Stats }): ReactElement {
  const { range, period, totalMin, previousTotalMin, playSessionCount } = stats;
  const goalMin = STATS_RANGES[range].unit === 'day' ? pet.dailyGoalMin : undefined;
  const changePct = getChangePct(stats);

  return (
    <Card>
      <Text variant="label" color="textMuted">
        {formatPeriod(period)}
      </Text>
      <View style={styles.row}>
        <Text variant="display" isTabular maxFontSizeMultiplier={TOTAL_MAX_FONT_SCALE}>
          {totalMin.toLocaleString()}
          <Text
            variant="bodyStrong"
            maxFontSizeMultiplier={TOTAL_MAX_FONT_SCALE}
            style={styles.unit}
          >
            {' min of play'}
          </Text>
        </Text>
        {changePct !== null && <ChangeChip changePct={changePct} />}
      </View>
      {changePct !== null && (
        <Text variant="caption" color="textMuted">
          vs {previousTotalMin.toLocaleString()} min {PREVIOUS_PERIOD_LABELS[range]}
        </Text>
      )}
      {playSessionCount === 0 ? (
        <View style={styles.empty}>
          <EmptyState
            illustration={<PlayScene species={pet.species} size={96} mood="calm" />}
            title={`No play in these ${RANGE_LABELS[range]}`}
            message={`Start Play mode from Home, and ${pet.name}’s minutes show up here.`}
          />
        </View>
      ) : (
        <>
          <MinutesChart petId={pet.id} stats={stats} goalMin={goalMin} />
          <View style={styles.row}>
            <Text variant="caption" color="textMuted">
              {formatCount(playSessionCount, 'session')} · Tap a bar
            </Text>
            {goalMin !== undefined && <GoalLegend goalMin={goalMin} />}
          </View>
        </>
      )}
    </Card>
  );
}

function ChangeChip({ changePct }: { changePct: number }): ReactElement {
  if (changePct > 0) return <Chip label={`+${changePct}%`} icon="arrow-up" tone="success" />;
  if (changePct < 0) return <Chip label={`−${-changePct}%`} icon="arrow-down" tone="neutral" />;
  return <Chip label="0%" icon="reorder-two" tone="neutral" />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  // Android applies a nested text's line height to the whole line, which would clip the total.
  unit: { lineHeight: TYPOGRAPHY.display.lineHeight },
  empty: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
