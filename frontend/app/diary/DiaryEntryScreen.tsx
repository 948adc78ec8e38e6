import type { ReactElement } from 'react';

import { EntryDetails } from './EntryDetails';

import type { RootScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/QueryView';
import { RobotArt } from '@/components/art/RobotArt';
import { BackButton } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDiaryEntry } from '@/hooks/useHistory';
import { usePet } from '@/hooks/usePets';

export function DiaryEntryScreen({ route }: RootScreenProps<'DiaryEntry'>): ReactElement {
  const query = useDiaryEntry(route.params.entryId);
  const entry = query.data;
  const pet = usePet(entry?.petId);
  if (entry && pet) return <EntryDetails key={entry.id} entry={entry} pet={pet} />;

  return (
    <ScrollScreen title="Diary" headerLeft={<BackButton />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            illustration={<RobotArt size={120} />}
            title="This entry was deleted"
            message="Go back to read the rest of the diary."
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
