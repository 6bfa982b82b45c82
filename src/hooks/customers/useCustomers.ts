// ─── Hook: the customers, searched by name, organisation or number ───────────

import { useMemo } from 'react';

import { customerSearchKeyOf, numbersMatching } from '#domain/customers/customerSearch';
import type { Customer } from '#domain/model/customer';
import { customersByName, customersWithSearchKey } from '#domain/queries/customers';
import { byName } from '#domain/search';
import { useAccount } from '../../context/AccountContext';
import { withoutRepeats } from '../../utils/withoutRepeats';
import { nothingToFetch } from '../data/fixedList';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { THUMB_PAUSE_MS, useSettled } from '../data/useSettled';

export interface FoundCustomers extends LiveRows<Customer> {
  /** A search reads one page, and the next only when asked. Null when there is no next. */
  lookFurther: (() => void) | null;
}

/** Small, since every pause in the typing fetches a page, and a number has many pauses. */
const PAGE_SIZES = { name: 10, number: 5 };

/** A null search asks for nothing. */
export function useCustomers(search: string | null): FoundCustomers {
  const { company } = useAccount();
  const atHand = useLiveList(search === null ? null : customersByName(company.id));
  const wantedKey = search && atHand.hasMore ? customerSearchKeyOf(search) : undefined;
  // The text settles, not its key: a space changes no key, and would pass for a pause.
  const key = customerSearchKeyOf(useSettled(search && wantedKey ? search : '', THUMB_PAUSE_MS));
  const pageSize = key && /^\d+$/.test(key) ? PAGE_SIZES.number : PAGE_SIZES.name;
  const asked = useLiveList(key ? customersWithSearchKey(company.id, key) : null, pageSize);

  return useMemo(() => {
    if (!search) return { ...atHand, lookFurther: null };

    const rows = withoutRepeats([...asked.rows, ...atHand.rows])
      .filter((customer) => numbersMatching(customer, search).length > 0)
      .sort(byName);
    if (!wantedKey) return { ...atHand, rows, lookFurther: null };
    return {
      ...asked,
      rows,
      loading: asked.loading || key !== wantedKey,
      hasMore: false,
      loadMore: nothingToFetch,
      lookFurther: asked.hasMore ? asked.loadMore : null,
    };
  }, [atHand, asked, search, key, wantedKey]);
}
