import type { components } from '@/services/api/schema.generated';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import { createMiddleware } from 'hono/factory';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { PASSWORD_RESET_CODE, WRONG_LOGIN } from '../testLogins';

import { createStandInAccounts, normalizeEmail } from './standInAccounts';

type Schemas = components['schemas'];
type StandInEnv = { Variables: { authToken: string; user: Schemas['User'] } };

/** Applies to every request until the next `setFault`. The empty object restores normal service. */
interface Fault {
  delayMs?: number;
  /** Answers with this HTTP status in place of the route's response. */
  status?: ContentfulStatusCode;
}

export interface StandInApi {
  /** Has the signature of the global `fetch`, and opens no socket. */
  fetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response>;
  setFault(fault: Fault): void;
  /** Returns the ids of the stored photos of all accounts. */
  getPhotoIds(): string[];
}

function sendError(
  context: Context,
  status: ContentfulStatusCode,
  code: Schemas['ErrorCode'],
): Response {
  const body: Schemas['ErrorResponse'] = { code, detail: 'response of the stand-in API' };
  return context.json(body, status);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Returns an in-memory API that accepts any email and password except `WRONG_LOGIN`. */
export function createStandInApi(): StandInApi {
  const app = new Hono<StandInEnv>();
  const accounts = createStandInAccounts();
  const photos = new Map<string, { userId: string; file: Blob }>();
  let fault: Fault = {};

  const authenticate = createMiddleware<StandInEnv>(async (context, next) => {
    const authToken = context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
    const result = accounts.verifyToken(authToken);
    if ('errorCode' in result) return sendError(context, 401, result.errorCode);
    context.set('authToken', authToken);
    context.set('user', result.user);
    return next();
  });

  app.use(cors());
  app.put('/dev/fault', async (context) => {
    fault = await context.req.json<Fault>();
    return context.body(null, 204);
  });
  app.use(async (context, next) => {
    const { delayMs, status } = fault;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return status ? sendError(context, status, 'service_unavailable') : next();
  });
  app.notFound((context) => sendError(context, 404, 'not_found'));

  app.get('/auth/providers', (context) => context.json<Schemas['Provider'][]>([]));
  app.on('POST', ['/auth/signup', '/auth/login'], async (context) => {
    const { email, password, displayName } = await context.req.json<Schemas['SignupRequest']>();
    if (normalizeEmail(email) === WRONG_LOGIN.email && password === WRONG_LOGIN.password) {
      return sendError(context, 401, 'invalid_credentials');
    }
    const status = context.req.path === '/auth/signup' ? 201 : 200;
    return context.json(accounts.signIn(email, displayName), status);
  });
  app.post('/auth/password-reset', (context) => context.body(null, 202));
  app.post('/auth/password-reset/confirm', async (context) => {
    const { email, code } = await context.req.json<Schemas['PasswordResetConfirmation']>();
    if (code !== PASSWORD_RESET_CODE) return sendError(context, 400, 'invalid_reset_code');
    return context.json(accounts.signIn(email));
  });
  app.post('/auth/refresh', authenticate, (context) =>
    context.json<Schemas['AuthResponse']>({ token: context.var.authToken, user: context.var.user }),
  );
  app.post('/auth/logout', authenticate, (context) => {
    accounts.revokeToken(context.var.authToken);
    return context.body(null, 204);
  });

  app.get('/account', authenticate, (context) => context.json(context.var.user));
  app.delete('/account', authenticate, (context) => {
    accounts.deleteAccount(context.var.user.id);
    for (const [id, { userId }] of photos) {
      if (userId === context.var.user.id) photos.delete(id);
    }
    return context.body(null, 204);
  });

  app.get('/photos', authenticate, (context) =>
    context.json<Schemas['PhotoFeed']>({ items: [], revision: 0, hasMore: false }),
  );
  app.post('/photos', authenticate, async (context) => {
    const { file, id: clientId } = await context.req.parseBody();
    if (!(file instanceof Blob)) return sendError(context, 422, 'invalid_request');
    const id = typeof clientId === 'string' ? clientId : crypto.randomUUID();
    photos.set(id, { userId: context.var.user.id, file });
    const remoteUrl = new URL(`/photos/${id}`, context.req.url).href;
    return context.json<Schemas['PhotoUploadResponse']>({ id, remoteUrl });
  });
  app.get('/photos/:id', authenticate, (context) => {
    const photo = photos.get(context.req.param('id'));
    return photo?.userId === context.var.user.id ? new Response(photo.file) : context.notFound();
  });
  app.delete('/photos/:id', authenticate, (context) => {
    const id = context.req.param('id');
    if (photos.get(id)?.userId === context.var.user.id) photos.delete(id);
    return context.body(null, 204);
  });

  return {
    fetch(input, init) {
      const request = new Request(input, init);
      return Promise.race([rejectOnAbort(request.signal), app.fetch(request)]);
    },
    setFault(nextFault) {
      fault = nextFault;
    },
    getPhotoIds: () => [...photos.keys()],
  };
}
