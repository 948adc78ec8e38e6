import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from './authErrors';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useAppServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useSocialProviders } from '@/hooks/useAuth';
import type { SocialProvider } from '@/lib/auth';

const PROVIDER_ICONS: Partial<Record<string, IconName>> = {
  apple: 'logo-apple',
  facebook: 'logo-facebook',
  google: 'logo-google',
};

/** One button for each provider that the server has configured. */
export function SocialSignIn(): ReactElement | null {
  const { colors } = useTheme();
  const { auth } = useAppServices();
  const { providers, isFetching, refetchProviders } = useSocialProviders();
  const signIn = useMutation({
    mutationFn: (provider: SocialProvider) => auth.signInWithProvider(provider.id),
  });

  if (!providers && isFetching) {
    return (
      <ActivityIndicator aria-label="Loading other ways to sign in" color={colors.accentText} />
    );
  }
  if (!providers) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        text="Couldn’t load the other ways to sign in."
        action={{ label: 'Try again', onPress: refetchProviders }}
      />
    );
  }
  if (providers.length === 0) return null;

  return (
    <View style={styles.buttons}>
      {signIn.isError && <FailureNotice error={signIn.error} provider={signIn.variables} />}
      {providers.map((provider) => {
        const isBusy = signIn.isPending && signIn.variables.id === provider.id;
        return (
          <Button
            key={provider.id}
            label={`Continue with ${provider.displayName}`}
            variant="secondary"
            icon={PROVIDER_ICONS[provider.id] ?? 'globe-outline'}
            isBusy={isBusy}
            isDisabled={signIn.isPending && !isBusy}
            onPress={() => signIn.mutate(provider)}
          />
        );
      })}
    </View>
  );
}

function FailureNotice({
  error,
  provider,
}: {
  error: Error;
  provider: SocialProvider;
}): ReactElement {
  const { displayName } = provider;
  const failureMessage = `${displayName} couldn’t sign you in. Try again.`;
  const message = getErrorMessage(error, {
    cancelled: `Sign-in with ${displayName} was cancelled.`,
    provider_error: failureMessage,
    invalid_request: failureMessage,
    invalid_social_code: failureMessage,
  });
  return (
    <Notice tone={getErrorCode(error) === 'cancelled' ? 'neutral' : 'danger'} text={message} />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
});
