import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';

import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { createUserServices } from '@/composition/userServices';
import { useAppServices, UserServicesContext } from '@/contexts/ServicesContext';
import { SettingsContext } from '@/contexts/SettingsContext';
import { useAsyncResource } from '@/hooks/useAsyncResource';

export function SignedInApp({ userId }: { userId: string }): ReactElement | null {
  const appServices = useAppServices();
  const services = useAsyncResource(
    useCallback(() => createUserServices(appServices, userId), [appServices, userId]),
  );
  if (!services) return null;

  return (
    <UserServicesContext value={services}>
      <SettingsContext value={services.settingsStore}>
        <QueryClientProvider client={services.queryClient}>
          <ThemeProvider>
            <ThemedNavigationContainer>
              <RootNavigator />
            </ThemedNavigationContainer>
          </ThemeProvider>
        </QueryClientProvider>
      </SettingsContext>
    </UserServicesContext>
  );
}
