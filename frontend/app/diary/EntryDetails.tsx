import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { EntryHero } from './EntryHero';
import { EntryNotice } from './EntryNotice';
import { EntryPetRow } from './EntryPetRow';
import { NoteField } from './NoteField';

import { DayPhotos } from '@/components/photos/DayPhotos';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Stat, StatCard } from '@/components/ui/StatCard';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useToday } from '@/hooks/useToday';
import { formatLongDate, formatShortDate } from '@/lib/dates';
import { isPlayResumed, type DiaryEntryDetails } from '@/lib/diary';
import type { Pet } from '@/lib/models';
import { formatDistance, formatDuration } from '@/lib/quantities';

interface Props {
  entry: DiaryEntryDetails;
  pet: Pet;
}

/** While the play is resumed, only the note remains, so that typing is not interrupted. */
export function EntryDetails({ entry, pet }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isCompact = useIsCompact();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const isFinished = !isPlayResumed(entry);

  return (
    <ScrollScreen
      title={isCompact ? formatShortDate(entry.date) : formatLongDate(entry.date, today)}
      headerLeft={<BackButton />}
      headerRight={
        isFinished && (
          <IconButton
            icon="trash-outline"
            label="Delete entry"
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )
      }
      hero={<EntryHero entry={entry} pet={pet} />}
    >
      <EntryNotice entry={entry} />
      {isFinished && (
        <StatCard>
          <Stat value={formatDuration(entry.activeSec)} label="active" />
          <Stat
            value={String(entry.interactions)}
            label={entry.interactions === 1 ? 'pounce' : 'pounces'}
          />
          <Stat value={formatDistance(entry.distanceM)} label="travelled" />
        </StatCard>
      )}
      <DayPhotos date={entry.date} />
      <NoteField entry={entry} isGuardEnabled={!isDeleteDialogOpen} />
      {isFinished && <EntryPetRow entryId={entry.id} pet={pet} />}
      {isFinished && isDeleteDialogOpen && (
        <DeleteEntryDialog
          entry={entry}
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
