// ─── Test support: e-mail that the server has sent ───────────────────────────

import type { ReceivedMail } from '#dev/servers/mail/start';
import { openJournal } from '#dev/stack/journal';
import { eventually } from './eventually';
import { STACK_FOLDER } from './folders';

const journal = openJournal<ReceivedMail>(STACK_FOLDER, 'mail');

export const mailsTo = (address: string) => journal.read().filter(({ to }) => to.includes(address));

export const latestMailTo = (address: string) => eventually(() => mailsTo(address).at(-1));

export const linkIn = (mail: ReceivedMail) => mail.text.match(/https?:\/\/\S+/)![0];

export const passwordCodeSentTo = async (address: string) =>
  new URL(linkIn(await latestMailTo(address))).searchParams.get('code')!;
