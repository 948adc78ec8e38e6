import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';
import { createSubmitHandler } from './submitHandler';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useAppServices } from '@/contexts/ServicesContext';
import { signInSchema, signUpSchema, type Credentials } from '@/lib/authForms';
import { createFormResolver } from '@/lib/formResolver';

export type CredentialsMode = 'signIn' | 'signUp';

export const MODE_LABELS: Record<CredentialsMode, string> = {
  signIn: 'Sign in',
  signUp: 'Create account',
};

interface Props {
  mode: CredentialsMode;
  /** Fills the email field and makes it read-only. */
  fixedEmail?: string;
  onForgotPassword: (email: string) => void;
}

export function CredentialsForm({ mode, fixedEmail, onForgotPassword }: Props): ReactElement {
  const { auth } = useAppServices();
  const isSignUp = mode === 'signUp';
  const form = useForm<Credentials>({
    resolver: createFormResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: fixedEmail ?? '', password: '' },
  });
  const submitForm = createSubmitHandler(form, isSignUp ? auth.signUp : auth.signIn, {
    invalid_credentials: 'password',
    invalid_request: 'email',
    email_taken_password: 'email',
    email_taken_social: 'email',
  });

  const { clearErrors } = form;
  useEffect(() => clearErrors(), [mode, clearErrors]);

  return (
    <View style={styles.form}>
      <EmailField
        control={form.control}
        name="email"
        readOnly={fixedEmail !== undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNewPassword={isSignUp}
        onSubmitEditing={submitForm}
      />
      {!isSignUp && (
        <Button
          label="Forgot password?"
          variant="text"
          style={styles.forgotButton}
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
      )}
      <SubmitButton control={form.control} label={MODE_LABELS[mode]} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  forgotButton: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
