import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

type FuzzTarget = { name: string; program: string; programArguments: string[] };

const FUZZ_SECONDS = process.env.FUZZ_SECONDS ?? '20';
const APP_TARGET: FuzzTarget = {
  name: 'FuzzAppParsers',
  program: 'npx',
  programArguments: ['jest', 'test/utils/parserFuzzing.test.ts'],
};

// Go fuzzes one target per invocation. By default it minimizes each new input for up to a minute.
function createGoTarget(directory: string, name: string): FuzzTarget {
  const flags = [`-fuzz=^${name}$`, `-fuzztime=${FUZZ_SECONDS}s`, '-fuzzminimizetime=100x'];
  return { name, program: 'go', programArguments: ['-C', directory, 'test', '-run=^$', ...flags] };
}

function listGoTargets(): FuzzTarget[] {
  return readdirSync('server', { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('_test.go'))
    .map((relativePath) => path.join('server', relativePath))
    .flatMap((filePath) => {
      const names = readFileSync(filePath, 'utf8').match(/(?<=^func )Fuzz\w+/gm) ?? [];
      return names.map((name) => createGoTarget(path.dirname(filePath), name));
    });
}

const namePattern = new RegExp(process.argv[2] ?? '');
const targets = [...listGoTargets(), APP_TARGET].filter(({ name }) => namePattern.test(name));
if (targets.length === 0) throw new Error(`No fuzz target matches pattern=${namePattern.source}`);

for (const { name, program, programArguments } of targets) {
  console.log(`\n${name}`);
  const env = { ...process.env, FUZZ_SECONDS };
  const { status } = spawnSync(program, programArguments, { stdio: 'inherit', env });
  if (status !== 0) process.exitCode = 1;
}
