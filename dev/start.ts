import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import './copy-canvaskit';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${API_PORT}`;
console.log(`API for the phone:    ${phoneApiUrl}`);
console.log(`Metro for the phone:  http://${findLanAddress()}:${METRO_PORT}`);
console.log(`Browser preview:      http://localhost:${PREVIEW_PORT}`);

const { result } = concurrently(
  [
    { name: 'api', cwd: 'server', command: `poetry run python -u -m dev.serve --port ${API_PORT}` },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
    {
      name: 'preview',
      cwd: 'dev',
      command: `expo start --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: 'auto' },
);

// The process that failed has already printed its error.
result.catch(() => process.exit(1));
