import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';

import { interactionPolicy, type KoaContextWithOIDC, Provider } from 'oidc-provider';

import { OIDC_CLIENT_ID, type Stack } from '../stack/configuration';
import { renderErrorPage } from './pages';

const TEN_MINUTES_IN_SECONDS = 600;

function generateSigningKey() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return { ...privateKey.export({ format: 'jwk' }), kid: randomUUID(), alg: 'RS256', use: 'sig' };
}

/** Roundwell is the organisation's own app, so its users see no consent page. */
async function grantOpenIdScope({ oidc }: KoaContextWithOIDC) {
  const grant = new oidc.provider.Grant({
    clientId: OIDC_CLIENT_ID,
    accountId: oidc.session?.accountId,
  });
  grant.addOIDCScope('openid');
  await grant.save();
  return grant;
}

export function createProvider(stack: Stack): Provider {
  const appOrigins = [stack.appUrl, `http://127.0.0.1:${stack.ports.app}`];
  const policy = interactionPolicy.base();
  policy.remove('consent');

  return new Provider(stack.issuer, {
    clients: [
      {
        client_id: OIDC_CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [
          'app.roundwell.mobile://sign-in',
          ...appOrigins.map((origin) => `${origin}/sign-in`),
        ],
        require_auth_time: true,
      },
    ],
    clientBasedCORS: (_context, origin) => appOrigins.includes(origin),
    cookies: { keys: [randomBytes(32).toString('hex')] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    interactions: { policy },
    jwks: { keys: [generateSigningKey()] },
    loadExistingGrant: grantOpenIdScope,
    pkce: { required: () => true },
    renderError: (context, { error, error_description: description }) => {
      context.type = 'html';
      context.body = renderErrorPage(description ?? error);
    },
    ttl: {
      AccessToken: TEN_MINUTES_IN_SECONDS,
      Grant: TEN_MINUTES_IN_SECONDS,
      IdToken: TEN_MINUTES_IN_SECONDS,
      Interaction: TEN_MINUTES_IN_SECONDS,
      Session: TEN_MINUTES_IN_SECONDS,
    },
  });
}
