// ─── Component: the phone's own contacts, to call from the business number ───

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { DeviceContact } from '#domain/contacts/deviceContacts';
import { numbersText } from '#domain/customers/customerText';
import { MAX_CUSTOMER_NUMBERS } from '#domain/model/customer';
import { Button } from '../ui/Button';
import { Monogram } from '../ui/Monogram';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { DeviceContactList } from './DeviceContactList';
import { NumberRow } from './NumberRow';

function outsideNumbersOf({ numbers }: DeviceContact): string[] {
  return numbers
    .flatMap(({ stored }) => (stored?.startsWith('+') ? stored : []))
    .slice(0, MAX_CUSTOMER_NUMBERS);
}

export function DeviceContacts({ search }: { search: string }): ReactNode {
  const navigation = useNavigation();
  const [opened, setOpened] = useState<DeviceContact | null>(null);
  const close = (): void => setOpened(null);

  function copyToCustomers(contact: DeviceContact): void {
    close();
    const number = outsideNumbersOf(contact).join(',');
    navigation.navigate('CustomerEditor', { name: contact.name, number });
  }

  function renderRow(contact: DeviceContact): ReactElement {
    return (
      <Row
        title={contact.name}
        detail={numbersText(contact.numbers.map(({ written }) => written))}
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
          {outsideNumbersOf(opened).length > 0 && (
            <Button
              look="glass"
              icon="person-add-outline"
              label="Copy to Customers"
              onPress={() => copyToCustomers(opened)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
