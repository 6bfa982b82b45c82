// ─── Import: the kinds of list ───────────────────────────────────────────────

import { PEOPLE_LIST } from '../admin/peopleList';
import { CUSTOMER_LIST } from '../customers/customerList';
import type { ListFormat } from './listFormat';

export const LIST_KINDS = ['people', 'customers'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const LIST_FORMATS: Record<ListKind, ListFormat> = {
  people: PEOPLE_LIST,
  customers: CUSTOMER_LIST,
};
