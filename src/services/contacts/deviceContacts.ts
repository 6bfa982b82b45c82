// ─── Service: reads the address book into memory ─────────────────────────────

import { getLocales } from 'expo-localization';

import {
  toDeviceContact,
  type ContactCard,
  type DeviceContact,
} from '#domain/contacts/deviceContacts';
import { useDeviceContactsStore } from '../../stores/deviceContactsStore';
import { useSessionStore } from '../../stores/sessionStore';
import { addressBook } from './addressBook';

const CARDS_PER_TURN = 100;

let reading: Promise<void> | undefined;

/** A call can wake the app before the account has loaded. */
export function homeCountry(): string {
  return useSessionStore.getState().account?.company.country ?? getLocales()[0].regionCode ?? '';
}

/** Reading thousands of numbers takes seconds on a phone, so touches get a turn in between. */
async function toContacts(cards: ContactCard[]): Promise<DeviceContact[]> {
  const country = homeCountry();
  const contacts: DeviceContact[] = [];
  for (const card of cards) {
    if (!card.name || card.numbers.length === 0) continue;
    contacts.push(toDeviceContact(card, country));
    if (contacts.length % CARDS_PER_TURN === 0) await new Promise((next) => setTimeout(next));
  }
  const collator = new Intl.Collator();
  return contacts.sort((a, b) => collator.compare(a.name, b.name));
}

async function read(): Promise<void> {
  const { access, cards } = await addressBook.read();
  const contacts = await toContacts(cards);
  const names = new Map<string, string>();
  for (const { name, numbers } of contacts) {
    for (const { stored } of numbers) if (stored) names.set(stored, name);
  }
  useDeviceContactsStore.setState({ access, contacts, names });
}

/** One read at a time. After a failed one, the Contacts tab offers to ask again. */
function reread(): Promise<void> {
  reading = Promise.resolve(reading)
    .then(read)
    .catch(() => useDeviceContactsStore.setState({ access: 'unasked' }));
  return reading;
}

/** Reads them the first time, without prompting, and keeps them fresh from then on. */
export function loadDeviceContacts(): Promise<void> {
  if (reading) return reading;
  addressBook.watch(reread);
  return reread();
}

export async function requestDeviceContacts(): Promise<void> {
  await addressBook.request();
  await reread();
}
