import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Returns a react-hook-form resolver that reports each field's first error. `@hookform/resolvers`
 * does the same, but makes Metro bundle a second copy of react-hook-form (125 KB of bytecode).
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors = {};
    for (const { path, code, message } of result.error.issues) {
      errors[String(path[0])] ??= { type: code, message };
    }
    return { values: {}, errors: errors as FieldErrors<Input> };
  };
}
