/** The only pair that the stand-in API rejects. */
export const WRONG_LOGIN = { email: 'wrong@example.com', password: 'wrong-password' };

/** The only password reset code that the stand-in API accepts. */
export const PASSWORD_RESET_CODE = '12345678';

/** The API's credentials at the local OAuth provider. */
export const OAUTH_CLIENT = { id: 'pouncer-dev', secret: 'pouncer-dev-secret' };
