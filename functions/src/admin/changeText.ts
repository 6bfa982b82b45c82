// ─── Admin: an edit in words, for the change log ─────────────────────────────

import { isDeepStrictEqual } from 'node:util';

/** What the log calls each field. Fields that go together may share a name. */
export type FieldNames<Row> = Partial<Record<keyof Row, string>>;

/** Null when nothing differs. */
export function editText<Row>(
  what: string,
  before: Row | undefined,
  after: Row,
  names: FieldNames<Row>,
): string | null {
  if (!before) return `Added ${what}`;

  const fields = Object.keys(names) as (keyof Row)[];
  const changed = fields.filter(
    (field) => !isDeepStrictEqual(before[field] ?? null, after[field] ?? null),
  );
  const changedNames = new Set(changed.map((field) => names[field]));
  return changed.length > 0 ? `Changed ${what}: ${[...changedNames].join(', ')}` : null;
}
