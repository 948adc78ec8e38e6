import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { DialogHost } from './DialogHost';
import { SnackbarProvider } from './SnackbarProvider';

import { createColors } from '@/constants/colors';
import { FONTS } from '@/constants/theme';
import { ThemeContext, type Theme } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/useSetting';
import { runInBackground } from '@/services/logger';

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONTS.semibold } });

/** Provides the theme, and hosts the dialogs and snackbars of its descendants. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [preference] = useSetting('colorScheme');
  const [accent] = useSetting('accent');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  const theme = useMemo<Theme>(
    () => ({ scheme, colors: createColors(scheme, accent) }),
    [scheme, accent],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    runInBackground(
      'Setting the root background',
      SystemUI.setBackgroundColorAsync(theme.colors.background),
    );
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>
        <SnackbarProvider>
          <DialogHost>{children}</DialogHost>
        </SnackbarProvider>
      </PaperProvider>
    </ThemeContext>
  );
}

/** Paper's Babel plugin has no mapping for `MD3DarkTheme`: importing it would bundle all of Paper. */
function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: PAPER_FONTS,
    colors: { ...DefaultTheme.colors, primary: colors.accentText, backdrop: colors.backdrop },
  };
}
