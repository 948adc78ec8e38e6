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

const AVATAR_SIZE = 44;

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
      <View style={styles.header}>
        <PetAvatar pet={pet} size={AVATAR_SIZE} mood={getShownMood(entry)} />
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
      <View style={isCompact ? styles.compactFooter : styles.footer}>
        <Text variant="label" style={styles.summary}>
          {getDiarySummary(entry)}
        </Text>
        {isCompact && chip}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 14, marginBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  footer: { flexDirection: 'row', paddingLeft: AVATAR_SIZE + SPACING.md },
  compactFooter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1 },
});
