import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryChip } from '@/components/MoodChip';
import { PetAvatar } from '@/components/PetAvatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { usePet } from '@/hooks/usePets';
import { formatTime } from '@/lib/dates';
import { getShownMood, type DiaryEntryDetails } from '@/lib/diary';
import { getDiarySummary } from '@/lib/diaryText';
import { formatDuration } from '@/lib/quantities';

export function DiaryRow({ entry }: { entry: DiaryEntryDetails }): ReactElement | null {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const pet = usePet(entry.petId);
  if (!pet) return null;

  const chip = <EntryChip entry={entry} />;
  return (
    <Card
      onPress={() => navigation.navigate('DiaryEntry', { entryId: entry.id })}
      style={styles.card}
    >
      <PetAvatar pet={pet} size={44} mood={getShownMood(entry)} />
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.title}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {pet.name}
            </Text>
            <Text variant="label" color="textMuted">
              {formatTime(entry.startedAt)} · {formatDuration(entry.activeSec)}
            </Text>
          </View>
          {!isCompact && chip}
        </View>
        <Text variant="label">{getDiarySummary(entry)}</Text>
        {isCompact && <View style={styles.header}>{chip}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: 14, marginBottom: SPACING.md },
  content: { flex: 1, gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
