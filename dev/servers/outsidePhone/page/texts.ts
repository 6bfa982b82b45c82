// ─── Outside phone: sending texts, and showing those that come ───────────────

import { localUrl } from '../../../addresses';
import type { SentText } from '../../sms/sentText';
import { element, field, showText } from './dom';
import { asE164, shown } from './numbers';

const POLL_MS = 1000;
const MOST_SHOWN = 8;

function ownNumber(): string | undefined {
  const isMobile = field('mobile-number').checkVisibility();
  return asE164(field(isMobile ? 'mobile-number' : 'caller-number').value);
}

async function showTexts(): Promise<void> {
  const number = ownNumber() ?? '';
  const reply = await fetch(`${localUrl('handsets')}/?${new URLSearchParams({ number })}`);
  const texts = (await reply.json()) as SentText[];
  const lines = texts
    .slice(-MOST_SHOWN)
    .map(({ from, to, text }) =>
      from === number ? `To ${shown(to)}: ${text}` : `From ${shown(from)}: ${text}`,
    );

  const log = element('text-log');
  if (log.textContent === lines.join('')) return;
  log.replaceChildren(
    ...lines.map((textContent) => Object.assign(document.createElement('p'), { textContent })),
  );
}

export function watchTexts(): void {
  setInterval(
    () => showTexts().catch(() => showText('text-log', 'The SMS gateway is down.')),
    POLL_MS,
  );
}

export async function sendText(): Promise<void> {
  const [from, to] = [ownNumber(), asE164(field('text-to').value)];
  if (!from || !to) return showText('text-status', 'Enter both numbers in full.');

  const body = JSON.stringify({ from, to, text: field('text-body').value });
  const reply = await fetch(localUrl('handsets'), { method: 'POST', body }).catch(() => null);
  showText('text-status', reply?.ok ? '' : 'The text was not sent.');
  if (reply?.ok) field('text-body').value = '';
}
