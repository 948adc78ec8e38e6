import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

import { SPACING } from '@/constants/theme';

export interface TopicCardProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

/** An explanation under a heading, with optional actions. */
export function TopicCard({ icon, title, text, children }: TopicCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="label" color="textMuted">
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
