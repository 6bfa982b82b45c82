// ─── Hook: the phone's own contacts ──────────────────────────────────────────

import { useEffect } from 'react';

import { loadDeviceContacts } from '../../services/contacts/deviceContacts';
import { useDeviceContactsStore } from '../../stores/deviceContactsStore';

export function useDeviceContacts(): ReturnType<typeof useDeviceContactsStore.getState> {
  useEffect(() => void loadDeviceContacts(), []);
  return useDeviceContactsStore();
}
