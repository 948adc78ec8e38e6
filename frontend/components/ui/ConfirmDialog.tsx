import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';

import { SPACING } from '@/constants/theme';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  function cancelUnlessBusy(): void {
    if (!isBusy) onCancel();
  }

  return (
    <Dialog title={title} onDismiss={cancelUnlessBusy}>
      <Text color="textMuted">{message}</Text>
      {children}
      {error && <Notice tone="danger" text={error} />}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={cancelUnlessBusy} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.sm, marginBottom: -SPACING.sm, gap: SPACING.xs },
});
