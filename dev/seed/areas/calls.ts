// ─── Seed: a week of calls ───────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { named } from '#domain/callFlow/flow/events';
import { partyKeysFor } from '#domain/history/partySearch';
import { recordIdOf } from '#domain/callFlow/records/recordId';
import { callLogsOf, type CallLog } from '#domain/model/call';
import type { CallEvent, Named } from '#domain/model/callEvent';
import { database, refTo } from '#functions/src/core/database';
import { COMPANY_NUMBERS, TEST_NUMBERS } from '../../testNumbers';
import type { CastName } from '../cast';
import type { Sample } from '../company';
import { sampleVoicemailId } from './voicemail';

type Person = Sample['people'][CastName];
type Remote = Pick<CallLog, 'remoteE164' | 'remoteName'>;
/** Here an event's `at` is in seconds from the start of the call. */
type Handling = Required<Pick<CallLog, 'direction' | 'outcome' | 'callerIdUsed' | 'events'>>;

interface SampleCall {
  person: Person;
  remote: Remote;
  talked: boolean;
  minutesAgo: number;
  salesTeam: Named[];
}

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

function dialled({ person: { directNumber }, remote, talked }: SampleCall): Handling {
  const { remoteE164: number, remoteName: name } = remote;
  const colleague = isColleague(remote) && name ? { id: number, name } : null;
  return {
    direction: 'out',
    outcome: talked ? 'answered' : 'noAnswer',
    callerIdUsed: colleague ? null : directNumber,
    events: [
      { at: 0, type: 'dialled', via: 'app' },
      colleague
        ? { at: 0, type: 'extensionReached', extension: colleague, number }
        : { at: 0, type: 'numberRung', e164: number },
      talked
        ? { at: 7, type: 'answered', by: colleague, device: colleague && 'app' }
        : { at: 60, type: 'ringFailed', reason: 'noAnswer' },
    ],
  };
}

function received({ person, remote, talked, minutesAgo }: SampleCall): Handling {
  const { id, name, number, voicemailBoxId: boxId } = person.extension;
  const e164 = isColleague(remote) ? null : person.directNumber;
  const arrival: CallEvent[] = e164
    ? [{ at: 0, type: 'numberReached', e164, label: 'Direct line' }]
    : [];
  const ending: CallEvent[] = talked
    ? [{ at: 6, type: 'answered', by: { id, name }, device: 'app' }]
    : [
        { at: 25, type: 'ringFailed', reason: 'noAnswer' },
        { at: 25, type: 'voicemailReached', box: { id: boxId, name } },
        {
          at: 60,
          type: 'messageLeft',
          boxId,
          voicemailId: sampleVoicemailId(boxId, minutesAgo - 1),
        },
      ];

  return {
    direction: talked ? 'in' : 'missed',
    outcome: talked ? 'answered' : 'voicemail',
    callerIdUsed: e164,
    events: [
      ...arrival,
      { at: 0, type: 'extensionReached', extension: { id, name }, number },
      { at: 0, type: 'devicesRung', devices: ['app'] },
      ...ending,
    ],
  };
}

function queued({ person: { extension }, salesTeam }: SampleCall): Handling {
  const { e164 } = COMPANY_NUMBERS.main;
  return {
    direction: 'in',
    outcome: 'answered',
    callerIdUsed: e164,
    events: [
      { at: 0, type: 'numberReached', e164, label: 'Main number' },
      { at: 9, type: 'menuKey', key: '1' },
      { at: 9, type: 'queueReached', queue: { id: 'sales', name: 'Sales' } },
      { at: 13, type: 'rung', people: salesTeam },
      { at: 27, type: 'answered', by: named(extension), device: 'app' },
      { at: 27, type: 'queueLeft', waitSec: 14 },
    ],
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
  const salesTeam = [people.amara, people.tom, people.priya].map(({ extension }) =>
    named(extension),
  );
  for (const [name, entries] of Object.entries(LOGS)) {
    const person = people[name as CastName];
    for (const [handle, remoteName, minutesAgo, durationSec] of entries) {
      const id = recordIdOf({ id: randomUUID() }, { extensionId: person.extension.id });
      const remote = REMOTES[remoteName];
      const startedAt = subMinutes(Date.now(), minutesAgo).getTime();
      const handling = handle({ person, remote, talked: durationSec > 0, minutesAgo, salesTeam });
      batch.set(refTo(callLogsOf(company.id), id), {
        ...remote,
        ...handling,
        events: handling.events.map((event) => ({ ...event, at: startedAt + event.at * 1000 })),
        id,
        extensionId: person.extension.id,
        mode: 'voip',
        searchKeys: partyKeysFor(remote.remoteE164, remote.remoteName),
        startedAt,
        durationSec,
      });
    }
  }
  await batch.commit();
}
