// ─── Seed: a week of calls ───────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { callLogsOf, type CallLog } from '#domain/model/call';
import { displayNumber } from '#domain/phoneDisplay';
import { database, refTo } from '#functions/src/core/database';
import { COMPANY_NUMBERS, TEST_NUMBERS } from '../../testNumbers';
import type { CastName } from '../cast';
import type { Sample } from '../company';

type Person = Sample['people'][CastName];
type Remote = Pick<CallLog, 'remoteE164' | 'remoteName'>;
type Handling = Pick<CallLog, 'direction' | 'callerIdUsed' | 'path'>;

// Those who left the sample voicemails are here too, as missed calls at the same times.
const REMOTES = {
  eleanor: { remoteE164: TEST_NUMBERS.echo.e164, remoteName: 'Eleanor Hartley' },
  joinery: { remoteE164: TEST_NUMBERS.tone.e164, remoteName: 'Marlowe Joinery' },
  tiler: { remoteE164: TEST_NUMBERS.noAnswer.e164, remoteName: null },
  courier: { remoteE164: '+441134960482', remoteName: null },
  customer: { remoteE164: '+447700900461', remoteName: 'Daniel Osei' },
  withheld: { remoteE164: '', remoteName: null },
  callum: { remoteE164: '105', remoteName: 'Callum O’Rourke' },
  priya: { remoteE164: '103', remoteName: 'Priya Nair' },
} satisfies Record<string, Remote>;

function isColleague({ remoteE164 }: Remote): boolean {
  return /^\d/.test(remoteE164);
}

function dialled({ directNumber }: Person, remote: Remote, talked: boolean): Handling {
  const number = remote.remoteE164;
  const callee = isColleague(remote)
    ? `${remote.remoteName} (${number})`
    : `rang ${displayNumber(number, 'GB')}`;
  return {
    direction: 'out',
    callerIdUsed: isColleague(remote) ? null : directNumber,
    path: ['Dialled in the app', callee, talked ? 'answered' : 'no answer'],
  };
}

function received({ extension, directNumber }: Person, remote: Remote, talked: boolean): Handling {
  return {
    direction: talked ? 'in' : 'missed',
    callerIdUsed: isColleague(remote) ? null : directNumber,
    path: [
      ...(isColleague(remote) ? [] : ['Direct line']),
      `${extension.name} (${extension.number})`,
      'rang the app',
      ...(talked ? ['answered in the app'] : ['no answer', 'voicemail']),
    ],
  };
}

function queued({ extension }: Person): Handling {
  return {
    direction: 'in',
    callerIdUsed: COMPANY_NUMBERS.main.e164,
    path: ['Main number', 'menu 1', 'Sales queue, waited 14 s', `answered by ${extension.name}`],
  };
}

type Entry = [typeof dialled, keyof typeof REMOTES, minutesAgo: number, durationSec: number];

const LOGS: Partial<Record<CastName, Entry[]>> = {
  amara: [
    [dialled, 'joinery', 12, 264],
    [received, 'eleanor', 26, 0],
    [queued, 'customer', 95, 487],
    [received, 'callum', 191, 0],
    [dialled, 'priya', 240, 73],
    [dialled, 'tiler', 1390, 0],
    [received, 'courier', 1531, 0],
    [received, 'joinery', 1720, 152],
    [dialled, 'eleanor', 2900, 1126],
    [received, 'withheld', 4411, 0],
    [received, 'priya', 5830, 41],
    [dialled, 'customer', 8700, 618],
  ],
  tom: [
    [queued, 'eleanor', 34, 352],
    [received, 'courier', 71, 0],
    [dialled, 'customer', 210, 195],
    [dialled, 'tiler', 1480, 0],
    [received, 'callum', 2951, 0],
    [received, 'joinery', 4380, 538],
  ],
};

export async function seed({ company, people }: Sample): Promise<void> {
  const batch = database.batch();
  for (const [name, entries] of Object.entries(LOGS)) {
    const person = people[name as CastName];
    for (const [handle, remoteName, minutesAgo, durationSec] of entries) {
      const id = randomUUID();
      const remote = REMOTES[remoteName];
      batch.set(refTo(callLogsOf(company.id), id), {
        ...remote,
        ...handle(person, remote, durationSec > 0),
        id,
        extensionId: person.extension.id,
        mode: 'voip',
        startedAt: subMinutes(Date.now(), minutesAgo).getTime(),
        durationSec,
      });
    }
  }
  await batch.commit();
}
