// ─── Hook: contacts that match the keys pressed so far ───────────────────────

import { useMemo } from 'react';

import type { Query } from '#domain/collection';
import { numbersForKeys, type DeviceContact } from '#domain/contacts/deviceContacts';
import type { NamedNumber } from '#domain/customers/customerText';
import type { Extension } from '#domain/model/extension';
import { isListed } from '#domain/people';
import { displayNumber } from '#domain/phoneDisplay';
import {
  extensionsByName,
  extensionsWithKeypadKey,
  extensionsWithSearchKey,
} from '#domain/queries/directory';
import { keypadKeyOf } from '#domain/search';
import { sortedAsStored } from '#domain/storedFormat';
import { useAccount } from '../../context/AccountContext';
import { withoutRepeats } from '../../utils/withoutRepeats';
import { useCustomerSuggestions } from '../customers/useCustomerSuggestions';
import { useLiveList } from '../data/useLiveList';
import { useSettled } from '../data/useSettled';
import { useDeviceContacts } from './useDeviceContacts';

const FEWEST_KEYS = 2;
const MOST_SUGGESTIONS = 8;

/** The directory's first page answers at once, and offline. The server searches the rest. */
function useMatchingExtensions(keys: string | null): Extension[] {
  const { company, user } = useAccount();
  const sorted = (query: Query<Extension>): Query<Extension> =>
    sortedAsStored(company, query, 'name');
  const firstPage = useLiveList(keys ? sorted(extensionsByName(company.id)) : null);
  const key = useSettled(keys && firstPage.hasMore ? keypadKeyOf(keys) : null);
  const spelled = useLiveList(key ? extensionsWithKeypadKey(company.id, key) : null);
  const numbered = useLiveList(key ? sorted(extensionsWithSearchKey(company.id, key)) : null);

  return useMemo(() => {
    if (!keys) return [];
    const found = [...numbered.rows, ...spelled.rows, ...firstPage.rows];
    const others = found.filter(isListed).filter(({ id }) => id !== user.extensionId);
    return withoutRepeats([
      ...others.filter(({ number }) => number === keys),
      ...others.filter(({ number }) => number.startsWith(keys)),
      ...others.filter(({ keypadKeys }) => keypadKeys.includes(keypadKeyOf(keys))),
    ]);
  }, [keys, firstPage.rows, spelled.rows, numbered.rows, user.extensionId]);
}

function suggestionsOf(contact: DeviceContact, keys: string): NamedNumber[] {
  return numbersForKeys(contact, keys).map(({ written }, place) => ({
    id: `${contact.id}:${place}`,
    name: contact.name,
    number: written,
    detail: written,
  }));
}

/** By keypad letters or by digits: colleagues first, then customers and the phone's own contacts. */
export function useDialSuggestions(digits: string): NamedNumber[] {
  const { country } = useAccount().company;
  const keys = digits.length >= FEWEST_KEYS ? digits : null;
  const extensions = useMatchingExtensions(keys);
  const customers = useCustomerSuggestions(keys, MOST_SUGGESTIONS);
  const { contacts } = useDeviceContacts();

  return useMemo(() => {
    if (!keys) return [];
    const colleagues = extensions.map(({ id, name, number }) => ({
      id,
      name,
      number,
      detail: displayNumber(number, country),
    }));
    const own = contacts.flatMap((contact) => suggestionsOf(contact, keys));
    return [...colleagues, ...customers, ...own].slice(0, MOST_SUGGESTIONS);
  }, [keys, extensions, customers, contacts, country]);
}
