import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage, type ErrorMessages } from './authErrors';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useActivePlayWarning } from '@/hooks/useRobot';

export interface ClosableProps {
  onClose: () => void;
}

interface Props extends ClosableProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  errorMessages?: ErrorMessages;
  /** Ends in a sign-out, which unmounts the dialog. */
  onConfirm: () => Promise<void>;
}

/** The confirmation of an action that leaves the account. */
export function AccountDialog({
  errorMessages,
  onConfirm,
  onClose,
  ...dialogProps
}: Props): ReactElement {
  const playWarning = useActivePlayWarning();
  const action = useMutation({ mutationFn: () => onConfirm() });
  return (
    <ConfirmDialog
      {...dialogProps}
      isBusy={action.isPending}
      error={action.isError ? getErrorMessage(action.error, errorMessages) : undefined}
      onConfirm={() => action.mutate()}
      onCancel={onClose}
    >
      {playWarning && <Notice tone="warning" text={playWarning} />}
    </ConfirmDialog>
  );
}
