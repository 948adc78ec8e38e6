import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useUserServices } from '@/contexts/ServicesContext';
import type { Pet } from '@/lib/models';

export function DeletePetDialog({ pet, onClose }: { pet: Pet; onClose: () => void }): ReactElement {
  const { pets } = useUserServices();
  const deletion = useMutation({ mutationFn: () => pets.deletePet(pet) });
  return (
    <ConfirmDialog
      title={`Delete ${pet.name}?`}
      message="Their play sessions and diary are deleted for good. Their photos stay in the gallery."
      confirmLabel="Delete"
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.isError ? 'Couldn’t delete. Try again.' : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
