// ─── Send queue: how an area declares what its operations do to rows ─────────

import type { InputOf, OperationName } from '#domain/api/catalogue';
import type { RowChange } from '../data/rowChanges';
import type { ItemContext } from './sender';

/** An operation that changes no row of the user's needs no entry. */
export type OperationChanges = {
  [Name in OperationName]?: (input: InputOf<Name>, item: ItemContext) => RowChange[];
};
