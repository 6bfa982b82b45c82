// ─── Service: what to call a number, outside React ───────────────────────────

import { displayNumber } from '#domain/phoneDisplay';
import { useDeviceContactsStore } from '../../stores/deviceContactsStore';
import { homeCountry, loadDeviceContacts } from './deviceContacts';

/** Answers at once. Just after a cold start, await `loadDeviceContacts` and ask again. */
export function partyName(storedNumber: string, fallbackName?: string | null): string {
  void loadDeviceContacts();
  const contactName = useDeviceContactsStore.getState().names.get(storedNumber);
  return contactName || fallbackName || displayNumber(storedNumber, homeCountry());
}
