// ─── Meetings: a mute that outlasts a dial-in caller’s call ──────────────────

import { callerKeyOf } from '#domain/meetings/admission';
import { mutedCallersOf, type Attendee } from '#domain/model/meeting';
import { refTo } from '../core/database';

/** Somebody in the app may unmute themselves, so theirs is not kept. */
export async function rememberMute(attendee: Attendee, muted: boolean): Promise<void> {
  if (attendee.way !== 'phone') return;
  const id = callerKeyOf(attendee);
  const mark = refTo(mutedCallersOf(attendee), id);
  await (muted ? mark.set({ id }) : mark.delete());
}
