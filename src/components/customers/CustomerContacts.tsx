// ─── Component: the Customers group of the Contacts tab ──────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Customer } from '#domain/model/customer';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { placeCall } from '../../services/calling/placeCall';
import { NumberRow } from '../contacts/NumberRow';
import { RoundButton } from '../ui/RoundButton';
import { Sheet } from '../ui/Sheet';
import { CustomerList } from './CustomerList';
import { CustomerRow } from './CustomerRow';

export function CustomerContacts({ search }: { search: string }): ReactNode {
  const navigation = useNavigation();
  const { country } = useAccount().company;
  const [calling, setCalling] = useState<Customer | null>(null);
  const close = (): void => setCalling(null);

  function renderRow(customer: Customer): ReactElement {
    const [number = '', ...others] = customer.numbers;
    return (
      <CustomerRow
        customer={customer}
        actions={
          <RoundButton
            icon="call-outline"
            label={`Call ${customer.name}`}
            onPress={() => (others.length > 0 ? setCalling(customer) : placeCall(number))}
          />
        }
        opens={number}
        onPress={() => navigation.navigate('History', { number, customerId: customer.id })}
      />
    );
  }

  return (
    <>
      <CustomerList
        search={search}
        renderRow={renderRow}
        firstStep={{ label: 'Add a customer', run: () => navigation.navigate('CustomerEditor') }}
      />
      {calling && (
        <Sheet open title={`Call ${calling.name}`} onClose={close}>
          {calling.numbers.map((e164, place) => (
            <NumberRow
              key={e164}
              number={displayNumber(e164, country)}
              label={place === 0 ? 'Main number' : 'Other number'}
              onCalled={close}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
