// ─── Service: what each platform's address book offers ───────────────────────

import type { ContactCard } from '#domain/contacts/deviceContacts';
import type { ContactAccess } from '../../stores/deviceContactsStore';

export interface AddressBook {
  /** Never prompts. */
  read(): Promise<{ access: ContactAccess; cards: ContactCard[] }>;
  /** Shows the system's permission prompt, or its picker. */
  request(): Promise<unknown>;
  /** Calls back, for as long as the app runs, whenever `read` may give something new. */
  watch(onChange: () => void): void;
}
