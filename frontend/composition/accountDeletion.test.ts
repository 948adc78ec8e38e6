import {
  createPhoneWithUserData,
  flushTasks,
  FULL_USER_DATA,
  NO_USER_DATA,
  readUserData,
  startServices,
  storeFilesAndSettings,
} from '@dev/testing/accountServices';
import {
  deleteAccountOnServer,
  dropResponse,
  failRoute,
  holdResponse,
  readAuthRecord,
  revokeTokenOnServer,
} from '@dev/testing/apiRoutes';
import { buildPet, OTHER_USER_ID } from '@dev/testing/testDatabase';

import { EMPTY_AUTH_RECORD } from '@/lib/auth';
import { createPetRepository } from '@/services/database/petRepository';
import { insertUser } from '@/services/database/userRepository';

const DELETE_ROUTE = 'DELETE /account';

let phone, services;

async function attemptDeletion() {
  const [result] = await Promise.allSettled([services.account.deleteAccount()]);
  await flushTasks();
  return result.reason?.code;
}

afterEach(() => jest.useRealTimers());

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createPhoneWithUserData();
  services = await startServices(phone);
});

describe('a confirmed deletion', () => {
  it('removes the rows, files and settings', async () => {
    await attemptDeletion();

    expect(await readUserData(phone)).toEqual(NO_USER_DATA);
  });

  it('leaves nothing in secure storage after the next launch', async () => {
    await attemptDeletion();

    await startServices(phone);

    expect(await readAuthRecord(phone)).toEqual(EMPTY_AUTH_RECORD);
  });

  it('keeps the data of another account', async () => {
    await insertUser(phone.database, OTHER_USER_ID);
    await createPetRepository(phone.database, OTHER_USER_ID).savePet(buildPet());
    await storeFilesAndSettings(phone, OTHER_USER_ID);

    await attemptDeletion();

    expect(await readUserData(phone, OTHER_USER_ID)).toEqual(FULL_USER_DATA);
  });

  it('refuses a later row for the user', async () => {
    await attemptDeletion();

    const write = createPetRepository(phone.database, phone.userId).savePet(buildPet());

    await expect(write).rejects.toThrow('FOREIGN KEY');
  });

  it('removes at the next launch what the first erasure left', async () => {
    await attemptDeletion();
    await storeFilesAndSettings(phone, phone.userId);

    await startServices(phone);

    expect(await readUserData(phone)).toEqual(NO_USER_DATA);
  });
});

describe('a failed deletion', () => {
  it.each([
    ['offline', () => phone.device.setState({ isOnline: false })],
    ['unreachable', () => phone.api.setFault({ status: 503 })],
    ['invalid_token', () => revokeTokenOnServer(phone)],
  ])('with %s removes nothing', async (expectedCode, arrangeFailure) => {
    await arrangeFailure();

    expect(await attemptDeletion()).toBe(expectedCode);
    expect(await readUserData(phone)).toEqual(FULL_USER_DATA);
  });

  it('does not stop the play when the phone is offline', async () => {
    phone.device.setState({ isOnline: false });

    await attemptDeletion();

    expect(services.stopPlay).not.toHaveBeenCalled();
  });

  it('is withdrawn when a refresh shows that the account exists', async () => {
    failRoute(phone, DELETE_ROUTE, 503, 'service_unavailable');
    await attemptDeletion();

    await services.auth.refreshToken();

    expect((await readAuthRecord(phone)).state.isDeletionRequested).toBeUndefined();
  });
});

describe('a deletion whose response is lost', () => {
  beforeEach(() => dropResponse(phone, DELETE_ROUTE));

  it('is completed by the next launch', async () => {
    await attemptDeletion();

    const { getStatus } = await startServices(phone);

    expect(getStatus()).toBe('signedOut');
    expect(await readUserData(phone)).toEqual(NO_USER_DATA);
  });

  it('is completed after a sign-out', async () => {
    await attemptDeletion();

    await services.account.signOut();
    await flushTasks();

    expect(await readUserData(phone)).toEqual(NO_USER_DATA);
  });

  it('is not withdrawn by a refresh that started before it', async () => {
    const releaseResponse = holdResponse(phone, 'POST /auth/refresh');
    const refresh = services.auth.refreshToken();
    await flushTasks();
    await attemptDeletion();

    releaseResponse();
    await refresh;

    expect((await readAuthRecord(phone)).state.isDeletionRequested).toBe(true);
  });
});

it('completes a deletion after a kill during its request', async () => {
  holdResponse(phone, DELETE_ROUTE);
  services.account.deleteAccount();
  await flushTasks();

  await startServices(phone);

  expect(await readUserData(phone)).toEqual(NO_USER_DATA);
});

describe('a deletion from another phone', () => {
  beforeEach(() => deleteAccountOnServer(phone));

  it('erases nothing by itself', async () => {
    const { getStatus } = await startServices(phone);

    expect(getStatus()).toBe('accountDeleted');
    expect(await readUserData(phone)).toEqual(FULL_USER_DATA);
  });

  it('is completed by a deletion on this phone', async () => {
    expect(await attemptDeletion()).toBeUndefined();
    expect(await readUserData(phone)).toEqual(NO_USER_DATA);
  });

  it('is followed by an erasure on request, also offline', async () => {
    await services.auth.refreshToken();
    phone.device.setState({ isOnline: false });

    await services.account.removeLocalData();
    await flushTasks();

    expect(await readUserData(phone)).toEqual(NO_USER_DATA);
  });
});

it('reports a deletion to a phone whose token is already rejected', async () => {
  await revokeTokenOnServer(phone);
  await services.auth.refreshToken();
  failRoute(phone, 'POST /auth/refresh', 401, 'account_deleted');

  expect((await startServices(phone)).getStatus()).toBe('accountDeleted');
});

describe('a server that briefly reported the account as deleted', () => {
  beforeEach(async () => {
    const standInFetch = phone.api.fetch;
    failRoute(phone, 'POST /auth/refresh', 401, 'account_deleted');
    await services.auth.refreshToken();
    phone.api.fetch = standInFetch;
  });

  it('signs the phone in again on the next refresh', async () => {
    await services.auth.refreshToken();

    expect(services.getStatus()).toBe('signedIn');
  });

  it('asks for a sign-in when the account is back without its token', async () => {
    failRoute(phone, 'POST /auth/refresh', 401, 'invalid_token');

    await services.auth.refreshToken();

    expect(services.getStatus()).toBe('tokenRejected');
  });
});
