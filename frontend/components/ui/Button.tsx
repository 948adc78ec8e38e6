import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useHaptic } from '@/hooks/useHaptic';

type Variant = 'primary' | 'secondary' | 'danger' | 'text';

interface Appearance {
  background?: ColorName;
  border?: ColorName;
  label: ColorName;
  icon: ColorName;
}

const APPEARANCES: Record<Variant | 'disabled', Appearance> = {
  primary: { background: 'accent', label: 'onAccent', icon: 'onAccent' },
  secondary: { background: 'surface', border: 'border', label: 'text', icon: 'accentText' },
  danger: { background: 'dangerSurface', label: 'danger', icon: 'danger' },
  text: { label: 'accentText', icon: 'accentText' },
  disabled: { background: 'surfaceMuted', label: 'textMuted', icon: 'textMuted' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const triggerHaptic = useHaptic();
  const appearance = APPEARANCES[isDisabled ? 'disabled' : variant];

  function handlePress(): void {
    if (variant !== 'text') triggerHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        appearance.background && { backgroundColor: colors[appearance.background] },
        appearance.border && { borderWidth: 1, borderColor: colors[appearance.border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[appearance.icon]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={appearance.icon} />}
      <Text variant="bodyStrong" color={appearance.label} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
