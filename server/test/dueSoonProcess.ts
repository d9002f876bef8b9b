import { once } from 'node:events';
import { dueSoonJob } from '../src/modules/notifications/dueSoonJob';
import { startTestServer } from './testServer';

// A child process: starts a server on the database URL in argv, then runs the job at the timestamp that its parent sends.

const server = await startTestServer({ settings: { DATABASE_URL: process.argv[2] } });
process.send('ready');
const [timestamp] = await once(process, 'message');
await dueSoonJob.run({ ...server.services, clock: { now: () => new Date(timestamp) } }, {});
await server.close();
process.exit(0);
