// ─── Component: saves a number, for a new customer or a known one ────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useIsStranger } from '../../hooks/customers/useIsStranger';
import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';
import { Words } from '../ui/Words';
import { CustomerPicker } from './CustomerPicker';

interface SaveCustomerButtonProps {
  /** As calls store it. */
  number: string;
  /** What the carrier called them. */
  name?: string | null;
  /** As a round button, for a page's bar. */
  round?: boolean;
}

/** Shows nothing for a customer, a colleague or a withheld number. */
export function SaveCustomerButton({ number, name, round }: SaveCustomerButtonProps): ReactNode {
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const isStranger = useIsStranger(number);
  if (!isStranger) return null;

  function addNew(): void {
    setChoosing(false);
    navigation.navigate('CustomerEditor', name ? { number, name } : { number });
  }

  const opener = {
    icon: 'person-add-outline',
    label: 'Save as customer',
    onPress: () => setChoosing(true),
  } as const;
  return (
    <>
      {round ? <RoundButton {...opener} /> : <Button look="glass" {...opener} />}
      {choosing && (
        <CustomerPicker
          title="Save as customer"
          onPick={({ id }) => navigation.navigate('CustomerEditor', { customerId: id, number })}
          onClose={() => setChoosing(false)}
        >
          <Button icon="add" label="New customer" onPress={addNew} />
          <Words kind="section">Or add to an existing one</Words>
        </CustomerPicker>
      )}
    </>
  );
}
