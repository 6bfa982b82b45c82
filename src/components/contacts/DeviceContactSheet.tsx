// ─── Component: picks a number from the phone's own contacts ─────────────────

import { useState, type ReactElement, type ReactNode } from 'react';

import type { DeviceContact } from '#domain/contacts/deviceContacts';
import { SearchBox } from '../list/SearchBox';
import { Gutters } from '../ui/Gutters';
import { Monogram } from '../ui/Monogram';
import { Row } from '../ui/Row';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { DeviceContactList } from './DeviceContactList';

interface DeviceContactSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  /** The number comes as it is written in the address book. */
  onPick(picked: { name: string; number: string }): void;
}

export function DeviceContactSheet({ open, onClose, onPick }: DeviceContactSheetProps): ReactNode {
  const [search, setSearch] = useState('');

  function renderNumbers({ name, numbers }: DeviceContact): ReactElement {
    return (
      <Stack gap="row">
        {numbers.map(({ label, written }, place) => (
          <Row
            key={place}
            title={name}
            detail={label ? `${written} · ${label}` : written}
            leading={<Monogram name={name} size={40} />}
            onPress={() => {
              onClose();
              onPick({ name, number: written });
            }}
          />
        ))}
      </Stack>
    );
  }

  return (
    <Sheet tall open={open} title="Device contacts" onClose={onClose}>
      <Gutters>
        <SearchBox label="Search by name or number" value={search} onChange={setSearch} />
      </Gutters>
      <DeviceContactList search={search} renderRow={renderNumbers} />
    </Sheet>
  );
}
