import {
  createPhoneWithUserData,
  flushTasks,
  FULL_USER_DATA,
  readUserData,
  startServices,
} from '@dev/testing/accountServices';
import {
  holdResponse,
  mockRoute,
  readAuthRecord,
  revokeTokenOnServer,
  spyOnRoute,
} from '@dev/testing/apiRoutes';
import { setAppState } from '@dev/testing/appState';

import { sendRequest } from '@/services/api/client';

const OWNER = { email: 'owner@example.com', password: 'correct-password' };
const OTHER = { email: 'other@example.com', password: 'correct-password' };

let phone;

const requestAccount = (client) => sendRequest((signal) => client.GET('/account', { signal }));
const getSockets = () => phone.adapters.openWebSocket.mock.results.map(({ value }) => value);

afterEach(() => jest.useRealTimers());

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createPhoneWithUserData();
});

describe('token refresh', () => {
  it('stores the renewed token', async () => {
    mockRoute(phone, 'POST /auth/refresh', async (_request, forward) =>
      Response.json({ ...(await (await forward()).json()), token: 'renewed' }),
    );

    await startServices(phone);

    expect((await readAuthRecord(phone)).state.authToken).toBe('renewed');
  });

  it('runs when the phone comes online', async () => {
    phone.device.setState({ isOnline: false });
    await startServices(phone);
    const refresh = spyOnRoute(phone, 'POST /auth/refresh');

    phone.device.setState({ isOnline: true });
    await flushTasks();

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('keeps the token when the server fails', async () => {
    phone.api.setFault({ status: 503 });

    expect((await startServices(phone)).getStatus()).toBe('signedIn');
  });

  it('keeps the data when the token is rejected', async () => {
    await revokeTokenOnServer(phone);

    expect((await startServices(phone)).getStatus()).toBe('tokenRejected');
    expect(await readUserData(phone)).toEqual(FULL_USER_DATA);
  });
});

describe('user client', () => {
  it('marks the token as rejected on a 401', async () => {
    const { auth, getStatus } = await startServices(phone);
    await revokeTokenOnServer(phone);

    const request = requestAccount(auth.createUserClient(phone.userId));

    await expect(request).rejects.toMatchObject({ code: 'invalid_token' });
    expect(getStatus()).toBe('tokenRejected');
  });

  it('never sends the token of another account', async () => {
    const { auth } = await startServices(phone);
    const client = auth.createUserClient(phone.userId);
    await auth.signOut();
    await auth.signIn(OTHER);

    await expect(requestAccount(client)).rejects.toMatchObject({ code: 'invalid_token' });
  });
});

describe('a late response', () => {
  it('of a refresh does not undo a sign-out', async () => {
    const releaseResponse = holdResponse(phone, 'POST /auth/refresh');
    const { auth, getStatus } = await startServices(phone);
    await auth.signOut();

    releaseResponse();
    await flushTasks();

    expect(getStatus()).toBe('signedOut');
  });

  it('of a sign-in does not undo a sign-out', async () => {
    await revokeTokenOnServer(phone);
    const { auth, getStatus } = await startServices(phone);
    const releaseResponse = holdResponse(phone, 'POST /auth/login');
    const signIn = auth.signIn(OWNER);
    await auth.signOut();

    releaseResponse();

    await expect(signIn).rejects.toMatchObject({ code: 'cancelled' });
    expect(getStatus()).toBe('signedOut');
  });

  it.each([OWNER, OTHER])('with a 401 does not affect the next sign-in of $email', async (user) => {
    await revokeTokenOnServer(phone);
    const releaseResponse = holdResponse(phone, 'POST /auth/refresh');
    const { auth, getStatus } = await startServices(phone);
    await auth.signOut();
    await auth.signIn(user);

    releaseResponse();
    await flushTasks();

    expect(getStatus()).toBe('signedIn');
  });
});

describe('sign-in with a rejected token', () => {
  beforeEach(() => revokeTokenOnServer(phone));

  it('refuses another account', async () => {
    const { auth } = await startServices(phone);

    await expect(auth.signIn(OTHER)).rejects.toMatchObject({ code: 'different_account' });
    expect(auth.store.getState().user.id).toBe(phone.userId);
  });

  it('revokes the token of a refused account', async () => {
    const { auth } = await startServices(phone);
    const logout = spyOnRoute(phone, 'POST /auth/logout');

    await Promise.allSettled([auth.signIn(OTHER)]);
    await flushTasks();

    expect(logout.mock.lastCall[0].headers.get('Authorization')).toContain('other');
  });
});

describe('sign-out', () => {
  it('keeps the data', async () => {
    const { account } = await startServices(phone);

    await account.signOut();
    await flushTasks();

    expect(await readUserData(phone)).toEqual(FULL_USER_DATA);
  });

  it('stops the play while the user is still signed in', async () => {
    const { account, stopPlay, getStatus } = await startServices(phone);
    stopPlay.mockImplementation(async () => getStatus());

    await account.signOut();

    expect(await stopPlay.mock.results[0].value).toBe('signedIn');
  });

  it('revokes the token when the phone is online again', async () => {
    phone.device.setState({ isOnline: false });
    await (await startServices(phone)).account.signOut();
    const logout = spyOnRoute(phone, 'POST /auth/logout');

    phone.device.setState({ isOnline: true });
    await flushTasks();

    expect(logout).toHaveBeenCalledTimes(1);
    expect((await readAuthRecord(phone)).pendingRevocations).toEqual([]);
  });

  it('rejects and stays signed in when secure storage fails', async () => {
    const { account, getStatus } = await startServices(phone);
    jest.spyOn(phone.adapters.secureStorage, 'setItem').mockRejectedValue(new Error('locked'));

    await expect(account.signOut()).rejects.toThrow('locked');
    expect(getStatus()).toBe('signedIn');
  });
});

describe('event stream', () => {
  it('closes in the background', async () => {
    await startServices(phone);

    setAppState('background');

    expect(getSockets()[0].close).toHaveBeenCalled();
  });

  it('opens again in the foreground', async () => {
    await startServices(phone);

    setAppState('background');
    setAppState('active');

    expect(getSockets()).toHaveLength(2);
  });

  it('does not open offline', async () => {
    phone.device.setState({ isOnline: false });

    await startServices(phone);

    expect(getSockets()).toHaveLength(0);
  });

  it('ends with a rejected token after the server closes it with code 1008', async () => {
    const { getStatus } = await startServices(phone);
    await revokeTokenOnServer(phone);

    getSockets()[0].onclose({ code: 1008 });
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getStatus()).toBe('tokenRejected');
    expect(getSockets()).toHaveLength(1);
  });
});
