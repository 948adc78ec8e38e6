import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

import { SPACING } from '@/constants/theme';

interface Props {
  illustration: ReactNode;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A picture with a message, centred in the available space. Also serves error states. */
export function EmptyState({ illustration, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="label" color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.xs },
  message: { maxWidth: 320 },
  actions: { alignSelf: 'stretch', marginTop: SPACING.md, gap: SPACING.sm },
});
