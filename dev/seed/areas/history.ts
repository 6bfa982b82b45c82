// ─── Seed: notes, and who last spoke to each caller ──────────────────────────

import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { notesOf } from '#domain/model/history';
import { database } from '#functions/src/core/database';
import { addLastContacts } from '#functions/src/migrations/history';
import { TEST_NUMBERS } from '../../testNumbers';
import type { CastName } from '../cast';
import type { Sample } from '../company';

const ELEANOR = TEST_NUMBERS.echo.e164;
const JOINERY = TEST_NUMBERS.tone.e164;

// Each follows one of the sample calls.
const NOTES: [author: CastName, number: string, minutesAgo: number, text: string][] = [
  [
    'tom',
    ELEANOR,
    28,
    'Happy with the green velvet. Wants the samples by Friday, and the invoice sent to her office.',
  ],
  [
    'amara',
    ELEANOR,
    2880,
    'Went through the drawing room plans. Agreed to keep the fireplace as it is.',
  ],
  ['amara', JOINERY, 7, 'Owen will deliver the oak shelving on Tuesday, before 10.'],
  [
    'amara',
    '+447700900461',
    86,
    'Budget is about £14,000. Send the kitchen quote with both worktops.',
  ],
  [
    'tom',
    '+441134960482',
    60,
    'This is the courier’s depot. Quote our account number when ringing.',
  ],
];

export async function seed({ company, people }: Sample): Promise<void> {
  const batch = database.batch();
  for (const [author, number, minutesAgo, text] of NOTES) {
    const id = randomUUID();
    const { id: authorId, displayName: authorName } = people[author].user;
    const writtenAt = subMinutes(Date.now(), minutesAgo);
    const note = { id, number, authorId, authorName, text, writtenAt, edited: false };
    batch.set(database.collection(notesOf(company.id).path).doc(id), note);
  }
  await batch.commit();
  await addLastContacts(company.id, 'sample');
}
