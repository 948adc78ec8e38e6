import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorCode, getErrorMessage, type ErrorMessages } from './authErrors';

import { logError } from '@/services/logger';

/** The field that shows each error code. Any other error belongs to the whole form. */
type ErrorFields<Values> = Partial<Record<keyof ErrorMessages, Path<Values>>>;

/** Returns a handler that validates `form`, calls `sendValues`, and shows its failure inline. */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void>,
  errorFields: ErrorFields<Values>,
): () => void {
  const { isSubmitting } = form.formState;
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await sendValues(values);
    } catch (error) {
      const code = getErrorCode(error);
      if (!code) logError('Submitting the form', error);
      if (code === 'cancelled') return;
      form.setError((code && errorFields[code]) ?? 'root', { message: getErrorMessage(error) });
    }
  });
  // The return key can submit while the button is busy.
  return () => {
    if (!isSubmitting) void submitForm();
  };
}
