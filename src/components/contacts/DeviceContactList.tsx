// ─── Component: the phone's own contacts, or how to get at them ──────────────

import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { matchesContact, type DeviceContact } from '#domain/contacts/deviceContacts';
import { useDeviceContacts } from '../../hooks/contacts/useDeviceContacts';
import { fixedList } from '../../hooks/data/fixedList';
import { requestDeviceContacts } from '../../services/contacts/deviceContacts';
import type { ContactAccess } from '../../stores/deviceContactsStore';
import { showFailure } from '../../stores/toastStore';
import { SPACE } from '../../theme/metrics';
import { LiveList } from '../list/LiveList';
import { Waiting, type BlankProps } from '../ui/Blank';
import { Button } from '../ui/Button';

interface DeviceContactListProps {
  search: string;
  renderRow(contact: DeviceContact): ReactElement;
}

function request(): void {
  requestDeviceContacts().catch(showFailure);
}

export const NO_MATCH: BlankProps = {
  icon: 'search',
  title: 'Nobody found',
  hint: 'Try another part of the name or number.',
};

const WITHOUT_CONTACTS: Record<ContactAccess, BlankProps> = {
  unasked: {
    icon: 'phone-portrait-outline',
    title: 'Call your own contacts',
    hint: 'Ring them from your business number, and see their names when they call. None leaves this phone unless you copy it to Customers.',
    action: { label: 'Allow access', run: request },
  },
  denied: {
    icon: 'lock-closed-outline',
    title: 'Contacts are switched off',
    hint: 'Allow Dialfinch to read your contacts in Settings. None leaves this phone unless you copy it to Customers.',
    action: { label: 'Open Settings', run: () => void Linking.openSettings() },
  },
  granted: {
    icon: 'person-outline',
    title: 'No contacts with a number',
    hint: 'People you add to this phone’s address book appear here.',
  },
  byPicking: {
    icon: 'person-add-outline',
    title: 'Bring your own contacts',
    hint: 'A browser shares only the contacts that you choose. None leaves this device unless you copy it to Customers.',
    action: { label: 'Choose contacts', run: request },
  },
  unsupported: {
    icon: 'phone-portrait-outline',
    title: 'This browser has no address book',
    hint: 'Open Dialfinch on your phone to call your own contacts from your business number.',
  },
};

export function DeviceContactList({ search, renderRow }: DeviceContactListProps): ReactNode {
  const { access, contacts } = useDeviceContacts();
  const wanted = useDeferredValue(search);
  const rows = useMemo(
    () => contacts.filter((contact) => matchesContact(contact, wanted)),
    [contacts, wanted],
  );

  if (!access) return <Waiting />;
  return (
    <LiveList
      list={fixedList(rows)}
      renderRow={renderRow}
      empty={contacts.length > 0 ? NO_MATCH : WITHOUT_CONTACTS[access]}
      ListFooterComponent={
        access === 'byPicking' ? (
          <Button look="glass" label="Choose more contacts" onPress={request} style={styles.more} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ more: { marginTop: SPACE.gutter } });
