import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { RemoveLocalDataDialog } from './RemoveLocalDataDialog';

import { Notice } from '@/components/ui/Notice';
import { useAuthStatus } from '@/hooks/useAuth';

/** Says why the server no longer accepts this phone's token. Null while the token is usable. */
export function AccountBanner(): ReactElement | null {
  const navigation = useNavigation();
  const status = useAuthStatus();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (status === 'tokenRejected') {
    return (
      <Notice
        tone="warning"
        title="Your sign-in has expired"
        text="You can keep playing. Photos wait on this phone until you sign in."
        action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignInAgain') }}
      />
    );
  }
  if (status !== 'accountDeleted') return null;
  return (
    <>
      <Notice
        tone="danger"
        title="This account was deleted"
        text="Its pets, diaries and photos are still on this phone."
        action={{ label: 'Remove from this phone', onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && <RemoveLocalDataDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
