// ─── Component: the phone's own contacts, to call from the business number ───

import { useState, type ReactElement, type ReactNode } from 'react';

import type { DeviceContact } from '#domain/contacts/deviceContacts';
import { Monogram } from '../ui/Monogram';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { DeviceContactList } from './DeviceContactList';
import { NumberRow } from './NumberRow';

function numbersText({ numbers: [first, ...others] }: DeviceContact): string | undefined {
  return others.length > 0 ? `${first?.written} and ${others.length} more` : first?.written;
}

export function DeviceContacts({ search }: { search: string }): ReactNode {
  const [opened, setOpened] = useState<DeviceContact | null>(null);
  const close = (): void => setOpened(null);

  function renderRow(contact: DeviceContact): ReactElement {
    return (
      <Row
        title={contact.name}
        detail={numbersText(contact)}
        leading={<Monogram name={contact.name} />}
        onPress={() => setOpened(contact)}
      />
    );
  }

  return (
    <>
      <DeviceContactList search={search} renderRow={renderRow} />
      {opened && (
        <Sheet open title={opened.name} onClose={close}>
          <Stack centred gap="row">
            <Monogram name={opened.name} size={76} />
            <Words kind="hint" tone="quiet" centred>
              They will see your business number when you call.
            </Words>
          </Stack>
          {opened.numbers.map(({ written, label }, place) => (
            <NumberRow key={place} number={written} label={label || 'Phone'} onCalled={close} />
          ))}
        </Sheet>
      )}
    </>
  );
}
