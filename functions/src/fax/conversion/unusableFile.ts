// ─── Fax conversion: why a file cannot be faxed ──────────────────────────────

import { tooManyPagesMessage, wrongTypeMessage } from '#domain/fax/limits';

const MESSAGES = {
  wrongType: wrongTypeMessage,
  tooManyPages: tooManyPagesMessage,
  locked: (name) => `“${name}” is locked with a password. Attach an unlocked copy.`,
  lockedOrOld: (name) =>
    `“${name}” is locked with a password or is in an old Office format. Attach it as a PDF.`,
  damaged: (name) => `“${name}” is damaged and can’t be opened. Attach another copy.`,
  tooComplex: (name) => `“${name}” is too large or complex to convert. Attach a smaller copy.`,
} satisfies Record<string, (name: string) => string>;

export type Flaw = keyof typeof MESSAGES;

export class UnusableFile extends Error {
  readonly flaw: Flaw;

  constructor(flaw: Flaw) {
    super(flaw);
    this.flaw = flaw;
  }
}

export function flawMessage(flaw: Flaw, fileName: string): string {
  return MESSAGES[flaw](fileName);
}
