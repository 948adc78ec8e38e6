import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorScreen } from './ErrorScreen';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

import interRegular from '@/assets/fonts/Inter_400Regular.ttf';
import interSemibold from '@/assets/fonts/Inter_600SemiBold.ttf';
import spaceGroteskBold from '@/assets/fonts/SpaceGrotesk_700Bold.ttf';
import { ICON_FONT } from '@/components/ui/Icon';
import { createAppServices } from '@/composition/appServices';
import { FONTS } from '@/constants/theme';
import { AdaptersContext, useAdapters } from '@/contexts/AdaptersContext';
import { AppServicesContext } from '@/contexts/ServicesContext';
import { useAsyncResource } from '@/hooks/useAsyncResource';
import { useSignedInUserId } from '@/hooks/useAuth';
import type { Adapters } from '@/services/adapters/types';
import { logError, runInBackground } from '@/services/logger';

const FONT_FILES = {
  [FONTS.regular]: interRegular,
  [FONTS.semibold]: interSemibold,
  [FONTS.display]: spaceGroteskBold,
  ...ICON_FONT,
};

// The splash screen stays until the first navigator or the error screen is ready.
runInBackground('Holding the splash screen', SplashScreen.preventAutoHideAsync());

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ErrorBoundary
              onError={handleFatalError}
              fallbackRender={({ resetErrorBoundary }) => (
                <ErrorScreen onRetry={() => resetErrorBoundary()} />
              )}
            >
              <AppServicesLoader />
            </ErrorBoundary>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function handleFatalError(error: unknown): void {
  logError('Rendering the app', error);
  SplashScreen.hide();
}

function AppServicesLoader(): ReactElement | null {
  const adapters = useAdapters();
  const services = useAsyncResource(useCallback(() => createAppServices(adapters), [adapters]));
  if (!services) return null;
  return (
    <AppServicesContext value={services}>
      <AuthSwitch />
    </AppServicesContext>
  );
}

function AuthSwitch(): ReactElement {
  const userId = useSignedInUserId();
  return userId ? <SignedInApp key={userId} userId={userId} /> : <SignedOutApp />;
}
