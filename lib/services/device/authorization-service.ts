import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { AuthorizationService } from '@/lib/services/authorization-service';

const CLIENT_ID = 'hayloft-app';

export const deviceAuthorizationService: AuthorizationService = {
  async requestAuthorization(authorizationEndpoint) {
    const redirectUri = makeRedirectUri({ native: 'hayloft://auth', path: 'auth' });
    const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, usePKCE: true });
    const result = await request.promptAsync(
      { authorizationEndpoint },
      { preferEphemeralSession: true },
    );
    if (result.type !== 'success' && result.type !== 'error') return null;

    const { code } = result.params;
    if (result.type === 'error' || !code || !request.codeVerifier) {
      throw new Error(`Authorization failed with error code ${result.error?.code}`);
    }
    return {
      grant_type: 'authorization_code',
      client_id: CLIENT_ID,
      redirect_uri: redirectUri,
      code,
      code_verifier: request.codeVerifier,
    };
  },
};
