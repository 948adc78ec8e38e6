import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

import { SPACING } from '@/constants/theme';

interface Props {
  title: string;
  children?: ReactNode;
}

/** A titled group. Without children it is a heading in a list. */
export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="labelStrong" color="textMuted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
