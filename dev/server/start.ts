import { networkInterfaces } from 'node:os';
import { exitWithError } from '@throughline/server/exitWithError';
import { API_PORT, APP_PORT, startDevServer } from './devServer';
import { spawnExpo } from './expoCli';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './testLogins';

function printInstructions(): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const logins = Object.entries(TEST_LOGINS).map(([role, email]) => `  ${email.padEnd(32)}${role}`);
  console.log(`
Throughline is running. Ctrl-C stops it.

  Browser  http://localhost:${APP_PORT}
  Phone    open exp://${lanAddress ?? 'localhost'}:${APP_PORT} in Expo Go, on the same network
  API      http://localhost:${API_PORT}

Test logins (password: ${TEST_LOGIN_PASSWORD})
${logins.join('\n')}
`);
}

async function main(): Promise<void> {
  const app = await startDevServer();
  const expo = spawnExpo(['start', '--port', APP_PORT], { env: { EXPO_PUBLIC_API_PORT: API_PORT } });
  printInstructions();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  expo.once('exit', (exitCode) => void app.close().then(() => process.exit(exitCode ?? 0)));
}

await main().catch(exitWithError);
