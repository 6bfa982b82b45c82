// ─── Scripts: derives firestore.indexes.json from domain/queries ─────────────

import { readdirSync } from 'node:fs';

import { collectionName, type Collection, type Query } from '#domain/collection';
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

async function exportsIn(folder: string): Promise<unknown[]> {
  const files = readdirSync(fromRoot(folder)).filter((name) => name.endsWith('.ts'));
  const modules = await Promise.all(files.sort().map((name) => import(fromRoot(folder, name))));
  return modules
    .flatMap((module: object) => Object.entries(module).sort(([a], [b]) => a.localeCompare(b)))
    .map(([, value]) => value);
}

/** Each function in domain/queries has one shape, whatever it is called with. */
export async function declaredQueries(): Promise<AnyQuery[]> {
  return (await exportsIn('domain/queries'))
    .filter((declare) => typeof declare === 'function')
    .map((declare) => declare(...Array.from({ length: declare.length }, () => 'any')));
}

async function ttlPolicies(): Promise<object[]> {
  return (await exportsIn('domain/model'))
    .filter((value): value is Collection<unknown> => 'ttlField' in Object(value))
    .map((collection) => ({
      collectionGroup: collectionName(collection),
      fieldPath: collection.ttlField,
      ttl: true,
      // Nothing queries it, and an index on a rising time slows a collection's writes.
      indexes: [],
    }));
}

export async function assembleIndexes(): Promise<string> {
  const needed = (await declaredQueries()).flatMap((query) => indexFor(query) ?? []);
  const distinct = [...new Map(needed.map((index) => [JSON.stringify(index), index])).values()];

  const indexes = distinct.filter(({ fields }) => fields.length > 1);
  const groupWideFields = distinct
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
  const fieldOverrides = [...groupWideFields, ...(await ttlPolicies())];
  return `${JSON.stringify({ indexes, fieldOverrides }, null, 2)}\n`;
}
