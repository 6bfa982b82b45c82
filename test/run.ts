// ─── Command: npm test, each test:* script, and bench ────────────────────────

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { PORTS } from '#dev/addresses';
import type { StartPart } from '#dev/stack/context';
import { startEmulators } from '#dev/stack/emulators';
import { serve } from '#dev/stack/httpServer';
import { FOR_EVER, runWithStack } from '#dev/stack/stack';
import { standIns } from '#dev/stack/standIns';
import { warmUpFunctions } from '#dev/stack/warmUp';
import { exportApp } from '#scripts/expoCli';
import { fromRoot } from '#scripts/paths';
import { SERVICES } from './support/asterisk/faults';
import { startEmulatorsOnCopy } from './support/deployedCopy';
import { STACK_FOLDER } from './support/folders';
import { startKannel } from './support/gateways/kannel';
import { startSeaweedFs } from './support/gateways/seaweedFs';

const GATEWAY_TESTS = 'test/functions/(media|uploadSweep|sms|mobileNumber).test.ts';

const [mode, ...args] = process.argv.slice(2);
const onAsterisk =
  mode === 'asterisk' || mode === 'bench' || (mode === 'stack' && args.includes('--asterisk'));
const onGateways = mode === 'gateways';
/** Between them, these two suites reach every function and every package that one loads. */
const onDeployedCopy = mode === 'jest' || mode === 'asterisk' || args.includes('--deployed');

const serveApp: StartPart = () =>
  serve(createServer(sirv(fromRoot('dev/dist'), { single: true, dev: true })), PORTS.app);

const startAsterisk: StartPart = async (context) =>
  (await import('./support/asterisk/start')).start(context);

function servers() {
  if (onAsterisk) return [...standIns({ except: SERVICES }), startAsterisk];
  if (onGateways) return [...standIns({ except: ['media', 'sms'] }), startSeaweedFs, startKannel];
  return standIns();
}

async function run(tool: string, toolArgs: string[]) {
  const [code] = await once(spawn(tool, toolArgs, { stdio: 'inherit' }), 'exit');
  return code ?? 1;
}

rmSync(STACK_FOLDER, { recursive: true, force: true });

void runWithStack({ dataFolder: STACK_FOLDER, report: () => undefined }, async ({ start }) => {
  const emulators = onDeployedCopy ? startEmulatorsOnCopy : startEmulators;
  await Promise.all([
    start(emulators, serveApp, ...servers()).then(warmUpFunctions),
    !['stack', 'jest', 'gateways'].includes(mode) &&
      exportApp(fromRoot('dev'), ['--platform', 'web']),
  ]);

  if (mode === 'stack') {
    console.log('The test stack is up. Run Jest or Playwright beside it; Ctrl-C stops it.');
    return FOR_EVER;
  }
  if (mode === 'bench') return run('playwright', ['test', '--config=bench', ...args]);

  const jestArgs = ['--maxWorkers=2', '--silent', ...args];
  if (mode === 'jest') return run('jest', jestArgs);
  if (onGateways) return run('jest', [GATEWAY_TESTS, ...jestArgs]);

  const projects = onAsterisk ? ['calls', 'asterisk'] : ['app', 'calls'];
  const selection = projects.map((name) => `--project=${name}`);
  return run('playwright', ['test', ...selection, ...args]);
});
