import createTemplateDatabase from '@throughline/server/test/createTemplateDatabase';
import { startTestServer } from '@throughline/server/test/testServer';
import { seedSampleData } from '../../dev/server/sampleData/seed';
import { listScreenLinks } from '../../e2e/support/screenLinks';

// A child process of the Jest tests, whose React Native environment cannot run the server.

const dropTemplate = await createTemplateDatabase();
const server = await startTestServer();
await seedSampleData(server.services);
process.send({ url: server.url, ...(await listScreenLinks(server)) });
process.once('disconnect', () => server.close().then(dropTemplate));
