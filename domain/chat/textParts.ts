// ─── Domain: splits a message into plain and tappable parts ──────────────────

import type { Mention } from '../model/chat';
import { linksIn, overlapsAny, type Span } from './links';
import { mentionSpans } from './mentions';
import { phoneNumbersIn } from './phoneLinks';

export type TextTarget =
  | { kind: 'mention'; mention: Mention }
  | { kind: 'link'; href: string }
  | { kind: 'phone'; number: string };

export interface TextPart {
  text: string;
  target: TextTarget | null;
}

type Marked = Span & { target: TextTarget };

function markedSpans(text: string, mentions: Mention[], country: string): Marked[] {
  const byPrecedence: Marked[] = [
    ...mentionSpans(text, mentions).map(({ mention, ...span }): Marked => ({
      ...span,
      target: { kind: 'mention', mention },
    })),
    ...linksIn(text).map(({ start, end, href }): Marked => ({
      start,
      end,
      target: { kind: 'link', href },
    })),
    ...phoneNumbersIn(text, country).map(({ start, end }): Marked => ({
      start,
      end,
      target: { kind: 'phone', number: text.slice(start, end) },
    })),
  ];
  const kept: Marked[] = [];
  for (const span of byPrecedence) if (!overlapsAny(span, kept)) kept.push(span);
  return kept.sort((a, b) => a.start - b.start);
}

export function textParts(text: string, mentions: Mention[], country: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const { start, end, target } of markedSpans(text, mentions, country)) {
    parts.push({ text: text.slice(position, start), target: null });
    parts.push({ text: text.slice(start, end), target });
    position = end;
  }
  parts.push({ text: text.slice(position), target: null });
  return parts.filter((part) => part.text !== '');
}
