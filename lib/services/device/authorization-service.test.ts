import { AuthRequest } from 'expo-auth-session';

import { deviceAuthorizationService } from '@/lib/services/device/authorization-service';

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  makeRedirectUri: ({ native }) => native,
}));

function requestAuthorizationWithResult(result) {
  jest
    .mocked(AuthRequest)
    .mockImplementation(() => ({ codeVerifier: 'verifier', promptAsync: async () => result }));
  return deviceAuthorizationService.requestAuthorization('https://api.hayloft.test/auth/authorize');
}

it('returns a token request with the code and its PKCE verifier', async () => {
  const tokenRequest = await requestAuthorizationWithResult({
    type: 'success',
    params: { code: 'abc' },
  });

  expect(tokenRequest).toMatchObject({
    code: 'abc',
    code_verifier: 'verifier',
    redirect_uri: 'hayloft://auth',
  });
});

it.each(['cancel', 'dismiss'])('returns null for a %s result', async (type) => {
  expect(await requestAuthorizationWithResult({ type })).toBeNull();
});

it('rejects a code whose state does not match', async () => {
  const result = { type: 'error', params: { code: 'abc' }, error: { code: 'state_mismatch' } };

  await expect(requestAuthorizationWithResult(result)).rejects.toThrow('state_mismatch');
});
