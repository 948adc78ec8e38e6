import type { components } from '@/services/api/schema.generated';

type Schemas = components['schemas'];
type TokenResult = { user: Schemas['User'] } | { errorCode: 'invalid_token' | 'account_deleted' };

interface StandInAccounts {
  signIn(email: string, displayName?: string | null): Schemas['AuthResponse'];
  verifyToken(authToken: string): TokenResult;
  revokeToken(authToken: string): void;
  deleteAccount(userId: string): void;
}

const FNV_OFFSET_BASIS = 0x6c62272e07bb014262b821756295c58dn;
const FNV_PRIME = 0x1000000000000000000013bn;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Returns the email's FNV-1a hash as a UUID, so that a user's id survives a restart. */
function deriveUserId(email: string): string {
  const hash = new TextEncoder()
    .encode(email)
    .reduce(
      (value, byte) => BigInt.asUintN(128, (value ^ BigInt(byte)) * FNV_PRIME),
      FNV_OFFSET_BASIS,
    );
  const digits = hash.toString(16).padStart(32, '0');
  return digits.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

/** A token is `<random id>:<email>`, so it also stays valid after a restart. */
export function createStandInAccounts(): StandInAccounts {
  const usersByEmail = new Map<string, Schemas['User']>();
  const revokedTokens = new Set<string>();
  const deletedUserIds = new Set<string>();

  function getOrCreateUser(email: string, displayName?: string | null): Schemas['User'] {
    const user = usersByEmail.get(email) ?? {
      id: deriveUserId(email),
      email,
      displayName: displayName ?? email.replace(/@.*/, ''),
      authProvider: 'email',
      createdAt: new Date().toISOString(),
    };
    usersByEmail.set(email, user);
    return user;
  }

  return {
    signIn(typedEmail, displayName) {
      const email = normalizeEmail(typedEmail);
      const user = getOrCreateUser(email, displayName);
      deletedUserIds.delete(user.id);
      return { token: `${crypto.randomUUID()}:${encodeURIComponent(email)}`, user };
    },
    verifyToken(authToken) {
      const [, encodedEmail] = authToken.split(':');
      if (!encodedEmail || revokedTokens.has(authToken)) return { errorCode: 'invalid_token' };
      const user = getOrCreateUser(decodeURIComponent(encodedEmail));
      return deletedUserIds.has(user.id) ? { errorCode: 'account_deleted' } : { user };
    },
    revokeToken(authToken) {
      revokedTokens.add(authToken);
    },
    deleteAccount(userId) {
      deletedUserIds.add(userId);
    },
  };
}
