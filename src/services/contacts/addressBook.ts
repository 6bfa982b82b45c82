// ─── Service: the phone's address book ───────────────────────────────────────

import {
  addContactsChangeListener,
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import { AppState } from 'react-native';

import type { ContactCard } from '#domain/contacts/deviceContacts';
import { useDeviceContactsStore } from '../../stores/deviceContactsStore';
import type { AddressBook } from './addressBookContract';

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

async function readCards(): Promise<ContactCard[]> {
  const entries = await Contact.getAllDetails(FIELDS);
  return entries.map(({ id, fullName, company, phones }) => ({
    id,
    name: fullName || company || '',
    numbers: (phones ?? []).flatMap(({ label, number }) =>
      number ? { label: label ?? '', written: number } : [],
    ),
  }));
}

export const addressBook: AddressBook = {
  async read() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return { access: 'granted', cards: await readCards() };
    return { access: canAskAgain ? 'unasked' : 'denied', cards: [] };
  },

  request: requestPermissionsAsync,

  watch(onChange) {
    // Access can be given in system settings, and Android refuses a listener until it has been.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') onChange();
    });
    const stopWaiting = useDeviceContactsStore.subscribe(({ access }) => {
      if (access !== 'granted') return;
      stopWaiting();
      returns.remove();
      addContactsChangeListener(onChange);
    });
  },
};
