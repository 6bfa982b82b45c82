// ─── Test support: text messages that the server has sent ────────────────────

import { localUrl } from '#dev/addresses';
import type { SentText } from '#dev/servers/sms/sentText';
import { openJournal } from '#dev/stack/journal';
import { eventually } from './eventually';
import { STACK_FOLDER } from './folders';

const journal = openJournal<SentText>(STACK_FOLDER, 'sms');

export const textsTo = (e164: string) =>
  journal.read().flatMap(({ to, text }) => (to === e164 ? text : []));

export const sendersTo = (e164: string) =>
  journal.read().flatMap(({ from, to }) => (to === e164 ? from : []));

export const textFromOutside = (text: SentText) =>
  fetch(localUrl('handsets'), { method: 'POST', body: JSON.stringify(text) });

export const latestTextTo = (e164: string) => eventually(() => textsTo(e164).at(-1));
