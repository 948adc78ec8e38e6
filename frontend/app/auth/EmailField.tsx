import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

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
      {...props}
    />
  );
}
