import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useUserServices } from '@/contexts/ServicesContext';

interface Props {
  photoId: string;
  onClose: () => void;
}

export function DeletePhotoDialog({ photoId, onClose }: Props): ReactElement {
  const { photos } = useUserServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: photos.deletePhoto,
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title="Delete this photo?"
      message="It’s deleted from Pouncer on all your phones, for good. A copy in your phone’s own photo library stays."
      confirmLabel="Delete"
      isDestructive
      isBusy={isPending}
      error={isError ? 'Couldn’t delete the photo. Try again.' : undefined}
      onConfirm={() => mutate(photoId)}
      onCancel={onClose}
    />
  );
}
