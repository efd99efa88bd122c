import { createHash, randomUUID } from 'node:crypto';

import { request } from '@playwright/test';

import { API_URL } from '@/e2e/support/environment';
import { type ApiClient, createApiClient } from '@/lib/api/api-client';

export const PASSWORD = 'timothy hay at dawn';

export interface TestUser {
  userId: string;
  email: string;
  token: string;
  apiClient: ApiClient;
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Submits one of the server's sign-in forms and exchanges the authorization code. */
async function submitSignInForm(path: string, fields: Record<string, string>): Promise<TestUser> {
  const client = { client_id: 'hayloft-app', redirect_uri: 'hayloft://auth' };
  const codeVerifier = randomUUID() + randomUUID();
  const params = {
    ...client,
    response_type: 'code',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  };
  const context = await request.newContext({ baseURL: API_URL });
  const html = await (await context.get(path, { params })).text();
  const [, csrfToken] = /name="csrf_token"[^>]*value="([^"]+)"/.exec(html);
  const response = await context.post(path, {
    params,
    form: { ...fields, csrf_token: csrfToken },
    maxRedirects: 0,
  });
  const code = new URL(response.headers().location).searchParams.get('code');
  await context.dispose();

  const anonymousClient = createApiClient({ baseUrl: API_URL, getToken: () => null });
  const { access_token: token } = await anonymousClient.createSession({
    ...client,
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
  });
  const apiClient = createApiClient({ baseUrl: API_URL, getToken: () => token });
  return { userId: (await apiClient.getAccount()).id, email: fields.email, token, apiClient };
}

export function registerUser(displayName: string) {
  return submitSignInForm('/auth/register', {
    display_name: displayName,
    email: generateEmail(),
    password: PASSWORD,
  });
}

/** Signs in to the seeded household. Tests share it, so they must not change it. */
export function signInSeedUser(role: 'owner' | 'caregiver' | 'viewer') {
  return submitSignInForm('/auth/authorize', {
    email: `${role}@hayloft.test`,
    password: SEED_PASSWORD,
  });
}
