// ─── Service: a query's rows as they will be once the server has caught up ───

import {
  isStoredTime,
  type Filter,
  type FilterOperator,
  type Identified,
  type Ordering,
  type Query,
} from '#domain/collection';
import type { ListEdit, RowChange } from './rowChanges';
import { listEntry, UNSENT_MARKS, type Unsent, type UnsentFields } from './unsent';

export interface UnconfirmedChange extends RowChange {
  /** Null once the server has it, while the listeners have yet to hear. */
  unsent: Unsent | null;
}

type Fields = Record<string, unknown>;

/** Orders values of one type as Firestore does, with null first. */
function compare(a: unknown, b: unknown): number {
  if (a === null || b === null) return Number(b === null) - Number(a === null);
  return Number((a as number) > (b as number)) - Number((a as number) < (b as number));
}

function range(accepts: (order: number) => boolean): (held: unknown, bound: unknown) => boolean {
  return (held, bound) => held !== null && held !== undefined && accepts(compare(held, bound));
}

const OPERATORS: Record<FilterOperator, (held: unknown, wanted: unknown) => boolean> = {
  '==': (held, wanted) => held === wanted,
  in: (held, wanted) => (wanted as unknown[]).includes(held),
  'array-contains': (held, wanted) => Array.isArray(held) && held.includes(wanted),
  '<': range((order) => order < 0),
  '<=': range((order) => order <= 0),
  '>': range((order) => order > 0),
  '>=': range((order) => order >= 0),
};

function passes(row: Fields, filters: Filter<Fields>[] = []): boolean {
  return filters.every(([field, operator, value]) =>
    OPERATORS[operator](row[field], isStoredTime(value) ? value.instant : value),
  );
}

function inOrderOf(orderBy: Ordering<Fields>[] = []): (a: Fields, b: Fields) => number {
  return (a, b) => {
    for (const [field, direction] of orderBy) {
      const order = compare(a[field], b[field]);
      if (order !== 0) return direction === 'asc' ? order : -order;
    }
    return 0;
  };
}

function updated(map: Fields, field: string, update: (held: unknown) => unknown): Fields {
  const [name = field, ...inner] = field.split('.');
  if (inner.length === 0) return { ...map, [name]: update(map[name]) };
  return { ...map, [name]: updated((map[name] ?? {}) as Fields, inner.join('.'), update) };
}

function withListEdit(row: Fields, { field, value, included }: ListEdit): Fields {
  return updated(row, field, (held = []) => {
    const list = held as string[];
    if (!included) return list.filter((other) => other !== value);
    return list.includes(value) ? list : [...list, value];
  });
}

function patched(row: Fields, { fields, listEdit }: RowChange): Fields {
  return Object.entries(fields).reduce(
    (result, [field, value]) => updated(result, field, () => value),
    listEdit ? withListEdit(row, listEdit) : row,
  );
}

function fieldsTouchedBy({ fields, listEdit }: RowChange): string[] {
  const listed = listEdit ? [listEdit.field, listEntry(listEdit.field, listEdit.value)] : [];
  return [...Object.keys(fields), ...listed];
}

function changedRow(stored: Fields | undefined, changes: UnconfirmedChange[]): Fields | undefined {
  const marks: UnsentFields[] = [];
  let row = stored;
  for (const change of changes) {
    if (change.type === 'remove') return undefined;
    row ??= change.type === 'create' ? change.fields : change.before;
    if (!row || !passes(row, change.onlyIf)) continue;

    if (change.type === 'patch') row = patched(row, change);
    if (change.unsent) marks.push({ unsent: change.unsent, fields: fieldsTouchedBy(change) });
  }
  return row && { ...row, [UNSENT_MARKS]: marks };
}

/** Takes the changes oldest first. Rows that none of them touches stay the same objects. */
export function applyChanges<Row extends Identified>(
  query: Query<Row>,
  rows: Row[],
  changes: UnconfirmedChange[],
): Row[] {
  const relevant = changes.filter(({ path }) => path === query.from.path);
  if (relevant.length === 0) return rows;

  const byId = new Map(rows.map((row) => [row.id, row as Fields]));
  for (const id of new Set(relevant.map((change) => change.id))) {
    const row = changedRow(
      byId.get(id),
      relevant.filter((change) => change.id === id),
    );
    if (row && passes(row, query.where)) byId.set(id, row);
    else byId.delete(id);
  }
  return [...byId.values()].sort(inOrderOf(query.orderBy)) as Row[];
}
