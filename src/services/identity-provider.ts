import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';

import { createId } from './ids';
import type { IdentityProvider } from './services';

/** OpenID Connect's authorization code flow with PKCE, in the system browser. */
export const browserIdentityProvider: IdentityProvider = {
  async authenticate({ issuer, clientId }) {
    const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
    const redirectUri = makeRedirectUri({ scheme: 'app.roundwell.mobile', path: 'sign-in' });
    const nonce = createId();
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid'],
      // Phones are shared, so a colleague's browser session must never sign this user in.
      prompt: Prompt.Login,
      extraParams: { nonce, max_age: '0' },
    });

    const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
    if (result.type === 'cancel' || result.type === 'dismiss') return null;
    if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
      throw new Error(`Authorization returned no code, result type is "${result.type}"`);
    }

    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier },
      },
      discovery,
    );
    if (!idToken) throw new Error('Token response has no id_token');
    return { idToken, nonce };
  },
};
