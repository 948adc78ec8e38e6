import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useDailyProgress } from '@/hooks/useHistory';
import type { Pet } from '@/lib/models';
import type { DailyProgress } from '@/lib/stats';

/** The current streak. Pressing it opens the pet's form, where the goal is set. */
export function StreakCard({ pet }: { pet: Pet }): ReactElement | null {
  const navigation = useNavigation();
  const { data: progress } = useDailyProgress(pet);
  if (!progress) return null;

  const hasStreak = progress.streakDayCount > 0;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={hasStreak ? 'flame' : 'flame-outline'} />}
        label={hasStreak ? `${progress.streakDayCount}-day streak` : 'No streak right now'}
        description={describeStreak(progress, pet.dailyGoalMin)}
        onPress={() => navigation.navigate('PetEdit', { petId: pet.id })}
      />
    </ListGroup>
  );
}

function describeStreak({ todayMin }: DailyProgress, goalMin: number): string {
  const today =
    todayMin >= goalMin ? 'Today counts already.' : `${goalMin - todayMin} min to go today.`;
  return `Days in a row at ${goalMin} min or more. ${today}`;
}
