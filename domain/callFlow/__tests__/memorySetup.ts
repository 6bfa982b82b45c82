// ─── Test support: a company's set-up held in memory ─────────────────────────

import type { Collection, Filter, Query } from '../../collection';
import type { Setup } from '../flow/flow';

function passes<Row>(row: Row, [field, operator, value]: Filter<Row>) {
  if (operator === '==') return row[field] === value;
  if (operator === 'in') return (value as unknown[]).includes(row[field]);
  if (operator === 'array-contains') return (row[field] as unknown[]).includes(value);
  if (operator === '<') return (row[field] as number) < (value as number);
  if (operator === '>') return (row[field] as string) > (value as string);
  throw new Error(`The call flow is not expected to use ${operator}.`);
}

export class MemorySetup implements Setup {
  private readonly collections = new Map<string, Map<string, unknown>>();

  rowsOf<Row>({ path }: Collection<Row>) {
    if (!this.collections.has(path)) this.collections.set(path, new Map());
    return this.collections.get(path) as Map<string, Row>;
  }

  /** The row itself is kept, so a test changes the set-up by changing the row. */
  put<Row extends { id: string }>(collection: Collection<Row>, row: Row) {
    this.rowsOf(collection).set(row.id, row);
    return row;
  }

  async find<Row>(collection: Collection<Row>, id: string) {
    if (!/^[^/]+$/.test(id)) throw new Error(`Firestore would reject the id "${id}".`);
    return this.rowsOf(collection).get(id);
  }

  async list<Row>({ from, where = [], orderBy = [] }: Query<Row>, limit: number) {
    const rows = [...this.rowsOf(from).values()].filter((row) =>
      where.every((filter) => passes(row, filter)),
    );
    for (const [field, direction] of [...orderBy].reverse()) {
      rows.sort((a, b) => Number(a[field] > b[field]) - Number(a[field] < b[field]));
      if (direction === 'desc') rows.reverse();
    }
    return rows.slice(0, limit);
  }

  async count<Row>(query: Query<Row>) {
    return (await this.list(query, Infinity)).length;
  }

  async urlOf(mediaKey: string) {
    return `https://media.example/${mediaKey}`;
  }

  async hashCode(code: string, salt: string) {
    return salt + code;
  }

  markOfNumber(_meeting: unknown, number: string) {
    return `mark${number}`;
  }

  async conferenceSize() {
    return 0;
  }

  rateWindowId(key: string) {
    return key;
  }
}
