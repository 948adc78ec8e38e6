import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { PetAvatar } from '@/components/PetAvatar';
import { PetDialog } from '@/components/PetDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useUserServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { usePets } from '@/hooks/usePets';
import type { Pet } from '@/lib/models';

/** Moves an entry to another pet. Null for a user with one pet. */
export function EntryPetRow({ entryId, pet }: { entryId: string; pet: Pet }): ReactElement | null {
  const { history } = useUserServices();
  const showSnackbar = useShowSnackbar();
  const hasSeveralPets = usePets().length > 1;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const petChange = useMutation({
    mutationFn: (petId: string) => history.diary.changePet(entryId, petId),
    onError: () => showSnackbar('Couldn’t change the pet. Try again.'),
  });
  if (!hasSeveralPets) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<PetAvatar pet={pet} size={40} />}
          label="Change pet"
          description="Moves this entry and its minutes"
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      {isDialogOpen && (
        <PetDialog
          title="Who played?"
          selectedPetId={pet.id}
          onSelectPet={petChange.mutate}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
