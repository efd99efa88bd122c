import { once } from 'node:events';

/** On SIGTERM the server drops its temporary database. */
export default async function stopFlaskServer(): Promise<void> {
  if (globalThis.flaskServerProcess.kill('SIGTERM'))
    await once(globalThis.flaskServerProcess, 'exit');
}
