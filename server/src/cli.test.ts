import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { test } from '../test/fixtures';
import { TEST_SETTINGS } from '../test/testServer';

const CLI_PATH = fileURLToPath(new URL('cli.ts', import.meta.url));

test('an operator command names each missing or invalid option', async ({ server }) => {
  const command = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', CLI_PATH, 'set-plan', '--plan', 'free'],
    {
      env: { ...process.env, ...TEST_SETTINGS, DATABASE_URL: server.services.config.DATABASE_URL },
    },
  );
  await expect(command).rejects.toThrow(
    /--org-id is missing.*\n--plan has the invalid value "free": expected full or limited/,
  );
});
