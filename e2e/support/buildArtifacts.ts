import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const WEB_DIRECTORY = path.resolve('dev/dist');
export const SERVER_BINARY_PATH = path.resolve('.cache/dev-server');

const runCommand = promisify(execFile);

/** Builds the dev server and the dev entry's web bundle. E2E_SKIP_BUILD reuses the last build. */
export default async function buildArtifacts(): Promise<void> {
  if (process.env.E2E_SKIP_BUILD) return;
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  await Promise.all([
    runCommand('go', ['-C', 'server', 'build', '-o', SERVER_BINARY_PATH, './dev']),
    runCommand(
      'npx',
      [
        'expo',
        'export',
        '--platform',
        'web',
        '--max-workers',
        String(availableParallelism()),
        '--output-dir',
        WEB_DIRECTORY,
      ],
      { env, cwd: 'dev' },
    ),
  ]);
}
