import { z } from 'zod/v3';

import { countCharacters, normalizeLine } from './text';

/** Limits a string to `maxLength` code points. The message is for the user. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer`);
}

/** Normalizes one typed line, then applies the limit. */
export function createLineSchema(maxLength: number): z.ZodType<string> {
  return z.string().transform(normalizeLine).pipe(createTextSchema(maxLength));
}
