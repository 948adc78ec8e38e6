import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Text } from './Text';

import { SPACING } from '@/constants/theme';
import { useRegisterDialog } from '@/contexts/DialogContext';
import { useTheme } from '@/contexts/ThemeContext';

const MAX_HEIGHT_FRACTION = 0.85;

interface Props {
  title: string;
  /** Called on a backdrop press and on Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. Its children have no navigation context. */
export function Dialog({ title, onDismiss, children }: Props): ReactElement {
  const { colors } = useTheme();
  // Not a percentage: on iOS, Paper would apply it to the dialog's own height and clip the content.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const registerDialog = useRegisterDialog();
  useEffect(() => registerDialog(), [registerDialog]);
  // An input under the dialog keeps its focus, and the keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={[styles.dialog, { maxHeight, backgroundColor: colors.surface }]}
      >
        <ScrollView bounces={false}>
          <View role="dialog" aria-label={title} style={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: SPACING.screen, borderRadius: SPACING.xl },
  content: { padding: SPACING.screen, gap: SPACING.md },
});
