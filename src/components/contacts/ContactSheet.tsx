// ─── Component: picks a number of a customer or of a device contact ──────────

import { useState, type ReactElement, type ReactNode } from 'react';

import type { DeviceContact } from '#domain/contacts/deviceContacts';
import { numbersMatching } from '#domain/customers/customerSearch';
import { namedNumbers, type NamedNumber } from '#domain/customers/customerText';
import type { Customer } from '#domain/model/customer';
import { useAccount } from '../../context/AccountContext';
import { CustomerList } from '../customers/CustomerList';
import { SearchBox } from '../list/SearchBox';
import { Gutters } from '../ui/Gutters';
import { Monogram } from '../ui/Monogram';
import { Row } from '../ui/Row';
import { Segments } from '../ui/Segments';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { DeviceContactList } from './DeviceContactList';

interface ContactSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  /** The number comes as people write it. */
  onPick(picked: { name: string; number: string }): void;
}

const GROUPS = [
  { value: 'customers', label: 'Customers' },
  { value: 'device', label: 'Device contacts' },
] as const;

type Group = (typeof GROUPS)[number]['value'];

export function ContactSheet({ open, onClose, onPick }: ContactSheetProps): ReactNode {
  const { country } = useAccount().company;
  const [group, setGroup] = useState<Group>('customers');
  const [search, setSearch] = useState('');

  // The name of a personal contact must not go out in a search for customers.
  function changeGroup(next: Group): void {
    setSearch('');
    setGroup(next);
  }

  function renderNumbers(numbers: Omit<NamedNumber, 'id'>[]): ReactElement {
    return (
      <Stack gap="row">
        {numbers.map(({ name, number, detail }, place) => (
          <Row
            key={place}
            title={name}
            detail={detail}
            leading={<Monogram name={name} size={40} />}
            onPress={() => {
              onClose();
              onPick({ name, number });
            }}
          />
        ))}
      </Stack>
    );
  }

  function renderCustomer(customer: Customer): ReactElement {
    const numbers = namedNumbers(customer, numbersMatching(customer, search), country);
    return renderNumbers(numbers.map((each) => ({ ...each, number: each.detail })));
  }

  function renderDeviceContact({ name, numbers }: DeviceContact): ReactElement {
    return renderNumbers(
      numbers.map(({ label, written }) => ({
        name,
        number: written,
        detail: label ? `${written} · ${label}` : written,
      })),
    );
  }

  return (
    <Sheet tall open={open} title="Contacts" onClose={onClose}>
      <Gutters>
        <Segments<Group>
          label="Contact group"
          segments={GROUPS}
          value={group}
          onChange={changeGroup}
        />
        <SearchBox label="Search by name or number" value={search} onChange={setSearch} />
      </Gutters>
      {group === 'customers' ? (
        <CustomerList search={search} renderRow={renderCustomer} />
      ) : (
        <DeviceContactList search={search} renderRow={renderDeviceContact} />
      )}
    </Sheet>
  );
}
