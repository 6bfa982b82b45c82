// ─── Calls: the HTTP requests that the switch makes ──────────────────────────

import { createHash, timingSafeEqual } from 'node:crypto';

import type { Request } from 'firebase-functions/https';

import { SECRET_HEADER, switchEventSchema } from '#domain/switchContract/events';
import { logFailure } from '../core/log';
import { settings } from '../core/settings';
import { lookUpMusic } from './musicLookups';
import { takeEvent } from './takeEvent';

interface Answer {
  status: number;
  body: string | object;
}

/** Digests have one length, so the comparison takes the same time whatever was sent. */
function isSecret(offered: string): boolean {
  const digest = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(digest(offered), digest(settings().SWITCH_SECRET));
}

async function answerEvent(form: URLSearchParams): Promise<Answer> {
  const fields = [...form].filter(([, value]) => value !== '');
  const event = switchEventSchema.safeParse(Object.fromEntries(fields)).data;
  if (!event) return { status: 400, body: 'That is not a switch event.' };

  try {
    return { status: 200, body: await takeEvent(event) };
  } catch (error) {
    logFailure('A switch event failed', error, { callId: event.callId, type: event.type });
    return { status: 500, body: 'The event was not taken.' };
  }
}

export async function answerSwitch(request: Request): Promise<Answer> {
  if (!isSecret(request.get(SECRET_HEADER) ?? '')) {
    return { status: 401, body: 'The switch secret is missing or wrong.' };
  }
  if (request.method !== 'POST') return { status: 405, body: 'Use POST.' };

  const form = new URLSearchParams(request.rawBody?.toString());
  const table = /\/music\/(class|entry)\//.exec(request.path)?.[1];
  if (table === 'class' || table === 'entry') {
    return { status: 200, body: await lookUpMusic(table, form.get('name') ?? '') };
  }
  return answerEvent(form);
}
