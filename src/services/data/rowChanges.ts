// ─── Service: a change to one row, as plain data ─────────────────────────────

import type { Collection, Filter, Identified } from '#domain/collection';

/** Puts a value into a list field or takes it out, leaving the list's other values alone. */
export interface ListEdit {
  field: string;
  value: string;
  included: boolean;
}

export interface PatchOptions<Row> {
  /** The patch applies only to a row that passes these filters. */
  onlyIf?: Filter<Row>[];
  /** The row as the user saw it, so that the patch can move it into a list that lacks it. */
  before?: Row;
  listEdit?: ListEdit;
}

export interface RowChange extends PatchOptions<Record<string, unknown>> {
  type: 'create' | 'patch' | 'remove';
  /** The collection's. */
  path: string;
  id: string;
  /** A dot in a name reaches into a map, as in Firestore. */
  fields: Record<string, unknown>;
}

type Fields<Row> = Partial<Row> | Record<`${keyof Row & string}.${string}`, unknown>;

/** Stands in for the row until the server's own version arrives. */
export function createRow<Row>(
  { path }: Collection<Row>,
  row: NoInfer<Partial<Row>> & Identified,
): RowChange {
  return { type: 'create', path, id: row.id, fields: { ...row } };
}

export function patchRow<Row>(
  { path }: Collection<Row>,
  id: string,
  fields: NoInfer<Fields<Row>>,
  options?: NoInfer<PatchOptions<Row>>,
): RowChange {
  return { type: 'patch', path, id, fields, ...options } as RowChange;
}

export function removeRow({ path }: Collection<unknown>, id: string): RowChange {
  return { type: 'remove', path, id, fields: {} };
}
