// ─── Seed: answering rules, which leave Amara and Tom reachable at any hour ───

import { randomUUID } from 'node:crypto';

import { ALL_DAY } from '#domain/localTime';
import { answeringRulesOf, type AnsweringRule } from '#domain/model/answeringRule';
import { refTo } from '#functions/src/core/database';
import type { CastName } from '../cast';
import type { Sample } from '../company';

type SampleRule = [owner: CastName, Pick<AnsweringRule, 'name' | 'action' | 'schedule'>];

const WEEKDAYS = [1, 2, 3, 4, 5];
const OFFICE_HOURS = { days: WEEKDAYS, start: '09:00', end: '17:30' };

const RULES: SampleRule[] = [
  [
    'amara',
    {
      name: 'Site visits',
      action: 'ring_app',
      schedule: { days: [2, 4], start: '13:00', end: '17:00' },
    },
  ],
  ['amara', { name: 'Studio hours', action: 'ring_all', schedule: OFFICE_HOURS }],
  ['amara', { name: 'Weekends', action: 'ring_app', schedule: { days: [6, 7], ...ALL_DAY } }],
  ['priya', { name: 'Office hours', action: 'ring_app', schedule: OFFICE_HOURS }],
  [
    'priya',
    { name: 'Otherwise', action: 'voicemail', schedule: { days: [...WEEKDAYS, 6, 7], ...ALL_DAY } },
  ],
];

export async function seed({ company, people }: Sample): Promise<void> {
  for (const [priority, [owner, details]] of RULES.entries()) {
    const id = randomUUID();
    await refTo(answeringRulesOf(company.id), id).set({
      ...details,
      id,
      priority,
      extensionId: people[owner].extension.id,
      ringSeconds: 20,
      targetE164: null,
      targetId: null,
    });
  }
}
