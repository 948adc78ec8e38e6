import type { ReactElement } from 'react';

import { AccountDialog, type ClosableProps } from './AccountDialog';
import { RemoveLocalDataDialog } from './RemoveLocalDataDialog';

import { useUserServices } from '@/contexts/ServicesContext';
import { useAuthStatus } from '@/hooks/useAuth';

export function SignOutDialog({ onClose }: ClosableProps): ReactElement {
  const { account } = useUserServices();
  // After a plain sign-out, nobody could open or remove a deleted account's records.
  if (useAuthStatus() === 'accountDeleted') return <RemoveLocalDataDialog onClose={onClose} />;
  return (
    <AccountDialog
      title="Sign out?"
      message="Your pets, diaries and photos stay on this phone, ready for when you sign in again."
      confirmLabel="Sign out"
      onConfirm={account.signOut}
      onClose={onClose}
    />
  );
}
