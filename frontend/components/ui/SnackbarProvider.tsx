import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from './Text';

import { RADIUS } from '@/constants/theme';
import { SnackbarContext, type ShowSnackbar } from '@/contexts/SnackbarContext';
import { useTheme } from '@/contexts/ThemeContext';

const DURATION_MS = 5000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 72;

interface Message {
  id: number;
  text: string;
  action: Parameters<ShowSnackbar>[1];
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [message, setMessage] = useState<Message | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((text, action) => {
    setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && (
        <Snackbar
          key={message.id}
          visible
          duration={DURATION_MS}
          onDismiss={() => setMessage(null)}
          action={message.action && { ...message.action, textColor: colors.accentSurface }}
          wrapperStyle={styles.wrapper}
          style={[styles.snackbar, { backgroundColor: colors.text }]}
        >
          <Text variant="label" color="background">
            {message.text}
          </Text>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: 20, borderRadius: RADIUS.input },
});
