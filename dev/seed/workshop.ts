// ─── Seed: the company’s hours, and a queue that a rota covers outside them ───

import { randomUUID } from 'node:crypto';

import { daysAfter, localTimeOf } from '#domain/localTime';
import type { Destination } from '#domain/model/callHandling';
import { saveOpeningHours } from '#functions/src/admin/openingHours';
import { saveQueue } from '#functions/src/admin/queues';
import { saveRota } from '#functions/src/admin/rotas';
import type { Sample } from './company';

async function addRota({ company, people }: Sample): Promise<Destination> {
  const { amara, tom, callum, idris } = people;
  const id = randomUUID();
  const today = localTimeOf(Date.now(), company.timeZone);
  await saveRota(
    {
      id,
      name: 'Fitters',
      turnExtensionIds: [tom, callum, idris].map(({ extension }) => extension.id),
      startsOn: daysAfter(today.date, 1 - today.day),
      handOverTime: '08:00',
      swaps: [],
      backupExtensionIds: [amara.extension.id],
      ringSeconds: 20,
    },
    amara.user,
  );
  return { kind: 'rota', target: id };
}

/** Gives the queue's id. */
export async function addWorkshop(sample: Sample): Promise<string> {
  const { amara, callum, idris } = sample.people;
  const year = new Date().getFullYear();
  await saveOpeningHours(
    {
      openingHours: [
        { days: [1, 2, 3, 4, 5], start: '08:00', end: '17:30' },
        { days: [6], start: '09:00', end: '13:00' },
      ],
      holidays: [`${year}-12-24/${year + 1}-01-01`],
    },
    amara.user,
  );

  const id = randomUUID();
  const rota = await addRota(sample);
  await saveQueue(
    {
      id,
      name: 'Workshop',
      greetingId: null,
      memberExtensionIds: [callum.extension.id, idris.extension.id],
      strategy: 'simultaneous',
      maxWaitSec: 30,
      overflowTo: rota,
      overflowBoxId: null,
      whenClosed: rota,
    },
    amara.user,
  );
  return id;
}
