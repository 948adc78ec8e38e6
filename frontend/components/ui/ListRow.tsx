import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { SPACING } from '@/constants/theme';

interface Props {
  label: string;
  description?: string;
  icon?: IconName;
  /** A picture in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accentText'} />}
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {label}
          </Text>
          {description && (
            <Text variant="label" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {value && (
          <Text variant="label" color="textMuted" style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={value && `${label}, ${value}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 57,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
