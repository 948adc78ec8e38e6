import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  children: ReactNode;
}

/** The label and the message around an input. The input repeats `label` as its `aria-label`. */
export function Field({ label, error, hint, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="labelStrong" color="textMuted" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="label" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        hint && (
          <Text variant="label" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface InputBoxProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
}

export function InputBox({
  isFocused,
  isInvalid,
  style,
  ...viewProps
}: InputBoxProps): ReactElement {
  const { colors } = useTheme();
  const emphasisColor = isInvalid ? colors.danger : colors.accentText;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: colors.inputBorder },
        (isFocused || isInvalid) && [styles.emphasizedBox, { borderColor: emphasisColor }],
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.input,
    padding: 1,
    paddingLeft: 14,
  },
  // The padding absorbs the thicker border, so that the text does not move.
  emphasizedBox: { borderWidth: 2, padding: 0, paddingLeft: 13 },
});
