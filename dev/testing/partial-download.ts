import { USER_ID } from '@/dev/testing/factories';
import type { TestApp } from '@/dev/testing/test-app';

/** Replaces the cache with a first download that lost the connection before its last page. */
export async function arrangePartialDownload({ server, services: { syncEngine } }: TestApp) {
  await syncEngine.eraseAccount();
  server.onRequest = async (request) => {
    if (request.query.since) return null;
    const response = await server.handleRequest(request);
    if (!request.path.endsWith('/sync')) return response;
    return { ...response, body: { ...(response.body as object), hasMore: true } };
  };
  await syncEngine.openAccount(USER_ID);
  await syncEngine.syncAll();
}
