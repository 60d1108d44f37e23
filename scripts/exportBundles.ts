// Exports the production entry for iOS and Android, and checks each bundle's size and sources.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTE_COUNT = 8_000_000;
const PLATFORMS = ['ios', 'android'];

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = fs.readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
  if (!sources.includes('/registerApp.tsx')) {
    throw new Error(`${platform} source map does not list /registerApp.tsx`);
  }
  const devSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle contains dev code: ${devSources.join(', ')}`);
  }
  for (const fileName of fs.readdirSync(directory).filter((name) => name.endsWith('.hbc'))) {
    const byteCount = fs.statSync(path.join(directory, fileName)).size;
    if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
      throw new Error(
        `${platform} bytecode has ${byteCount} bytes, limit=${MAX_BYTECODE_BYTE_COUNT}`,
      );
    }
    console.log(`${platform}: ${byteCount} bytes of bytecode, limit=${MAX_BYTECODE_BYTE_COUNT}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from a dev directory`);
}

const exportArguments = [
  'expo',
  'export',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
];
// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');

execFileSync('npx', exportArguments, { stdio: 'inherit' });
PLATFORMS.forEach(checkBundle);
