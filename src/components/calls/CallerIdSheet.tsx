// ─── Calls: choosing the number that people see ──────────────────────────────

import type { ReactNode } from 'react';

import type { PhoneNumber } from '#domain/model/phoneNumber';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useCallerIds } from '../../hooks/calls/useCallerIds';
import { useAction } from '../../hooks/data/useAction';
import { changePreferences } from '../../services/session/preferences';
import { Blank } from '../ui/Blank';
import { ChoiceSheet, type Choice } from '../ui/ChoiceSheet';
import { Sheet, type SheetProps } from '../ui/Sheet';

const TITLE = 'The number people see';

function choiceOf({ e164, label, route }: PhoneNumber, country: string): Choice<string> {
  const isOwn = route === 'extension';
  return {
    value: e164,
    label: displayNumber(e164, country),
    detail: label || (isOwn ? 'Your direct line' : 'Company number'),
    icon: isOwn ? 'person-outline' : 'business-outline',
  };
}

export function CallerIdSheet(sheet: Pick<SheetProps, 'open' | 'onClose'>): ReactNode {
  const { country } = useAccount().company;
  const { numbers, current, loading } = useCallerIds();
  const choose = useAction((callerId: string) => changePreferences({ callerId }));

  if (numbers.length === 0 && !loading) {
    return (
      <Sheet {...sheet} title={TITLE}>
        <Blank
          icon="call-outline"
          title="No business number yet"
          hint="You can call colleagues now. To call outside, ask your admin for a number."
        />
      </Sheet>
    );
  }
  return (
    <ChoiceSheet
      {...sheet}
      title={TITLE}
      choices={numbers.map((number) => choiceOf(number, country))}
      value={current?.e164}
      onChange={choose.run}
    />
  );
}
