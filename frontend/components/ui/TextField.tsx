import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field, InputBox } from './Field';

import { FONTS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** A unit or a button at the end of the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox isFocused={isFocused} isInvalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
          {...inputProps}
        />
        {trailing}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  // No line height: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
