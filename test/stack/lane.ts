// ─── Test stack: one whole set of servers, on the ports of its lane ──────────

import { rmSync } from 'node:fs';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { EMULATOR_ENVIRONMENT, localUrl, LOOPBACK, PORTS } from '#dev/addresses';
import type { StartPart } from '#dev/stack/context';
import { serve } from '#dev/stack/httpServer';
import { startProgram } from '#dev/stack/program';
import { FOR_EVER, runWithStack } from '#dev/stack/stack';
import { standIns } from '#dev/stack/standIns';
import { fromRoot } from '#scripts/paths';
import { SERVICES } from '../support/asterisk/faults';
import { emulatorsOnCopy, runningFunctionsFolder } from '../support/deployedCopy';
import { STACK_FOLDER } from '../support/folders';
import { startKannel } from '../support/gateways/kannel';
import { startSeaweedFs } from '../support/gateways/seaweedFs';

export interface LanePlan {
  servers: keyof typeof SERVERS;
  /** Who answers HTTP functions: see instance.js. */
  functions: 'emulator' | 'instance';
}

const serveApp: StartPart = () =>
  serve(createServer(sirv(fromRoot('dev/dist'), { single: true, dev: true })), PORTS.app);

const startAsterisk: StartPart = async (context) =>
  (await import('../support/asterisk/start')).start(context);

const startInstance: StartPart = async ({ settings, dataFolder }) =>
  startProgram({
    name: 'The Functions instance',
    command: process.execPath,
    args: [require.resolve('./instance.js'), LOOPBACK, `${PORTS.functions}`, `${PORTS.triggers}`],
    cwd: await runningFunctionsFolder(localUrl('triggers')),
    env: {
      ...settings,
      ...EMULATOR_ENVIRONMENT,
      // As under the emulator, whose sign-in tokens are unsigned.
      FIREBASE_DEBUG_MODE: 'true',
      FIREBASE_DEBUG_FEATURES: JSON.stringify({ skipTokenVerification: true }),
    },
    logFile: `${dataFolder}/functions.log`,
    readyWhen: /Listening/,
  });

const SERVERS = {
  standIns: () => standIns(),
  asterisk: () => [...standIns({ except: SERVICES }), startAsterisk],
  gateways: () => [...standIns({ except: ['media', 'sms'] }), startSeaweedFs, startKannel],
};

const plan: LanePlan = JSON.parse(process.argv[2]);

// Should the run that started it be killed, the lane stops too.
process.once('disconnect', () => process.kill(process.pid, 'SIGINT'));

// Or the emulators would load what the lane's last stack saved as it stopped.
rmSync(STACK_FOLDER, { recursive: true, force: true });

void runWithStack({ dataFolder: STACK_FOLDER, report: () => undefined }, async ({ start }) => {
  const hasInstance = plan.functions === 'instance';
  const emulators = emulatorsOnCopy(hasInstance ? PORTS.triggers : PORTS.functions);
  await start(emulators, serveApp, ...SERVERS[plan.servers]());
  if (hasInstance) await start(startInstance);

  process.send!('ready');
  return FOR_EVER;
});
