import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';

import { useTheme } from '@/contexts/ThemeContext';

/** A card of rows with a separator between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={(row as ReactElement).key}
          style={index > 0 && [styles.separated, { borderColor: colors.border }]}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  separated: { borderTopWidth: 1 },
});
