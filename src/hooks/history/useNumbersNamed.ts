// ─── Hook: the numbers that a typed name or number stands for ────────────────

import { useMemo } from 'react';

import { MOST_VALUES_IN_A_FILTER } from '#domain/collection';
import { significantDigits } from '#domain/contacts/deviceContacts';
import { customerSearchKeyOf, numbersMatching } from '#domain/customers/customerSearch';
import { partyKeyOf, wholeNumberIn } from '#domain/history/partySearch';
import { customersWithSearchKey } from '#domain/queries/customers';
import { extensionsWithSearchKey } from '#domain/queries/directory';
import { matchesSearch } from '#domain/search';
import { sortedAsStored } from '#domain/storedFormat';
import { useAccount } from '../../context/AccountContext';
import { useDeviceContacts } from '../contacts/useDeviceContacts';
import { useLiveList } from '../data/useLiveList';
import { statusOfAll, type LiveStatus } from '../data/useLiveSource';

interface NamedNumbers extends LiveStatus {
  /** As calls store them, and no more than one query can ask for. */
  numbers: string[];
  /** So many people have the name that some were left out. */
  isPartial: boolean;
}

const MOST_CUSTOMERS = 8;
const MOST_COLLEAGUES = 4;

export function useNumbersNamed(search: string): NamedNumbers {
  const { company } = useAccount();
  const { names } = useDeviceContacts();
  const key = significantDigits(search) ? undefined : partyKeyOf(search);
  const customerKey = key && customerSearchKeyOf(search);
  const customers = useLiveList(
    customerKey ? customersWithSearchKey(company.id, customerKey) : null,
    MOST_CUSTOMERS,
  );
  const colleagues = useLiveList(
    key ? sortedAsStored(company, extensionsWithSearchKey(company.id, key), 'name') : null,
    MOST_COLLEAGUES,
  );
  const onDevice = useMemo(
    () => (key ? [...names].filter(([, name]) => matchesSearch(name, search)) : []),
    [key, names, search],
  );

  const whole = wholeNumberIn(search, company.country);
  const numbers = new Set([
    ...(whole ? [whole] : []),
    ...colleagues.rows
      .filter(({ name }) => matchesSearch(name, search))
      .map(({ number }) => number),
    ...customers.rows.flatMap((customer) => numbersMatching(customer, search)),
    ...onDevice.map(([number]) => number),
  ]);
  return {
    ...statusOfAll([customers, colleagues]),
    numbers: [...numbers].slice(0, MOST_VALUES_IN_A_FILTER),
    isPartial: customers.hasMore || colleagues.hasMore || numbers.size > MOST_VALUES_IN_A_FILTER,
  };
}
