import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PetDialog } from '@/components/PetDialog';
import { Button } from '@/components/ui/Button';
import { useUserServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import type { Photo } from '@/lib/models';

interface Props {
  photo: Photo;
  onClose: () => void;
}

export function PhotoPetDialog({ photo, onClose }: Props): ReactElement {
  const { photos } = useUserServices();
  const showSnackbar = useShowSnackbar();
  const { mutate: setPet } = useMutation({
    mutationFn: (petId: string | null) => photos.setPet(photo.id, petId),
    onError: () => showSnackbar('Couldn’t change the pet. Try again.'),
  });

  function removePet(): void {
    setPet(null);
    onClose();
  }

  return (
    <PetDialog
      title="Who’s in this photo?"
      selectedPetId={photo.petId}
      onSelectPet={setPet}
      onClose={onClose}
    >
      {photo.petId && <Button label="No pet" variant="text" onPress={removePet} />}
    </PetDialog>
  );
}
