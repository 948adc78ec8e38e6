import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { PASSWORD_MIN_LENGTH } from '@/lib/authForms';

interface Props<Values extends FieldValues> extends FormTextFieldProps<Values, Values> {
  isNewPassword: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNewPassword,
  ...fieldProps
}: Props<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      hint={isNewPassword ? `At least ${PASSWORD_MIN_LENGTH} characters` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
