import { randomUUID } from 'node:crypto';

import { create, toFormData } from 'axios';
import { noop } from 'es-toolkit';

import type { Backend } from '@/dev/simulation/backend';
import { submitSignInForm } from '@/dev/testing/sign-in-form';

/** The server that `flask-server-setup` started. */
export function createFlaskBackend(): Backend {
  const baseUrl = process.env.INTEGRATION_API_URL;
  const http = create({ baseURL: baseUrl, validateStatus: null });
  return {
    createUser: () =>
      submitSignInForm(baseUrl, '/auth/register', {
        display_name: 'Alex',
        email: `${randomUUID()}@example.com`,
        password: randomUUID(),
      }),
    async sendRequest({ method, path, query, body, token }) {
      const payload = body.file ? toFormData(body, new FormData()) : body;
      const { status, data } = await http.request({
        method,
        url: path,
        params: query,
        data: method === 'GET' || method === 'DELETE' ? undefined : payload,
        headers: { Authorization: `Bearer ${token}` },
      });
      return { status, body: data };
    },
    getTime: Date.now,
    advanceTime: noop,
  };
}
