// ─── Outside phone: placing a call, and sending the sample fax ───────────────

import { localUrl } from '../../../addresses';
import type { FaxReceipt } from '../../switch/carrier/faxIn';
import { mediaOptions } from './callScreen';
import { field, showText } from './dom';
import { chosenRole, ownNumber, registeredAgent } from './line';
import { asE164, shown, WITHHELD } from './numbers';

function say(text: string): void {
  showText('dial-status', text);
}

function isWithheld(): boolean {
  return chosenRole() === 'caller' && field('withhold').checked;
}

/** What is not a whole number goes as it is keyed, as from a real desk phone. */
export function dial(typed: string): void {
  const agent = registeredAgent();
  const number = asE164(typed) ?? typed.replace(/[^\d*#+]/g, '');
  if (!agent) return say('Connect this phone first.');
  if (!number) return say('Enter a number to call.');

  say('');
  agent.call(number, { ...mediaOptions(), fromUserName: isWithheld() ? WITHHELD : undefined });
}

export async function sendSampleFax(typed: string): Promise<void> {
  const to = asE164(typed);
  if (!to) return say('Enter the whole number of a fax line.');

  say(`Faxing to ${shown(to)}…`);
  try {
    const parties = new URLSearchParams({ to, from: isWithheld() ? '' : (ownNumber() ?? '') });
    const body = await (await fetch('sample.tiff')).arrayBuffer();
    const response = await fetch(`${localUrl('carrier')}/fax?${parties}`, { method: 'POST', body });
    const { delivered, pages }: FaxReceipt = await response.json();
    say(delivered ? `Delivered ${pages} pages.` : `No fax machine took the pages at ${shown(to)}.`);
  } catch {
    say('The switch cannot be reached. Is npm run dev still running?');
  }
}
