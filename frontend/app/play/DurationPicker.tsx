import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { Text } from '@/components/ui/Text';
import { PLAY_DURATION_OPTIONS_MIN } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/lib/dates';

const OPTIONS = PLAY_DURATION_OPTIONS_MIN.map((value) => ({ value, label: `${value} min` }));

interface Props {
  plannedMin: number;
  onChange: (plannedMin: number) => void;
}

export function DurationPicker({ plannedMin, onChange }: Props): ReactElement {
  return (
    <OptionPicker label="Duration" options={OPTIONS} value={plannedMin} onChange={onChange}>
      <Card style={styles.card}>
        <IconTile icon="timer" />
        <View style={styles.text}>
          <Text variant="title">{plannedMin} min</Text>
          <EndTime plannedMin={plannedMin} />
        </View>
        <Icon name="chevron-down" color="textMuted" />
      </Card>
    </OptionPicker>
  );
}

/** A separate component, so that its clock does not re-render a picker that the user is turning. */
function EndTime({ plannedMin }: Pick<Props, 'plannedMin'>): ReactElement {
  const now = useNow(1000);
  return (
    <Text variant="label" color="textMuted">
      Ends at {formatTime(now + plannedMin * 60_000)}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md + 1 },
  text: { flex: 1 },
});
