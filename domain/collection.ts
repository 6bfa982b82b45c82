// ─── Domain: collections and queries as plain data ───────────────────────────

/** A Firestore collection's path, tagged with the type of its documents. */
export interface Collection<Row> {
  path: string;
  /** Never set: it only carries the type. */
  row?: Row;
  /** The field of Firestore's TTL policy. The build finds it on any export of domain/model. */
  ttlField?: keyof Expiring;
}

export interface Expiring {
  /** When Firestore may delete the row, which can be a day later. It is read as milliseconds. */
  expireAt?: Date | number;
}

/** Ids become path segments and media keys, so they hold no separators. */
export const ID_PATTERN = /^[A-Za-z0-9][\w.-]{0,127}$/;

export interface Identified {
  id: string;
}

export type FilterOperator = '==' | 'in' | 'array-contains' | '<' | '<=' | '>' | '>=';

export type Filter<Row> = [field: keyof Row & string, operator: FilterOperator, value: unknown];

/** What a filter compares a server timestamp with. A Date would not survive being stored as JSON. */
export interface StoredTime {
  instant: number;
}

export function isStoredTime(value: unknown): value is StoredTime {
  return 'instant' in Object(value);
}

export function filterForFirestore<Row>([field, operator, value]: Filter<Row>): Filter<Row> {
  return [field, operator, isStoredTime(value) ? new Date(value.instant) : value];
}

export type Ordering<Row> = [field: keyof Row & string, direction: 'asc' | 'desc'];

/** Being plain data, a query is also its own cache key and the source of its index. */
export interface Query<Row> {
  from: Collection<Row>;
  /** Server only: search every collection of this name, in all companies. */
  everywhere?: true;
  where?: Filter<Row>[];
  orderBy?: Ordering<Row>[];
}

export function narrowed<Row>(query: Query<Row>, ...filters: Filter<Row>[]): Query<Row> {
  return { ...query, where: [...(query.where ?? []), ...filters] };
}

export function companyCollection<Row>(name: string): (companyId: string) => Collection<Row> {
  return (companyId) => ({ path: `companies/${companyId}/${name}` });
}

export function collectionName({ path }: Collection<unknown>): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The most values that Firestore takes for `in`. */
export const MOST_VALUES_IN_A_FILTER = 30;
