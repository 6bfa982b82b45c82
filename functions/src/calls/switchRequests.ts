// ─── Calls: the HTTP requests that the switch makes ──────────────────────────

import type { Request } from 'firebase-functions/https';

import { followUpSchema, SECRET_HEADER, switchEventSchema } from '#domain/switchContract/events';
import { ACKNOWLEDGED, type SwitchReply } from '#domain/switchContract/steps';
import { logFailure } from '../core/log';
import { isSameSecret } from '../core/secretCodes';
import { settings } from '../core/settings';
import { runFollowUp } from '../jobs/runJobs';
import { CALL_EFFECT } from './effects/effectJob';
import { takeEvent } from './takeEvent';

interface Answer {
  status: number;
  body: string | object;
}

async function answerWith(
  work: Promise<SwitchReply>,
  ids: Record<string, string>,
): Promise<Answer> {
  try {
    return { status: 200, body: await work };
  } catch (error) {
    logFailure('A switch event failed', error, ids);
    return { status: 500, body: 'The event was not taken.' };
  }
}

async function answerForm(form: URLSearchParams): Promise<Answer> {
  const fields = Object.fromEntries([...form].filter(([, value]) => value !== ''));

  const event = switchEventSchema.safeParse(fields).data;
  if (event) return answerWith(takeEvent(event), { callId: event.callId, type: event.type });

  const ids = followUpSchema.safeParse(fields).data;
  if (!ids) return { status: 400, body: 'That is not a switch event.' };
  const work = runFollowUp(CALL_EFFECT, ids.followUp).then(() => ACKNOWLEDGED);
  return answerWith(work, ids);
}

export async function answerSwitch(request: Request): Promise<Answer> {
  if (!isSameSecret(settings().SWITCH_SECRET, request.get(SECRET_HEADER) ?? '')) {
    return { status: 401, body: 'The switch secret is missing or wrong.' };
  }
  if (request.method !== 'POST') return { status: 405, body: 'Use POST.' };

  return answerForm(new URLSearchParams(request.rawBody?.toString()));
}
