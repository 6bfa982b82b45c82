// ─── Admin: a receptionist's keys, and where each leads ──────────────────────

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { MenuChoice } from '#domain/model/callHandling';
import { useDestination } from '../../../hooks/admin/usePlaces';
import { Button } from '../../ui/Button';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { LinkRow } from '../../ui/LinkRow';
import { MenuSheet } from '../../ui/MenuSheet';
import { Sheet } from '../../ui/Sheet';
import { DigitTile } from '../DigitTile';
import { DestinationPicker, whatHappensAt, type Shelf } from '../pickers/DestinationField';
import type { ReceptionistControl } from './receptionistForm';

type OpenSheet = 'actions' | 'destination' | 'key' | null;

const KEYS = [...'1234567890'];

function inKeypadOrder(menu: MenuChoice[]): MenuChoice[] {
  return KEYS.flatMap((key) => menu.filter(({ digit }) => digit === key));
}

function withKeysSwapped(menu: MenuChoice[], one: string, other: string): MenuChoice[] {
  const swaps = { [one]: other, [other]: one };
  return menu.map((choice) => ({ ...choice, digit: swaps[choice.digit] ?? choice.digit }));
}

function ChoiceRow({ choice, onPress }: { choice: MenuChoice; onPress(): void }): ReactNode {
  const place = useDestination(choice);
  return (
    <LinkRow
      leading={<DigitTile digit={choice.digit} />}
      title={place?.name ?? '…'}
      detail={`Pressing ${choice.digit} ${whatHappensAt(choice, place)}`}
      onPress={onPress}
    />
  );
}

export function MenuField({ control }: { control: ReceptionistControl }): ReactNode {
  const { value: menu, onChange } = useController({ control, name: 'menu' }).field;
  const [digit, setDigit] = useState('1');
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const [shelf, setShelf] = useState<Shelf>('extension');
  const isFocused = useIsFocused();
  const isUsed = (key: string): boolean => menu.some((choice) => choice.digit === key);
  const freeKey = KEYS.find((key) => !isUsed(key));
  const others = menu.filter((choice) => choice.digit !== digit);
  const close = (): void => setSheet(null);

  function open(which: OpenSheet, key: string): void {
    setDigit(key);
    setSheet(which);
  }

  function change(choices: MenuChoice[]): void {
    close();
    onChange(inKeypadOrder(choices));
  }

  return (
    <>
      {menu.map((choice) => (
        <ChoiceRow
          key={choice.digit}
          choice={choice}
          onPress={() => open('actions', choice.digit)}
        />
      ))}
      {freeKey !== undefined && (
        <Button
          look="glass"
          icon="add"
          label="Add a choice"
          onPress={() => open('destination', freeKey)}
        />
      )}

      <MenuSheet
        open={sheet === 'actions'}
        title={`Key ${digit}`}
        onClose={close}
        items={[
          {
            icon: 'arrow-redo-outline',
            title: 'Change where it goes',
            run: () => setSheet('destination'),
          },
          { icon: 'keypad-outline', title: 'Move to another key', run: () => setSheet('key') },
          {
            icon: 'trash-outline',
            title: 'Remove from the menu',
            tone: 'danger',
            run: () => change(others),
          },
        ]}
      />
      <Sheet
        tall
        open={sheet === 'destination' && isFocused}
        title={`Pressing ${digit} goes to`}
        onClose={close}
      >
        <DestinationPicker
          chosen={menu.find((choice) => choice.digit === digit) ?? null}
          onPick={(destination) => change([...others, { ...destination, digit }])}
          shelf={shelf}
          onShelf={setShelf}
        />
      </Sheet>
      <ChoiceSheet
        open={sheet === 'key'}
        title="Move to"
        onClose={close}
        value={digit}
        choices={KEYS.map((key) => ({
          value: key,
          label: `Key ${key}`,
          detail: isUsed(key) && key !== digit ? 'In use: the two swap places' : undefined,
        }))}
        onChange={(key) => change(withKeysSwapped(menu, digit, key))}
      />
    </>
  );
}
