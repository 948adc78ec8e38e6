import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MinutesCard } from './MinutesCard';
import { StreakCard } from './StreakCard';

import { QueryView } from '@/components/QueryView';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useStats } from '@/hooks/useHistory';
import { useRunningPlayField } from '@/hooks/useRobot';
import type { Pet } from '@/lib/models';
import { formatCount, formatDuration } from '@/lib/quantities';
import type { StatsRange } from '@/lib/stats';

export function PetStats({ pet, range }: { pet: Pet; range: StatsRange }): ReactElement {
  const query = useStats(pet.id, range);
  const isPlaying = useRunningPlayField('petId') === pet.id;
  return (
    <QueryView query={query}>
      {(stats) => (
        <View style={styles.cards}>
          <MinutesCard pet={pet} stats={stats} />
          {isPlaying && <Notice icon="play" text="The play that’s on now is added when it ends." />}
          {stats.provisionalCount > 0 && (
            <Notice
              icon="time"
              text={`Includes ${formatCount(stats.provisionalCount, 'session')} counted only until the robot went out of range.`}
            />
          )}
          <View style={styles.figures}>
            <Figure icon="paw" value={stats.interactions.toLocaleString()} label="total pounces" />
            <Figure
              icon="timer"
              value={stats.averageSec === null ? '–' : formatDuration(Math.floor(stats.averageSec))}
              label="average session"
            />
          </View>
          <StreakCard pet={pet} />
          <Text variant="caption" color="textMuted">
            Minutes are active time in Play mode, counted on the day a session started. Sessions
            that were cut short count too. Each bar is rounded on its own, so the bars may not add
            up to the total exactly.
          </Text>
        </View>
      )}
    </QueryView>
  );
}

interface FigureProps {
  icon: IconName;
  value: string;
  label: string;
}

function Figure({ icon, value, label }: FigureProps): ReactElement {
  return (
    <Card accessible style={styles.figure}>
      <IconTile icon={icon} />
      <Text variant="title" isTabular style={styles.value}>
        {value}
      </Text>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, minWidth: '46%', paddingRight: SPACING.xs },
  value: { marginTop: SPACING.sm },
});
