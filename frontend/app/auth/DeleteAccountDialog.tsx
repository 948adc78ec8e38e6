import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountDialog, type ClosableProps } from './AccountDialog';
import { RemoveLocalDataDialog } from './RemoveLocalDataDialog';
import type { ErrorMessages } from './authErrors';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useUserServices } from '@/contexts/ServicesContext';
import { useAuthStatus } from '@/hooks/useAuth';

const ERROR_MESSAGES: ErrorMessages = {
  offline: 'You’re offline, so nothing was deleted. Connect to the internet and try again.',
  unreachable:
    'The server didn’t confirm, so nothing was removed from this phone. Try again in a moment.',
};

export function DeleteAccountDialog({ onClose }: ClosableProps): ReactElement {
  const { account } = useUserServices();
  const navigation = useNavigation();
  const status = useAuthStatus();

  function openSignInAgain(): void {
    onClose();
    navigation.navigate('SignInAgain');
  }

  if (status === 'accountDeleted') return <RemoveLocalDataDialog onClose={onClose} />;
  if (status === 'tokenRejected') {
    return (
      <ConfirmDialog
        title="Sign in first"
        message="Your sign-in has expired. Sign in again to show that this account is yours, then delete it."
        confirmLabel="Sign in"
        onConfirm={openSignInAgain}
        onCancel={onClose}
      />
    );
  }
  return (
    <AccountDialog
      title="Delete your account?"
      message="This deletes your account and uploaded photos, and removes your pets, diaries and settings from this phone. It can’t be undone."
      confirmLabel="Delete for good"
      isDestructive
      errorMessages={ERROR_MESSAGES}
      onConfirm={account.deleteAccount}
      onClose={onClose}
    />
  );
}
