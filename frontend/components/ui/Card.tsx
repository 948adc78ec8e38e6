import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: Props): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
