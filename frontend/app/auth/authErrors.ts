import { INVALID_EMAIL_MESSAGE } from '@/lib/authForms';
import { formatCount } from '@/lib/quantities';
import { ApiError, type ApiErrorCode } from '@/services/api/client';
import { AuthError, type AuthErrorCode } from '@/services/auth/authError';

export type ErrorMessages = Partial<Record<ApiErrorCode | AuthErrorCode, string>>;

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES: ErrorMessages = {
  unreachable: 'Sign-in service unreachable. Check your connection and try again.',
  invalid_credentials: 'Wrong email or password',
  // The forms check every other rule of the server.
  invalid_request: INVALID_EMAIL_MESSAGE,
  email_taken_password: 'This email already has an account. Sign in with its password.',
  email_taken_social:
    'This email already has an account. Use the “Continue with” button that you signed up with.',
  invalid_reset_code: 'That code is wrong or has expired',
  reset_attempts_exceeded: 'Too many wrong codes. Send a new one.',
  different_account: 'That’s a different account. To switch to it, sign out first.',
};

export function getErrorCode(error: unknown): ApiErrorCode | AuthErrorCode | null {
  return error instanceof ApiError || error instanceof AuthError ? error.code : null;
}

/** Returns the text that the user sees for `error`. `overrides` replaces the text of some codes. */
export function getErrorMessage(error: unknown, overrides: ErrorMessages = {}): string {
  if (error instanceof ApiError && error.code === 'rate_limited') {
    return `Too many attempts. Try again ${formatRetryTime(error.retryAfterSec)}.`;
  }
  const code = getErrorCode(error);
  return (code && (overrides[code] ?? MESSAGES[code])) ?? FALLBACK_MESSAGE;
}

function formatRetryTime(retryAfterSec?: number): string {
  return retryAfterSec ? `in ${formatCount(Math.ceil(retryAfterSec / 60), 'minute')}` : 'later';
}
