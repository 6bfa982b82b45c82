// ─── Domain: a stored document as plain data ─────────────────────────────────

type TimestampClass = abstract new (...parts: never[]) => { toMillis(): number };

/** Adds the id, and turns server timestamps into milliseconds like every other instant. */
export function toRow<Row>(
  id: string,
  fields: Record<string, unknown>,
  Timestamp: TimestampClass,
): Row {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  ]);
  return { ...Object.fromEntries(entries), id } as Row;
}
