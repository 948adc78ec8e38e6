import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AuthFormScreen } from './AuthFormScreen';
import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';
import type { AuthScreenProps } from './authRoutes';
import { createSubmitHandler } from './submitHandler';

import { PlayScene } from '@/components/art/PlayScene';
import { Button } from '@/components/ui/Button';
import { useAppServices } from '@/contexts/ServicesContext';
import { useSignedInUserId } from '@/hooks/useAuth';
import { resetRequestSchema } from '@/lib/authForms';
import { createFormResolver } from '@/lib/formResolver';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { auth } = useAppServices();
  const isAccountOpen = useSignedInUserId() !== null;
  const form = useForm({
    resolver: createFormResolver(resetRequestSchema),
    defaultValues: route.params,
  });

  async function requestCode({ email }: { email: string }): Promise<void> {
    await auth.requestPasswordReset(email);
    if (navigation.isFocused())
      navigation.navigate('ResetPassword', { email, isCodeJustSent: true });
  }

  const submitForm = createSubmitHandler(form, requestCode, { invalid_request: 'email' });
  const skipRequest = form.handleSubmit(({ email }) =>
    navigation.navigate('ResetPassword', { email, isCodeJustSent: false }),
  );

  return (
    <AuthFormScreen
      title="Reset password"
      illustration={<PlayScene species="cat" mood="calm" size={96} />}
      heading="Forgot your password?"
      message="We’ll email you a code, so that you can choose a new one."
    >
      <EmailField
        control={form.control}
        name="email"
        readOnly={isAccountOpen}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Send code" onPress={submitForm} />
      <Button label="I already have a code" variant="text" onPress={skipRequest} />
    </AuthFormScreen>
  );
}
