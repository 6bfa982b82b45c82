// ─── Operator: trying every setting of a deployment by using it ──────────────

import { setTimeout as sleep } from 'node:timers/promises';

import { Command } from 'commander';

import type { Switch } from '#domain/model/switch';
import { settings } from '../../src/core/settings';
import { firstSwitch, listSwitches } from '../../src/switch/directory';
import { checksOf } from './everySwitch';
import { authCheck, firestoreCheck } from './firebase';
import { gotenbergCheck } from './gotenberg';
import { mailCheck } from './mail';
import { Fault, reasonOf, type Check } from './probe';
import { pushCheck } from './push';
import { stunCheck, turnCheck } from './relay';
import { smsCheck, smsEventsCheck } from './sms';
import { storeCheck } from './store';
import { webAppCheck } from './webApp';

const checksWith = (switches: Switch[]): Check[] => [
  firestoreCheck,
  authCheck,
  webAppCheck,
  storeCheck,
  mailCheck,
  pushCheck,
  smsCheck,
  smsEventsCheck,
  gotenbergCheck,
  ...switches.flatMap((each) => checksOf(each, switches)),
  stunCheck,
  turnCheck,
];

const TIMEOUT_MS = 12_000;

interface Verdict {
  passed: boolean;
  text: string;
}

const begun = new Map<Check, Promise<Verdict>>();

async function timeOut(): Promise<never> {
  await sleep(TIMEOUT_MS);
  throw Object.assign(new Error(), { code: 'no answer' });
}

async function attempt({ needs, run, advice }: Check): Promise<Verdict> {
  if (needs && !(await verdictOf(needs)).passed) {
    return { passed: false, text: `Mend “${needs.service}” first.` };
  }
  try {
    return { passed: true, text: await Promise.race([run(), timeOut()]) };
  } catch (error) {
    const text = error instanceof Fault ? error.message : `${advice} (${reasonOf(error)})`;
    return { passed: false, text };
  }
}

function verdictOf(check: Check): Promise<Verdict> {
  const verdict = begun.get(check) ?? attempt(check);
  begun.set(check, verdict);
  return verdict;
}

async function checkDeployment(): Promise<void> {
  // A setting that is missing or malformed is named here, before any is tried.
  settings();
  // Firestore's own check says why the list could not be read.
  const switches = await Promise.race([listSwitches(), timeOut()]).catch(() => [firstSwitch()]);
  const checks = checksWith(switches);
  const verdicts = await Promise.all(
    checks.map(async (check) => ({ ...check, ...(await verdictOf(check)) })),
  );

  const width = Math.max(...checks.map(({ service }) => service.length));
  const lines = verdicts.map(
    ({ passed, service, text }) =>
      `${passed ? 'ok  ' : 'FAIL'}  ${service.padEnd(width)}  ${text}\n`,
  );
  const exitCode = verdicts.every(({ passed }) => passed) ? 0 : 1;
  // A service that hangs would otherwise keep the command from ending.
  process.stdout.write(lines.join(''), () => process.exit(exitCode));
}

export const checkCommand: Command = new Command('check')
  .description('try every setting by using it, without sending anybody anything')
  .action(checkDeployment);
