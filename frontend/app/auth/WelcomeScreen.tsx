import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAppServices } from '@/contexts/ServicesContext';

export function WelcomeScreen(): ReactElement {
  const { auth } = useAppServices();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '', password: '' } });
  const signUp = useMutation({ mutationFn: auth.signUp });
  return (
    <ScrollScreen title="Pouncer">
      <FormTextField control={control} name="email" label="Email" />
      <FormTextField control={control} name="password" label="Password" secureTextEntry />
      <Button label="Create account" onPress={handleSubmit((values) => signUp.mutate(values))} />
    </ScrollScreen>
  );
}
