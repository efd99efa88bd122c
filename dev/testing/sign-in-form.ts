import { createHash, randomUUID } from 'node:crypto';

import { createApiClient } from '@/lib/api/api-client';

const CLIENT = { client_id: 'hayloft-app', redirect_uri: 'hayloft://auth' };

/** Submits one of the server's sign-in forms, and exchanges the code for a session token. */
export async function submitSignInForm(
  baseUrl: string,
  path: string,
  fields: Record<string, string>,
): Promise<string> {
  const codeVerifier = randomUUID() + randomUUID();
  const query = new URLSearchParams({
    ...CLIENT,
    response_type: 'code',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const page = await fetch(`${baseUrl}${path}?${query}`);
  const [, csrfToken = ''] = /name="csrf_token"[^>]*value="([^"]+)"/.exec(await page.text()) ?? [];
  const cookies = page.headers.getSetCookie().map((cookie) => cookie.split(';')[0]);
  const redirect = await fetch(page.url, {
    method: 'POST',
    headers: { Cookie: cookies.join('; ') },
    body: new URLSearchParams({ ...fields, csrf_token: csrfToken }),
    redirect: 'manual',
  });

  const session = await createApiClient({ baseUrl, getToken: () => null }).createSession({
    ...CLIENT,
    grant_type: 'authorization_code',
    code: new URL(redirect.headers.get('Location')!).searchParams.get('code')!,
    code_verifier: codeVerifier,
  });
  return session.access_token;
}
