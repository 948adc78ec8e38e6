import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryChip } from '@/components/MoodChip';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLatestDiaryEntry } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTime } from '@/lib/dates';

export function LatestEntryCard({ petId }: { petId: string }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const { data: entry } = useLatestDiaryEntry(petId);
  if (!entry) return null;

  return (
    <Card
      onPress={() => navigation.navigate('DiaryEntry', { entryId: entry.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="label" color="textMuted">
          Latest from the diary
        </Text>
        <EntryChip entry={entry} />
      </View>
      <View style={styles.body}>
        <View style={styles.text}>
          <Text>“{entry.text}”</Text>
          <Text variant="caption" color="textMuted">
            {formatRelativeDate(entry.date, today)} · {formatTime(entry.startedAt)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
});
