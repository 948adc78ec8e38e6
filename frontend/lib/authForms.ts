import { z } from 'zod/v3';

import { countCharacters, toAsciiDigits } from './text';
import { createTextSchema } from './textSchemas';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;

/** Accepts any script. The server makes the exact check. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+[.。][^\s@]+$/;
/** Zero-width spaces and direction marks, which come with an address copied from a contact. */
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';

const emailSchema = z
  .string()
  .transform((email) => email.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim().toLowerCase())
  .pipe(z.string().min(1, 'Enter your email').regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE));

function createPasswordSchema(minLength: number, tooShortMessage: string): z.ZodType<string> {
  return z
    .string()
    .transform((password) => password.normalize('NFC'))
    .pipe(createTextSchema(PASSWORD_MAX_LENGTH))
    .refine((password) => countCharacters(password) >= minLength, tooShortMessage);
}

const newPasswordSchema = createPasswordSchema(
  PASSWORD_MIN_LENGTH,
  `Use at least ${PASSWORD_MIN_LENGTH} characters`,
);

export const signInSchema = z.object({
  email: emailSchema,
  password: createPasswordSchema(1, 'Enter your password'),
});

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  code: z
    .string()
    .transform((code) => toAsciiDigits(code).replace(/\D/g, ''))
    .pipe(
      z.string().length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH} digits from the email`),
    ),
  password: newPasswordSchema,
});

export type Credentials = z.infer<typeof signInSchema>;
