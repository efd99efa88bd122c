import { randomUUID } from 'node:crypto';

import { submitSignInForm } from '@/dev/testing/sign-in-form';
import { API_URL } from '@/e2e/support/environment';
import { type ApiClient, createApiClient } from '@/lib/api/api-client';

/** Also the password of the seeded accounts. */
export const PASSWORD = 'timothy-hay';

export interface TestUser {
  userId: string;
  email: string;
  token: string;
  apiClient: ApiClient;
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

async function authenticateUser(
  path: string,
  fields: { email: string; password: string; display_name?: string },
): Promise<TestUser> {
  const token = await submitSignInForm(API_URL, path, fields);
  const apiClient = createApiClient({ baseUrl: API_URL, getToken: () => token });
  return { userId: (await apiClient.getAccount()).id, email: fields.email, token, apiClient };
}

export function registerUser(displayName: string) {
  return authenticateUser('/auth/register', {
    display_name: displayName,
    email: generateEmail(),
    password: PASSWORD,
  });
}

export function signInUser(email: string) {
  return authenticateUser('/auth/authorize', { email, password: PASSWORD });
}

/** Signs in to the seeded household. Tests share it, so they must not change it. */
export function signInSeedUser(role: 'owner' | 'caregiver' | 'viewer') {
  return signInUser(`${role}@hayloft.test`);
}
