import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import { spawnExpo } from '../server/expoCli';

// Exports the production app for iOS and Android, and fails if a bundle contains development or server code.

const FORBIDDEN_SOURCE_PATTERN = /^\/?(\.\.\/)*(dev|server|e2e|bench)\//;

// The Hermes compiler has no Linux Arm build.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const expo = spawnExpo(['export', '--source-maps', ...bytecodeArguments], {
  cwd: 'mobile',
  env: { EXPO_PUBLIC_API_URL: 'https://throughline.example' },
});
const [exitCode] = await once(expo, 'exit');
if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

for (const platform of ['ios', 'android']) {
  const directory = `mobile/dist/_expo/static/js/${platform}`;
  const mapPath = `${directory}/${(await readdir(directory)).find((name) => name.endsWith('.map'))}`;
  const { sources }: { sources: string[] } = JSON.parse(await readFile(mapPath, 'utf8'));
  if (!sources.includes('/mobile/App.tsx')) throw new Error(`${mapPath} does not list /mobile/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  const { size } = await stat(mapPath.replace(/\.map$/, ''));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB, no development code`);
}
