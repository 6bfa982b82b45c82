// ─── Scripts: derives firestore.indexes.json from domain/queries ─────────────

import { readdirSync } from 'node:fs';

import { collectionName, type Query } from '#domain/collection';
import { fromRoot } from './paths';

type AnyQuery = Query<Record<string, unknown>>;

type IndexField = { fieldPath: string } & ({ order: string } | { arrayConfig: 'CONTAINS' });

export interface Index {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: IndexField[];
}

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const RANGES = ['<', '<=', '>', '>='];

/** Undefined when Firestore's automatic single-field indexes already serve the query. */
export function indexFor({
  from,
  everywhere,
  where = [],
  orderBy = [],
}: AnyQuery): Index | undefined {
  const matched = where
    .filter(([, operator]) => !RANGES.includes(operator))
    .map(([fieldPath, operator]): IndexField =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: ORDERS.asc },
    );

  // Firestore also sorts, ascending, by any field that a range is on.
  const directions = new Map(orderBy);
  for (const [field, operator] of where) {
    if (RANGES.includes(operator) && !directions.has(field)) directions.set(field, 'asc');
  }
  const sorted = [...directions].map(([fieldPath, way]) => ({ fieldPath, order: ORDERS[way] }));

  const fields = [...matched, ...sorted];
  if (!everywhere && (sorted.length === 0 || fields.length === 1)) return undefined;
  return {
    collectionGroup: collectionName(from),
    queryScope: everywhere ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields,
  };
}

/** Each function in domain/queries has one shape, whatever it is called with. */
export async function declaredQueries(): Promise<AnyQuery[]> {
  const files = readdirSync(fromRoot('domain/queries')).filter((name) => name.endsWith('.ts'));
  const modules = await Promise.all(
    files.sort().map((name) => import(fromRoot('domain/queries', name))),
  );
  return modules
    .flatMap((module: object) => Object.entries(module).sort(([a], [b]) => a.localeCompare(b)))
    .filter(([, declare]) => typeof declare === 'function')
    .map(([, declare]) => declare(...Array.from({ length: declare.length }, () => 'any')));
}

export async function assembleIndexes(): Promise<string> {
  const needed = (await declaredQueries()).flatMap((query) => indexFor(query) ?? []);
  const distinct = [...new Map(needed.map((index) => [JSON.stringify(index), index])).values()];

  const indexes = distinct.filter(({ fields }) => fields.length > 1);
  const fieldOverrides = distinct
    .filter(({ fields }) => fields.length === 1)
    .flatMap(({ collectionGroup, fields }) =>
      fields.map(({ fieldPath, ...kind }) => ({
        collectionGroup,
        fieldPath,
        // An override replaces the automatic indexes, so it restates them.
        indexes: [
          { queryScope: 'COLLECTION', order: ORDERS.asc },
          { queryScope: 'COLLECTION', order: ORDERS.desc },
          { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
          { queryScope: 'COLLECTION_GROUP', ...kind },
        ],
      })),
    );
  return `${JSON.stringify({ indexes, fieldOverrides }, null, 2)}\n`;
}
