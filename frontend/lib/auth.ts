export interface User {
  id: string;
  /** Null when a social provider gave no verified email. */
  email: string | null;
  displayName: string;
  authProvider: 'email' | 'social';
}

export type AuthState =
  | { status: 'signedOut' }
  | { status: 'signedIn'; user: User; authToken: string }
  /** The server rejected the token. The user keeps local use, and requests wait. */
  | { status: 'tokenRejected'; user: User };
