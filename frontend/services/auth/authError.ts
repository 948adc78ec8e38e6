export type AuthErrorCode = 'offline' | 'cancelled' | 'provider_error' | 'different_account';

/** A failure that the app detects itself. The server's refusals are `ApiError`s. */
export class AuthError extends Error {
  constructor(readonly code: AuthErrorCode) {
    super(`Account operation failed with code ${code}`);
  }
}
