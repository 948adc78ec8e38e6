import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useUserServices } from '@/contexts/ServicesContext';
import { useActivePlayWarning } from '@/hooks/useRobot';
import type { Pet } from '@/lib/models';

export function DeletePetDialog({ pet, onClose }: { pet: Pet; onClose: () => void }): ReactElement {
  const { pets, robot } = useUserServices();
  const playWarning = useActivePlayWarning(pet.id);
  const deletion = useMutation({
    async mutationFn() {
      await robot.stopPlayAndReconcile(pet.id);
      await pets.deletePet(pet);
    },
  });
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
    >
      {playWarning && <Notice tone="warning" text={playWarning} />}
    </ConfirmDialog>
  );
}
