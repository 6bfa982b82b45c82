// ─── Admin: an edit in words, for the change log ─────────────────────────────

/** What the log calls each field. Fields that go together may share a name. */
export type FieldNames<Row> = Partial<Record<keyof Row, string>>;

/** Stored maps come back with their keys in any order. */
function isSame(one: unknown, other: unknown): boolean {
  if (typeof one !== 'object' || typeof other !== 'object' || !one || !other) return one === other;
  const keys = Object.keys({ ...one, ...other });
  return keys.every((key) => isSame(Reflect.get(one, key), Reflect.get(other, key)));
}

/** Null when nothing differs. */
export function editText<Row>(
  what: string,
  before: Row | undefined,
  after: Row,
  names: FieldNames<Row>,
): string | null {
  if (!before) return `Added ${what}`;

  const fields = Object.keys(names) as (keyof Row)[];
  const changed = fields.filter((field) => !isSame(before[field], after[field]));
  const changedNames = new Set(changed.map((field) => names[field]));
  return changed.length > 0 ? `Changed ${what}: ${[...changedNames].join(', ')}` : null;
}
