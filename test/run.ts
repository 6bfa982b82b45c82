// ─── Command: npm test, each test:* script, and bench ────────────────────────

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { RESULTS_FILE } from '../bench/support/resultsFile';
import { exportApp } from '#scripts/expoCli';
import { fromRoot } from '#scripts/paths';
import { bundleServer } from '#scripts/serverBundle';
import type { LanePlan } from './stack/lane';
import { withLanes } from './stack/lanes';

const GATEWAY_TESTS = 'test/functions/(media|uploadSweep|sms|textDelivery|mobileNumber).test.ts';

/** Calls carry real-time audio, so each lane gets a core. */
const LANES = Number(process.env.LANES ?? Math.min(availableParallelism(), 4));
/** Each of Jest's lanes runs some thirty function processes. */
const MOST_JEST_LANES = 3;

const [mode, ...args] = process.argv.slice(2);

async function run(tool: string, ...toolArgs: string[]): Promise<number> {
  const [code] = await once(spawn(tool, [...toolArgs, ...args], { stdio: 'inherit' }), 'exit');
  return code ?? 1;
}

const runJest = (servers: LanePlan['servers'], lanes: number, ...selection: string[]) =>
  withLanes(lanes, { servers, functions: 'emulator' }, () =>
    run('jest', `--maxWorkers=${lanes}`, '--silent', '--forceExit', ...selection),
  );

function runPlaywright(servers: LanePlan['servers'], lanes: number, ...selection: string[]) {
  // Call tests that open no page, and a second run on the same app, can do without this.
  const bundling = process.env.SKIP_APP_BUNDLE ?? exportApp(fromRoot('dev'), ['--platform', 'web']);
  process.env.SKIP_APP_BUNDLE = '1';
  return withLanes(lanes, { servers, functions: 'instance' }, async () => {
    await bundling;
    return run('playwright', 'test', ...selection, `--workers=${lanes}`);
  });
}

function countNamedIn(folder: string) {
  const isNamed = (file: string) =>
    args.length === 0 || args.some((name) => `${folder}/${file}`.includes(name.split(':')[0]));
  return readdirSync(fromRoot(folder)).filter((file) => file.endsWith('.bench.ts') && isNamed(file))
    .length;
}

/** Each stage starts with empty emulators, since full ones are slow. Only counts share the machine. */
async function runBenchmarks() {
  // These emulators live long enough for Java's full compiler to pay.
  process.env.JAVA_TOOL_OPTIONS = '';
  if (args.length === 0) rmSync(RESULTS_FILE, { force: true });

  const stages = [
    { projects: ['timings', 'crowds'], lanes: Math.min(1, countNamedIn('bench')) },
    { projects: ['capacity'], lanes: Math.min(1, countNamedIn('bench/capacity')) },
    { projects: ['counts'], lanes: Math.min(LANES, countNamedIn('bench/counts')) },
  ].filter(({ lanes }) => lanes > 0);
  if (stages.length === 0) throw new Error(`No benchmark is called ${args.join(' or ')}.`);

  let worstCode = 0;
  for (const { projects, lanes } of stages) {
    const selection = projects.map((name) => `--project=${name}`);
    const code = await runPlaywright('asterisk', lanes, '--config=bench', ...selection);
    worstCode = Math.max(worstCode, code);
  }
  return worstCode;
}

function keepStack() {
  const servers = args.includes('--asterisk') ? 'asterisk' : 'standIns';
  return withLanes(1, { servers, functions: 'instance' }, async () => {
    console.log('The test stack is up. Run Jest or Playwright beside it; Ctrl-C stops it.');
    await once(process, 'SIGINT');
    return 0;
  });
}

const MODES: Record<string, () => Promise<number>> = {
  jest: () => runJest('standIns', Math.min(LANES, MOST_JEST_LANES)),
  gateways: () => runJest('gateways', 1, GATEWAY_TESTS),
  e2e: () => runPlaywright('standIns', LANES, '--project=app', '--project=calls'),
  asterisk: () => runPlaywright('asterisk', LANES, '--project=calls', '--project=asterisk'),
  bench: runBenchmarks,
  stack: keepStack,
};

void bundleServer().then(MODES[mode]).then(process.exit);
