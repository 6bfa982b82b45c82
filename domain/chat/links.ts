// ─── Domain: web and e-mail addresses in a text ──────────────────────────────

import { find } from 'linkifyjs';

export interface Span {
  start: number;
  end: number;
}

const OPENABLE = /^(https?|mailto):/i;
/** Quotes, wide punctuation and direction marks, which linkify would take for part of an address. */
const AROUND_A_LINK =
  /[“”„‘‚«»‹›…—、。〈-】〔〕（），：；！？،؛؟\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]|’(?!\p{L})/gu;

export function linksIn(text: string): (Span & { href: string })[] {
  const spaced = text.replace(AROUND_A_LINK, ' ');
  return find(spaced, { defaultProtocol: 'https' }).filter(({ href }) => OPENABLE.test(href));
}

export function overlapsAny(span: Span, others: Span[]): boolean {
  return others.some(({ start, end }) => span.start < end && start < span.end);
}
