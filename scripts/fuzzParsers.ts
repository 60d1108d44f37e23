import { execFileSync, spawnSync } from 'node:child_process';

const FUZZ_SECONDS = process.env.FUZZ_SECONDS ?? '20';

/** `go test -list` prints a package's matches, and then "ok" with its import path. */
function listFuzzTargets(): { packagePath: string; name: string }[] {
  const output = execFileSync('go', ['-C', 'server', 'test', '-list', '^Fuzz', './...'], {
    encoding: 'utf8',
  });
  return [...output.matchAll(/^((?:Fuzz\w+\n)+)ok\s+(\S+)/gm)].flatMap(
    ([, names = '', packagePath = '']) =>
      names
        .trim()
        .split('\n')
        .map((name) => ({ packagePath, name })),
  );
}

function runFuzzer(name: string, program: string, programArguments: string[]): void {
  console.log(`\n${name}`);
  const { status } = spawnSync(program, programArguments, {
    stdio: 'inherit',
    env: { ...process.env, FUZZ_SECONDS },
  });
  if (status !== 0) process.exitCode = 1;
}

// Go fuzzes one target per invocation. By default it minimizes each new input for up to a minute.
for (const { packagePath, name } of listFuzzTargets()) {
  const flags = [`-fuzz=^${name}$`, `-fuzztime=${FUZZ_SECONDS}s`, '-fuzzminimizetime=100x'];
  runFuzzer(name, 'go', ['-C', 'server', 'test', '-run=^$', ...flags, packagePath]);
}
runFuzzer('Parsers of the app', 'npx', ['jest', 'test/utils/parserFuzzing.test.ts']);
