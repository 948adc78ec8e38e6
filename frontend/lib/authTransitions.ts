import { getUser, type AuthRecord, type PendingRevocation, type User } from './auth';

// A transition that a server response causes names its user or token, and returns `record`
// unchanged when that is no longer the current one.

export function applySignIn(record: AuthRecord, user: User, authToken: string): AuthRecord {
  return {
    state: { status: 'signedIn', user, authToken },
    // The sign-in proves that the account exists, so an earlier deletion request had no effect.
    pendingRevocations: record.pendingRevocations.map((revocation) =>
      revocation.userId === user.id ? { ...revocation, isDeletionRequested: false } : revocation,
    ),
    deletedUserIds: record.deletedUserIds.filter((userId) => userId !== user.id),
  };
}

export function applySignOut(record: AuthRecord): AuthRecord {
  const { state } = record;
  const signedOutRecord: AuthRecord = { ...record, state: { status: 'signedOut' } };
  if (state.status !== 'signedIn') return signedOutRecord;
  const { user, authToken, isDeletionRequested } = state;
  return addRevocation(signedOutRecord, { userId: user.id, authToken, isDeletionRequested });
}

export function addRevocation(record: AuthRecord, revocation: PendingRevocation): AuthRecord {
  return { ...record, pendingRevocations: [...record.pendingRevocations, revocation] };
}

export function removeRevocation(record: AuthRecord, authToken: string): AuthRecord {
  const pendingRevocations = record.pendingRevocations.filter(
    (revocation) => revocation.authToken !== authToken,
  );
  return { ...record, pendingRevocations };
}

export function applyTokenRejection(record: AuthRecord, authToken: string): AuthRecord {
  const { state } = record;
  if (state.status === 'signedOut' || state.authToken !== authToken) return record;
  return applyRefusal(record, 'tokenRejected');
}

export function applyDeletionRequest(record: AuthRecord, userId: string): AuthRecord {
  const { state } = record;
  if (state.status !== 'signedIn' || state.user.id !== userId) return record;
  return { ...record, state: { ...state, isDeletionRequested: true } };
}

/** Handles the server's `account_deleted`. Erases local data only if this phone asked for it. */
export function applyAccountDeletion(record: AuthRecord, userId: string): AuthRecord {
  if (hasDeletionRequest(record, userId)) return scheduleErasure(record, userId);
  return getUser(record.state)?.id === userId ? applyRefusal(record, 'accountDeleted') : record;
}

function applyRefusal(record: AuthRecord, status: 'tokenRejected' | 'accountDeleted'): AuthRecord {
  const { state } = record;
  if (state.status === 'signedOut' || state.status === status) return record;
  return { ...record, state: { status, user: state.user, authToken: state.authToken } };
}

/** Drops the user's tokens, and marks their local data for erasure. */
export function scheduleErasure(record: AuthRecord, userId: string): AuthRecord {
  return {
    state: getUser(record.state)?.id === userId ? { status: 'signedOut' } : record.state,
    pendingRevocations: record.pendingRevocations.filter(
      (revocation) => revocation.userId !== userId,
    ),
    deletedUserIds: [...new Set([...record.deletedUserIds, userId])],
  };
}

export function completeErasure(record: AuthRecord, userId: string): AuthRecord {
  return { ...record, deletedUserIds: record.deletedUserIds.filter((id) => id !== userId) };
}

function hasDeletionRequest({ state, pendingRevocations }: AuthRecord, userId: string): boolean {
  if (state.status === 'signedIn' && state.user.id === userId && state.isDeletionRequested) {
    return true;
  }
  return pendingRevocations.some(
    (revocation) => revocation.userId === userId && revocation.isDeletionRequested,
  );
}
