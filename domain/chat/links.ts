// ─── Domain: web and e-mail addresses in a text ──────────────────────────────

import { find } from 'linkifyjs';

export interface Span {
  start: number;
  end: number;
}

const OPENABLE = /^(https?|mailto):/i;

export function linksIn(text: string): (Span & { href: string })[] {
  return find(text, { defaultProtocol: 'https' }).filter(({ href }) => OPENABLE.test(href));
}

export function overlapsAny(span: Span, others: Span[]): boolean {
  return others.some(({ start, end }) => span.start < end && start < span.end);
}
