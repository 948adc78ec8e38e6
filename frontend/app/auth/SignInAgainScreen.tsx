import { useEffect, useState, type ReactElement } from 'react';

import { AuthFormScreen } from './AuthFormScreen';
import { AuthNavigator } from './AuthNavigator';
import { CredentialsForm } from './CredentialsForm';
import { SignOutDialog } from './SignOutDialog';
import { SocialSignIn } from './SocialSignIn';
import type { AuthScreenProps } from './authRoutes';

import type { RootScreenProps } from '@/app/navigation/routes';
import { RobotArt } from '@/components/art/RobotArt';
import { Button } from '@/components/ui/Button';
import { useAuthStatus, useUser } from '@/hooks/useAuth';

/** Gets a new token for the open account, and closes when the token is no longer rejected. */
export function SignInAgainScreen({ navigation }: RootScreenProps<'SignInAgain'>): ReactElement {
  const isTokenRejected = useAuthStatus() === 'tokenRejected';
  useEffect(() => {
    if (!isTokenRejected) navigation.goBack();
  }, [isTokenRejected, navigation]);
  return <AuthNavigator signInScreen={SignInAgainForm} />;
}

function SignInAgainForm({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const user = useUser();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <AuthFormScreen
      title="Sign in again"
      illustration={<RobotArt face="asleep" size={96} />}
      heading="Welcome back"
      message={`Sign in as ${user.email ?? user.displayName} to upload photos again. Everything on this phone is safe.`}
    >
      {user.authProvider === 'email' ? (
        <CredentialsForm
          mode="signIn"
          fixedEmail={user.email ?? undefined}
          onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
        />
      ) : (
        <SocialSignIn />
      )}
      <Button label="Use another account" variant="text" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </AuthFormScreen>
  );
}
