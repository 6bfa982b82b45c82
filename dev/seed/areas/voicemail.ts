// ─── Seed: voicemail and personal greetings ──────────────────────────────────

import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { voicemailKeysFor } from '#domain/history/voicemailKeys';
import { boxScope, extensionScope } from '#domain/mediaKeys';
import { greetingsOf } from '#domain/model/audio';
import { voicemailBoxesOf, voicemailsOf } from '#domain/model/voicemail';
import { findRows, refTo } from '#functions/src/core/database';
import { TEST_NUMBERS } from '../../testNumbers';
import type { Sample } from '../company';
import { storeSpoken } from '../speech';

const CALLERS = {
  // Calling her back reaches the echo, so that there is something to hear.
  fabric: { fromE164: TEST_NUMBERS.echo.e164, fromName: 'Eleanor Hartley' },
  delivery: { fromE164: '+441134960482', fromName: null },
  colleague: { fromE164: '105', fromName: 'Callum O’Rourke' },
  enquiry: { fromE164: '', fromName: null },
};

/** The recordings' scripts stand in for their transcripts, so that seeding runs no model. */
const SCRIPTS: Record<keyof typeof CALLERS, string> = {
  fabric:
    'Hello, it’s Eleanor Hartley. The green velvet samples came this morning, and we love them. Could you call me back about the curtains? Thank you.',
  delivery:
    'Hello, this is Pennine Freight. Your delivery is due on Thursday morning. To change it, please ring 0113 496 0482.',
  colleague:
    'Hi, it’s me. I’m at the Canal Street flat, and the alcove is narrower than on the plan. Call me before you order the shelves.',
  enquiry:
    'Good afternoon. I saw your work at the Canal House Hotel, and I would like a quote for our dining room. I will try again tomorrow.',
};

type Message = [speech: keyof typeof CALLERS, minutesAgo: number, state: 'read' | 'unread'];

const MOST_BOXES = 50;

/** Known beforehand, so that the sample call that left a message can name it. */
export function sampleVoicemailId(boxId: string, minutesAgo: number): string {
  return `${boxId}-${minutesAgo}`;
}

async function fillBox(companyId: string, boxId: string, messages: Message[]): Promise<void> {
  for (const [speech, minutesAgo, state] of messages) {
    const id = sampleVoicemailId(boxId, minutesAgo);
    const spoken = { ...CALLERS[speech], transcript: SCRIPTS[speech] };
    await refTo(voicemailsOf(companyId), id).set({
      ...spoken,
      ...(await storeSpoken(boxScope(companyId, boxId), speech)),
      id,
      companyId,
      boxId,
      receivedAt: subMinutes(Date.now(), minutesAgo).getTime(),
      read: state === 'read',
      deleted: false,
      deletedAt: null,
      forwarded: null,
      searchKeys: voicemailKeysFor(spoken),
    });
  }
}

async function addGreeting(
  { user, extension }: Sample['people']['amara'],
  speech: string,
  name: string,
): Promise<string> {
  const id = randomUUID();
  const clip = await storeSpoken(extensionScope(user.companyId, extension.id), speech);
  const greeting = { ...clip, id, name, ownerId: user.id, kind: 'voicemail' as const };
  await refTo(greetingsOf(user.companyId), id).set(greeting);
  return id;
}

export async function seed({ company, people: { amara, tom } }: Sample): Promise<void> {
  const boxes = voicemailBoxesOf(company.id);

  await fillBox(company.id, amara.extension.voicemailBoxId, [
    ['fabric', 25, 'unread'],
    ['colleague', 190, 'unread'],
    ['delivery', 1530, 'read'],
    ['enquiry', 4410, 'read'],
  ]);
  await fillBox(company.id, tom.extension.voicemailBoxId, [
    ['delivery', 70, 'unread'],
    ['colleague', 2950, 'read'],
  ]);
  for (const { id, kind } of await findRows({ from: boxes }, MOST_BOXES)) {
    if (kind === 'shared') await fillBox(company.id, id, [['enquiry', 320, 'unread']]);
  }

  const greetingId = await addGreeting(amara, 'greeting', 'Everyday');
  await addGreeting(amara, 'holiday', 'On holiday');
  await refTo(boxes, amara.extension.voicemailBoxId).update({ greetingId });
}
