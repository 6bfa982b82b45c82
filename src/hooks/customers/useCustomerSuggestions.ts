// ─── Hook: customers that match the keys pressed on the dialpad ──────────────

import { useMemo } from 'react';

import { customerSearchKeyOf, numbersHolding } from '#domain/customers/customerSearch';
import { namedNumbers, type NamedNumber } from '#domain/customers/customerText';
import {
  customersByName,
  customersWithKeypadKey,
  customersWithSearchKey,
} from '#domain/queries/customers';
import { keypadKeyOf } from '#domain/search';
import { useAccount } from '../../context/AccountContext';
import { withoutRepeats } from '../../utils/withoutRepeats';
import { useLiveList } from '../data/useLiveList';
import { THUMB_PAUSE_MS, useSettled } from '../data/useSettled';

/** The keys 0 and 1 have no letters. */
const SPELLS_LETTERS = /^[2-9]+$/;

/** The first page of customers answers at once, and offline. The server searches the rest. */
export function useCustomerSuggestions(keys: string | null, most: number): NamedNumber[] {
  const { id, country } = useAccount().company;
  const firstPage = useLiveList(keys ? customersByName(id) : null);
  const asked = useSettled(keys && firstPage.hasMore ? keys : '', THUMB_PAUSE_MS);
  const numberKey = customerSearchKeyOf(asked);
  const numbered = useLiveList(numberKey ? customersWithSearchKey(id, numberKey) : null, most);
  const spelled = useLiveList(
    SPELLS_LETTERS.test(asked) ? customersWithKeypadKey(id, keypadKeyOf(asked)) : null,
    most,
  );

  return useMemo(() => {
    if (!keys) return [];
    return withoutRepeats([...spelled.rows, ...numbered.rows, ...firstPage.rows]).flatMap(
      (customer) => {
        const isSpelled = customer.keypadKeys.includes(keypadKeyOf(keys));
        const numbers = isSpelled ? customer.numbers : numbersHolding(customer, keys);
        return namedNumbers(customer, numbers, country);
      },
    );
  }, [keys, firstPage.rows, spelled.rows, numbered.rows, country]);
}
