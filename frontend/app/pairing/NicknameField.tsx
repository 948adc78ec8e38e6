import type { ReactElement } from 'react';

import type { NicknameForm } from './useNicknameForm';

import { FormTextField } from '@/components/ui/FormTextField';

export function NicknameField({ form }: { form: NicknameForm }): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="nickname"
      label="Robot name"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
    />
  );
}
