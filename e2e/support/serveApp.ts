import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { spawnExpo } from '../../dev/server/expoCli';

/** Exports the web build of dev/ and serves it at E2E_APP_URL, unless that names a running app. Returns the teardown. */
export default async function serveApp(): Promise<() => void> {
  if (process.env.E2E_APP_URL) return () => {};
  const [exitCode] = await once(
    spawnExpo(['export', '--platform', 'web'], { stdio: ['ignore', 'ignore', 'inherit'] }),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  const server = createServer(
    sirv(fileURLToPath(new URL('../../dev/dist', import.meta.url)), { single: true, maxAge: 3600 }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close().closeAllConnections();
}
