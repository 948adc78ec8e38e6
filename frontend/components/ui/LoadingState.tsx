import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accentText}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xxl },
});
