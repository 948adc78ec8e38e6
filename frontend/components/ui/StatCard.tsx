import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

import { SPACING } from '@/constants/theme';

/** A row of `Stat` figures. */
export function StatCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

export function Stat({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <Text variant="title" isTabular>
        {value}
      </Text>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stat: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
