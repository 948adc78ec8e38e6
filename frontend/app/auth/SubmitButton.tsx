import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  onPress: () => void;
}

/** A form's main button, below the error that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
  control,
  label,
  onPress,
}: Props<Values>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root?.message && <Notice tone="danger" text={errors.root.message} />}
      <Button label={label} isBusy={isSubmitting} onPress={onPress} />
    </>
  );
}
