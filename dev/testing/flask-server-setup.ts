import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

const HOST = '127.0.0.1';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts Flask on a temporary database for the `integration` project. */
export default async function startFlaskServer({ rootDir }: { rootDir: string }): Promise<void> {
  const port = await findFreePort();
  const options = ['--host', HOST, '--port', String(port), '--no-seed', '--temporary-database'];
  const serverProcess = spawn('poetry', ['run', 'python', '-m', 'dev.serve', ...options], {
    cwd: path.join(rootDir, 'server'),
    stdio: ['ignore', 'ignore', 'pipe'],
  });

  await new Promise<void>((resolve, reject) => {
    let output = '';
    serverProcess.stderr.on('data', function readOutput(chunk) {
      output += chunk;
      // Werkzeug logs this line once its socket is listening.
      if (!output.includes('Running on')) return;
      serverProcess.stderr.off('data', readOutput).resume();
      resolve();
    });
    serverProcess.on('error', reject);
    serverProcess.on('close', (code) =>
      reject(new Error(`The API server exited with code ${code}:\n${output}`)),
    );
  });

  globalThis.flaskServerProcess = serverProcess;
  process.env.INTEGRATION_API_URL = `http://${HOST}:${port}`;
}
