import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpClient } from '@/lib/api/http-client';

const ENVELOPE = '{"error": {"code": "some_code", "message": "Some message"}}';
const HTML = '<html>Log in to this network</html>';

const server = createServer((request, response) => {
  const { searchParams } = new URL(request.url, 'http://127.0.0.1');
  const body = searchParams.get('body') ?? JSON.stringify(request.headers);
  response.writeHead(Number(searchParams.get('status') ?? 200)).end(body);
});

function createClient() {
  return createHttpClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => 'current',
  });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

it.each([
  [200, HTML, 'unreachable'],
  [401, HTML, 'unreachable'],
  [404, HTML, 'unreachable'],
  [429, ENVELOPE, 'unavailable'],
  [502, HTML, 'unavailable'],
  [401, ENVELOPE, 'unauthenticated'],
  [403, ENVELOPE, 'rejected'],
  [413, HTML, 'rejected'],
])('classifies status %d with body %s as %s', async (status, body, kind) => {
  await expect(createClient().get('/', { params: { status, body } })).rejects.toMatchObject({
    kind,
  });
});

it('sends the current token', async () => {
  const { data } = await createClient().get('/');

  expect(data.authorization).toBe('Bearer current');
});

it('keeps an explicit Authorization header', async () => {
  const { data } = await createClient().get('/', { headers: { Authorization: 'Bearer other' } });

  expect(data.authorization).toBe('Bearer other');
});
