import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export interface ScreenProps {
  /** Without a title, the header only covers the status bar. */
  title?: string;
  /** An `IconButton` or `BackButton`. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  children: ReactNode;
}

/** The header and background of a screen whose content is a list. Others use `ScrollScreen`. */
export function Screen({ title, headerLeft, headerRight, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={{ backgroundColor: colors.header, paddingTop: top }}>
        {title && (
          <View style={styles.header}>
            <View style={styles.side}>{headerLeft}</View>
            <Text
              role="heading"
              variant="heading"
              color="onHeader"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={styles.side}>{headerRight}</View>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { height: 50, paddingHorizontal: SPACING.md, flexDirection: 'row', alignItems: 'center' },
  side: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
