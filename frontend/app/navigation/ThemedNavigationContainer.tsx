import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.header },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={theme} onReady={SplashScreen.hide}>
      {children}
    </NavigationContainer>
  );
}
