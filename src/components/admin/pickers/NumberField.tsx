// ─── Admin: choosing one of the company's numbers ────────────────────────────

import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { displayNumber } from '../../../../domain/phoneDisplay';
import { useAccount } from '../../../context/AccountContext';
import { useCompanyNumbers } from '../../../hooks/admin/useSetUpLists';
import type { Binding } from '../../form/Labelled';
import { EXPLANATIONS } from '../explanations';
import { ROUTE_CHOICES } from '../numbers/routeChoices';
import { OptionList } from './OptionList';
import { PickerField, type Optional } from './PickerField';

const NO_NUMBERS = { ...EXPLANATIONS.number, hint: 'Get one in Admin, under Phone numbers.' };

export function NumberField<Values extends FieldValues, Valid>(
  binding: Binding<Values, Valid> & Optional,
): ReactNode {
  const { country } = useAccount().company;
  const chosen: string | null = useWatch({ control: binding.control, name: binding.name });
  const numbers = useCompanyNumbers();
  const rows = numbers.rows.map(({ id, label, route }) => ({
    id,
    name: displayNumber(id, country),
    detail: [label, `Now goes to: ${ROUTE_CHOICES[route].label.toLowerCase()}`]
      .filter(Boolean)
      .join(' · '),
  }));

  return (
    <PickerField {...binding} shown={chosen ? displayNumber(chosen, country) : undefined}>
      {({ pick }) => (
        <OptionList
          options={{ ...numbers, rows }}
          chosen={chosen}
          onPick={pick}
          empty={NO_NUMBERS}
        />
      )}
    </PickerField>
  );
}
