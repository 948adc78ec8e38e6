import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NoRobotCard } from './NoRobotCard';
import { PetHero } from './PetHero';
import { RobotActions } from './RobotActions';

import { AccountBanner } from '@/app/auth/AccountBanner';
import { LatestEntryCard } from '@/app/diary/LatestEntryCard';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSelectedPet } from '@/hooks/usePets';
import { useIsRobotPaired } from '@/hooks/useRobot';

export function HomeScreen(): ReactElement | null {
  const navigation = useNavigation();
  const [pet] = useSelectedPet();
  const isRobotPaired = useIsRobotPaired();
  if (!pet) return null;

  return (
    <ScrollScreen
      title="Home"
      headerLeft={
        <IconButton
          icon="add"
          label="Add a pet"
          onPress={() => navigation.navigate('PetEdit', {})}
        />
      }
      headerRight={
        <IconButton
          icon="images-outline"
          label="Gallery"
          onPress={() => navigation.navigate('Gallery')}
        />
      }
      hero={<PetHero pet={pet} />}
    >
      <AccountBanner />
      {isRobotPaired ? <RobotActions /> : <NoRobotCard petName={pet.name} />}
      <LatestEntryCard petId={pet.id} />
    </ScrollScreen>
  );
}
