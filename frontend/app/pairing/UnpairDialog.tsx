import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useUserServices } from '@/contexts/ServicesContext';
import { useActivePlayWarning, useRobotNickname } from '@/hooks/useRobot';

export function UnpairDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { robot } = useUserServices();
  const nickname = useRobotNickname();
  const playWarning = useActivePlayWarning();
  const unpairing = useMutation({ mutationFn: () => robot.unpairRobot(), onSuccess: onClose });
  return (
    <ConfirmDialog
      title={`Unpair ${nickname}?`}
      message="Your diary and stats stay as they are, and you can pair it again at any time."
      confirmLabel="Unpair"
      isDestructive
      isBusy={unpairing.isPending}
      error={unpairing.isError ? 'Couldn’t unpair. Try again.' : undefined}
      onConfirm={() => unpairing.mutate()}
      onCancel={onClose}
    >
      {playWarning && <Notice tone="warning" text={playWarning} />}
    </ConfirmDialog>
  );
}
