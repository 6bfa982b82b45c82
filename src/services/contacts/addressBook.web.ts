// ─── Service: contacts picked in a browser ───────────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ContactCard } from '#domain/contacts/deviceContacts';
import { useSessionStore } from '../../stores/sessionStore';
import { userStorageKey } from '../userStorage';
import type { AddressBook } from './addressBookContract';

interface PickedContact {
  name: string[];
  tel: string[];
}

/** The Contact Picker API, which TypeScript's DOM types lack. */
interface ContactPicker {
  select(fields: (keyof PickedContact)[], options: { multiple: true }): Promise<PickedContact[]>;
}

const { contacts: picker } = navigator as { contacts?: ContactPicker };

function storageKey(): string {
  return userStorageKey(useSessionStore.getState().userId ?? '', 'pickedContacts');
}

async function storedCards(): Promise<ContactCard[]> {
  return JSON.parse((await AsyncStorage.getItem(storageKey())) ?? '[]') as ContactCard[];
}

function toCard({ name: [name = ''], tel }: PickedContact): ContactCard {
  return { id: `${name} ${tel[0]}`, name, numbers: tel.map((written) => ({ label: '', written })) };
}

export const addressBook: AddressBook = {
  async read() {
    return { access: picker ? 'byPicking' : 'unsupported', cards: await storedCards() };
  },

  async request() {
    const picked = (await picker?.select(['name', 'tel'], { multiple: true })) ?? [];
    const cards = [...(await storedCards()), ...picked.map(toCard)];
    const distinct = new Map(cards.map((card) => [card.id, card]));
    await AsyncStorage.setItem(storageKey(), JSON.stringify([...distinct.values()]));
  },

  watch(onChange) {
    useSessionStore.subscribe(({ account }, before) => {
      if (account?.user.id !== before.account?.user.id) onChange();
    });
  },
};
