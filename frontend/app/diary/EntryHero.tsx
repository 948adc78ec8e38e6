import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryChip, MoodChip } from '@/components/MoodChip';
import { PetArt } from '@/components/art/PetArt';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatTime } from '@/lib/dates';
import { getShownMood, isPlayResumed, type DiaryEntryDetails } from '@/lib/diary';
import { INTENSITY_LABELS } from '@/lib/intensity';
import type { Pet } from '@/lib/models';

/** The pet, with the entry's text in a speech bubble. */
export function EntryHero({ entry, pet }: { entry: DiaryEntryDetails; pet: Pet }): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const mood = getShownMood(entry);
  const isResumed = isPlayResumed(entry);
  const isCutShort = entry.interruptionReason !== null;

  return (
    <View style={isCompact ? styles.column : styles.row}>
      <PetArt species={pet.species} size={isCompact ? 96 : 120} mood={mood} />
      <View
        style={[
          styles.bubble,
          isCompact ? styles.bubbleBelow : styles.bubbleBeside,
          { backgroundColor: colors.surface },
        ]}
      >
        <View style={styles.chips}>
          {isResumed ? (
            <Chip label="Playing" icon="play" tone="accent" />
          ) : (
            <EntryChip entry={entry} />
          )}
          {isCutShort && mood && <MoodChip mood={mood} />}
        </View>
        <Text variant={isCutShort ? 'bodyStrong' : 'heading'}>
          {isResumed ? 'The game is still on! I’ll write this page when it’s over.' : entry.text}
        </Text>
        <Text variant="label" color="textMuted">
          {pet.name} · {formatTime(entry.startedAt)} · {INTENSITY_LABELS[entry.intensity]}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginLeft: -SPACING.sm,
  },
  column: { alignSelf: 'stretch', alignItems: 'center' },
  bubble: { padding: SPACING.lg, borderRadius: SPACING.screen, gap: SPACING.sm },
  bubbleBeside: { flex: 1, borderBottomLeftRadius: SPACING.xs },
  bubbleBelow: { alignSelf: 'stretch' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
