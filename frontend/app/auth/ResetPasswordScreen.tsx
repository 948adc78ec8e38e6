import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AuthFormScreen } from './AuthFormScreen';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from './SubmitButton';
import type { AuthScreenProps } from './authRoutes';
import { createSubmitHandler } from './submitHandler';

import { PlayScene } from '@/components/art/PlayScene';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { FONTS, TYPOGRAPHY } from '@/constants/theme';
import { useAppServices } from '@/contexts/ServicesContext';
import { RESET_CODE_LENGTH, resetConfirmationSchema } from '@/lib/authForms';
import { createFormResolver } from '@/lib/formResolver';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { email, isCodeJustSent } = route.params;
  const { auth } = useAppServices();
  const form = useForm({
    resolver: createFormResolver(resetConfirmationSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = createSubmitHandler(
    form,
    (values) => auth.confirmPasswordReset({ email, ...values }),
    { invalid_reset_code: 'code', reset_attempts_exceeded: 'code' },
  );

  return (
    <AuthFormScreen
      title="Reset password"
      illustration={<PlayScene species="dog" mood="excited" size={96} />}
      heading="Check your email"
      message={`If ${email} has an account with a password, we’ve sent it a code that works for 15\u00A0minutes.`}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={`${RESET_CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        style={styles.code}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNewPassword
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Save and sign in" onPress={submitForm} />
      <ResendCodeButton email={email} isCodeJustSent={isCodeJustSent} />
      <Text variant="caption" color="textMuted" isCentered>
        No email? Look in your spam folder. If you signed up with a “Continue with” button, go back
        and use it.
      </Text>
    </AuthFormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semibold, fontSize: TYPOGRAPHY.heading.fontSize, letterSpacing: 4 },
});
