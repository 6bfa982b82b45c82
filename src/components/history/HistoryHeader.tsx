// ─── History: who it is, and the ways to reach them ──────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { Customer } from '#domain/model/customer';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useLastContact } from '../../hooks/history/useLatest';
import { useTextLines } from '../../hooks/texts/useTextLines';
import { placeCall } from '../../services/calling/placeCall';
import { PartyHeading } from '../call/PartyHeading';
import { SaveCustomerButton } from '../customers/SaveCustomerButton';
import { Fact } from '../ui/Fact';
import { MenuSheet } from '../ui/MenuSheet';
import { Pane } from '../ui/Pane';
import { RoundButton, type RoundButtonProps } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { lastContactText } from './historyText';

interface HistoryHeaderProps {
  /** The number that the history was opened for. */
  number: string;
  numbers: string[];
  customer: Customer | null;
}

interface ReachButtonProps extends Pick<RoundButtonProps, 'icon' | 'label' | 'fill'> {
  numbers: string[];
  onPick(number: string): void;
}

/** With several numbers, it asks which. */
function ReachButton({ numbers, onPick, ...button }: ReachButtonProps): ReactNode {
  const { country } = useAccount().company;
  const [choosing, setChoosing] = useState(false);
  const items = numbers.map((number) => ({
    icon: button.icon,
    title: displayNumber(number, country),
    run: () => onPick(number),
  }));

  return (
    <>
      <RoundButton
        {...button}
        captioned
        size={56}
        onPress={() => (items.length > 1 ? setChoosing(true) : items[0]?.run())}
      />
      <MenuSheet
        open={choosing}
        title={`${button.label} which number?`}
        items={items}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

export function HistoryHeader({ number, numbers, customer }: HistoryHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { user, company } = useAccount();
  const lastContact = useLastContact(numbers);
  const canText = useTextLines().rows.length > 0;
  const otherNumbers = numbers.filter((other) => other !== number);
  const facts = Object.entries({
    'Last spoke to': lastContact ? lastContactText(lastContact, user.extensionId) : '',
    'Also on': otherNumbers.map((other) => displayNumber(other, company.country)).join('\n'),
    'E-mail': customer?.email ?? '',
  }).filter(([, value]) => value !== '');

  return (
    <Stack gap="gutter">
      <PartyHeading number={number} name={customer?.name ?? null} size={64} />
      {customer?.detail ? (
        <Words centred selectable>
          {customer.detail}
        </Words>
      ) : null}
      {user.extensionId !== null && (
        <Stack across centred gap="xl">
          <ReachButton
            fill="success"
            icon="call"
            label="Call"
            numbers={numbers}
            onPick={placeCall}
          />
          {canText && (
            <ReachButton
              icon="chatbox-outline"
              label="Text"
              numbers={numbers}
              onPick={(to) => navigation.navigate('TextThread', { number: to })}
            />
          )}
          <ReachButton
            icon="print-outline"
            label="Fax"
            numbers={numbers}
            onPick={(to) => navigation.navigate('NewFax', { to })}
          />
        </Stack>
      )}
      {!customer && <SaveCustomerButton number={number} />}
      {facts.length > 0 && (
        <Pane>
          {facts.map(([name, value]) => (
            <Fact key={name} name={name} value={value} />
          ))}
        </Pane>
      )}
    </Stack>
  );
}
