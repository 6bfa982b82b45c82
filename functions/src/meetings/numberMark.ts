// ─── Meetings: what stands for a caller’s number ─────────────────────────────

import { createHmac } from 'node:crypto';

import type { Meeting } from '#domain/model/meeting';
import { settings } from '../core/settings';

/** Colleagues can read a mark, so it takes a secret to make, and differs between meetings. */
export function markOfNumber({ roomName }: Meeting, number: string): string {
  return createHmac('sha256', settings().SWITCH_SECRET)
    .update(`${roomName} ${number.replace(/\D/g, '')}`)
    .digest('base64url');
}
