import type { ReactElement } from 'react';

import { AccountDialog, type ClosableProps } from './AccountDialog';

import { useUserServices } from '@/contexts/ServicesContext';

export function RemoveLocalDataDialog({ onClose }: ClosableProps): ReactElement {
  const { account } = useUserServices();
  return (
    <AccountDialog
      title="Remove this phone’s copy?"
      message="This account was deleted, so you can’t sign in to it again. Its pets, diaries and photos on this phone are removed for good. Save what you want to keep first."
      confirmLabel="Remove and sign out"
      isDestructive
      onConfirm={account.removeLocalData}
      onClose={onClose}
    />
  );
}
