import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { PetAvatar } from '@/components/PetAvatar';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { usePets } from '@/hooks/usePets';
import { useToday } from '@/hooks/useToday';
import { describePet } from '@/lib/petDescription';

export function PetsScreen({ navigation }: RootScreenProps<'Pets'>): ReactElement {
  const pets = usePets();
  const today = useToday();
  return (
    <ScrollScreen
      title="Pets"
      headerLeft={<BackButton />}
      footer={
        <Button label="Add a pet" icon="add" onPress={() => navigation.navigate('PetEdit', {})} />
      }
    >
      <ListGroup>
        {pets.map((pet) => (
          <ListRow
            key={pet.id}
            leading={<PetAvatar pet={pet} size={52} />}
            label={pet.name}
            description={describePet(pet, today)}
            onPress={() => navigation.navigate('PetEdit', { petId: pet.id })}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
