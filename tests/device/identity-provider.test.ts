import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from 'expo-auth-session';

import { browserIdentityProvider } from '@/services/identity-provider';

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  Prompt: { Login: 'login' },
  exchangeCodeAsync: jest.fn(),
  fetchDiscoveryAsync: jest.fn(),
  makeRedirectUri: () => 'app.roundwell.mobile://sign-in',
}));

function authenticate(browserResult: object) {
  const request = { codeVerifier: 'verifier', promptAsync: async () => browserResult };
  jest.mocked(AuthRequest).mockReturnValue(request as never);
  jest.mocked(fetchDiscoveryAsync).mockResolvedValue({});
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' } as never);
  return browserIdentityProvider.authenticate({ issuer: 'https://id.test', clientId: 'app' });
}

test('forces a fresh login and returns the nonce that it sent', async () => {
  const identity = await authenticate({ type: 'success', params: { code: 'code' } });

  expect(jest.mocked(AuthRequest).mock.lastCall![0]).toMatchObject({
    prompt: 'login',
    extraParams: { max_age: '0', nonce: identity!.nonce },
  });
});

test('resolves to null when the user closes the browser', async () => {
  expect(await authenticate({ type: 'dismiss' })).toBeNull();
});

test('rejects when the provider refuses', async () => {
  await expect(authenticate({ type: 'error', params: {} })).rejects.toThrow('"error"');
});
