import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from './Screen';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomInset } from '@/hooks/useBottomInset';

/** Keeps a focused input's error message visible above the keyboard. */
const KEYBOARD_CLEARANCE = 64;
const OVERSCROLL_HEIGHT = 1000;

interface Props extends ScreenProps {
  /** Content on the header colour, with rounded lower corners. It scrolls with the body. */
  hero?: ReactNode;
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
}

/** A screen with a padded, scrolling body that keeps the focused input above the keyboard. */
export function ScrollScreen({ hero, footer, children, ...screenProps }: Props): ReactElement {
  const { colors } = useTheme();
  const bottomPadding = { paddingBottom: useBottomInset() + SPACING.lg };
  const headerBackground = { backgroundColor: colors.header };
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {hero && (
          <View style={[styles.hero, headerBackground]}>
            <View style={[styles.overscroll, headerBackground]} />
            {hero}
          </View>
        )}
        <View style={[styles.body, !footer && bottomPadding]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.screen,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
  },
  // Fills the gap that iOS opens between the header and the hero when the user pulls down.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  body: {
    flexGrow: 1,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.lg,
    gap: SPACING.lg,
  },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm, gap: SPACING.sm },
});
