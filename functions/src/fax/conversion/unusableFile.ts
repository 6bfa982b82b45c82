// ─── Fax conversion: why a file cannot be faxed ──────────────────────────────

import { tooManyPagesMessage, wrongTypeMessage } from '#domain/fax/limits';

const SAVE_AS_PDF = 'Save it as a PDF, and attach that.';
const PRINT_TO_PDF = 'Open it, print it to PDF, and attach that copy.';

const MESSAGES = {
  wrongType: wrongTypeMessage,
  tooManyPages: tooManyPagesMessage,
  locked: (name) => `“${name}” is locked with a password. Attach an unlocked copy.`,
  lockedOrOld: (name) =>
    `“${name}” is locked with a password or is in an old Office format. Attach it as a PDF.`,
  damaged: (name) => `“${name}” is damaged and can’t be opened. Attach another copy.`,
  tooComplex: (name) => `“${name}” is too large or complex to convert. Attach a smaller copy.`,
  blank: (name) => `“${name}” is empty, or too pale to show on a fax.`,
  brokenPicture: (name) => `“${name}” has a picture that can’t be drawn. ${PRINT_TO_PDF}`,
  acrobatOnly: (name) => `“${name}” shows its pages only in Adobe Reader. ${PRINT_TO_PDF}`,
  missingFont: (name, font) => `“${name}” doesn’t include its font “${font}”. ${PRINT_TO_PDF}`,
  unknownLetter: (name, letter) => `“${name}” has a character that can’t be drawn: ${letter}`,
  linkedContent: (name) => `“${name}” links to a picture that isn’t inside it. ${SAVE_AS_PDF}`,
  mergedContent: (name) => `“${name}” has merged content that only Word can show. ${SAVE_AS_PDF}`,
  noConverter: (name) => `“${name}” is a Word file, which this service can’t fax. ${SAVE_AS_PDF}`,
  converterFailed: (name) =>
    `“${name}” couldn’t be converted just now. Try again, or attach it as a PDF.`,
} satisfies Record<string, (name: string, detail: string) => string>;

export type Flaw = keyof typeof MESSAGES;

export class UnusableFile extends Error {
  readonly flaw: Flaw;
  readonly detail: string;

  constructor(flaw: Flaw, detail = '') {
    super(flaw);
    this.flaw = flaw;
    this.detail = detail;
  }
}

export function flawMessage(flaw: Flaw, fileName: string, detail = ''): string {
  return MESSAGES[flaw](fileName, detail);
}
