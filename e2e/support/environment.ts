import { execSync } from 'node:child_process';

/** With `E2E_USE_DEV_SERVERS=1`, tests run against `npm run dev` instead of starting servers. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === '1';

export const API_PORT = USES_DEV_SERVERS ? 8000 : 8100;
export const PREVIEW_PORT = USES_DEV_SERVERS ? 8082 : 8182;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const TIME_ZONE = 'Europe/Berlin';

export function findChromiumPath() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium-headless-shell || command -v chromium', {
      encoding: 'utf8',
    }).trim()
  );
}
