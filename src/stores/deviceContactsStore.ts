// ─── Store: the phone's own contacts, which are not uploaded ─────────────────

import { create } from 'zustand';

import type { DeviceContact } from '#domain/contacts/deviceContacts';

/** A browser has no standing access: it is `byPicking` where it has a picker, else `unsupported`. */
export type ContactAccess = 'unasked' | 'granted' | 'denied' | 'byPicking' | 'unsupported';

interface DeviceContactsState {
  /** Null until the address book has been read. */
  access: ContactAccess | null;
  contacts: DeviceContact[];
  /** By E.164 or extension number. */
  names: Map<string, string>;
}

export const useDeviceContactsStore = create<DeviceContactsState>(() => ({
  access: null,
  contacts: [],
  names: new Map(),
}));
