import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PlayScene } from '@/components/art/PlayScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSelectedPet } from '@/hooks/usePets';
import { useIsRobotPaired, usePlayStatus } from '@/hooks/useRobot';
import type { Pet } from '@/lib/models';

/** The empty state of `pet`'s diary, or of the whole diary without it. */
export function EmptyDiary({ pet }: { pet?: Pet }): ReactElement {
  const navigation = useNavigation();
  const [selectedPet, selectPet] = useSelectedPet();
  const isRobotPaired = useIsRobotPaired();
  const isRobotIdle = usePlayStatus() === 'idle';
  const author = pet ?? selectedPet;

  function openPlaySetup(): void {
    if (pet) selectPet(pet.id);
    navigation.navigate('PlaySetup');
  }

  return (
    <EmptyState
      illustration={<PlayScene species={author?.species ?? 'cat'} size={130} mood="calm" />}
      title="No play sessions yet"
      message={`After each play with the robot, ${author?.name ?? 'your pet'} writes a page here.`}
    >
      {!isRobotPaired && (
        <Button
          label="Pair robot"
          icon="bluetooth"
          onPress={() => navigation.navigate('PairRobot')}
        />
      )}
      {isRobotPaired && isRobotIdle && (
        <Button label="Play mode" icon="play" onPress={openPlaySetup} />
      )}
    </EmptyState>
  );
}
