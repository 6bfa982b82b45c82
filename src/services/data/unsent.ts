// ─── Service: the mark on a row whose change has not reached the server ──────

export interface Unsent {
  /** For `retryQueued` and `discardQueued`. */
  itemId: string;
  queuedAt: number;
  /** `waiting` means held up, by the connection or by a server that does not answer. */
  state: 'waiting' | 'sending' | 'failed';
  /** Of its uploads, from 0 to 1. */
  progress: number;
  failure: string | null;
}

export interface UnsentFields {
  unsent: Unsent;
  fields: string[];
}

/** A symbol, so that a marked row can be stored or written back without its marks. */
export const UNSENT_MARKS = Symbol('unsent');

/** The row's failed change, or else its oldest unsent one. With a field, only changes to that. */
export function unsentOf(row: object | null | undefined, field?: string): Unsent | null {
  const marks = (row as { [UNSENT_MARKS]?: UnsentFields[] } | null)?.[UNSENT_MARKS] ?? [];
  const candidates = marks
    .filter(({ fields }) => field === undefined || fields.includes(field))
    .map(({ unsent }) => unsent);
  return candidates.find(({ state }) => state === 'failed') ?? candidates[0] ?? null;
}

/** Names one value of a list field, for `unsentOf`. */
export function listEntry(field: string, value: string): string {
  return `${field}[${value}]`;
}
