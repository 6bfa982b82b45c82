// ─── Test support: text messages that the server has sent ────────────────────

import type { SentText } from '#dev/servers/sms/start';
import { openJournal } from '#dev/stack/journal';
import { eventually } from './eventually';
import { STACK_FOLDER } from './folders';

const journal = openJournal<SentText>(STACK_FOLDER, 'sms');

export const textsTo = (e164: string) =>
  journal.read().flatMap(({ to, text }) => (to === e164 ? text : []));

export const latestTextTo = (e164: string) => eventually(() => textsTo(e164).at(-1));
