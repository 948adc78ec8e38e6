import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values, Values>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      // Password managers pair a password with the `username` field.
      autoComplete="username"
      trailing={
        props.readOnly && (
          <Icon name="lock-closed" size={16} color="textMuted" style={styles.lock} />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  lock: { marginRight: SPACING.md },
});
