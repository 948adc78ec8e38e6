import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Text } from './Text';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  title: string;
  /** Called on a backdrop press and on Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. Its children have no navigation context. */
export function Dialog({ title, onDismiss, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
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
  dialog: { maxHeight: '90%', marginHorizontal: SPACING.screen, borderRadius: SPACING.xl },
  content: { padding: SPACING.screen, gap: SPACING.md },
});
