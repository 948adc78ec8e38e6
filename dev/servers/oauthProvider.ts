import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';

import {
  interactionPolicy,
  Provider,
  type Configuration,
  type InteractionResults,
} from 'oidc-provider';

import { OAUTH_CLIENT } from '../testLogins';

const TTL_SEC = 600;

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Development sign-in</title>
<style>
  main { max-width: 20rem; margin: 3rem auto; font-family: system-ui, sans-serif; }
  form { display: grid; gap: 0.75rem; }
  input, button { padding: 0.75rem; font: inherit; }
</style>
<main>
  <h1>Development sign-in</h1>
  <p>Any email signs in.</p>
  <form method="post">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" required autofocus>
    <button>Sign in</button>
    <button name="cancel" formnovalidate>Cancel</button>
  </form>
</main>
</html>`;

/** Shows the login page on every sign-in, so that one browser can try several accounts. */
function createInteractionPolicy(): interactionPolicy.Prompt[] {
  const policy = interactionPolicy.base();
  policy
    .get('login')
    ?.checks.add(
      new interactionPolicy.Check(
        'every_sign_in',
        'every sign-in requires a login',
        (context) => !context.oidc.result?.login,
      ),
    );
  return policy;
}

function createConfiguration(redirectUris: string[]): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: OAUTH_CLIENT.id,
        client_secret: OAUTH_CLIENT.secret,
        redirect_uris: redirectUris,
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    findAccount: (_, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true, name: email.split('@')[0] }),
    }),
    features: { devInteractions: { enabled: false } },
    interactions: { policy: createInteractionPolicy() },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: {
      AccessToken: TTL_SEC,
      Grant: TTL_SEC,
      IdToken: TTL_SEC,
      Interaction: TTL_SEC,
      Session: TTL_SEC,
    },
  };
}

async function submitLogin(provider: Provider, form: URLSearchParams): Promise<InteractionResults> {
  const accountId = form.get('email')?.trim().toLowerCase();
  if (form.has('cancel') || !accountId) return { error: 'access_denied' };

  const grant = new provider.Grant({ accountId, clientId: OAUTH_CLIENT.id });
  grant.addOIDCScope('openid email profile');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

/** Starts an OpenID Connect provider at which any email signs in, with no password. */
export function startOAuthProvider(issuer: URL, redirectUris: string[]): void {
  const provider = new Provider(issuer.origin, createConfiguration(redirectUris));

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) {
      await next();
    } else if (context.method === 'POST') {
      const result = await submitLogin(provider, new URLSearchParams(await text(context.req)));
      context.status = 303;
      context.redirect(await provider.interactionResult(context.req, context.res, result));
    } else {
      context.body = LOGIN_PAGE;
    }
  });

  provider.listen(Number(issuer.port), issuer.hostname);
}
