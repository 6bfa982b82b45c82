// ─── Admin: choosing one of the company's numbers ────────────────────────────

import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { NUMBER_TYPE_NAMES } from '#domain/admin/routeText';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../../context/AccountContext';
import { useCompanyNumbers } from '../../../hooks/admin/useSetUpLists';
import type { Binding } from '../../form/Labelled';
import { EXPLANATIONS } from '../explanations';
import { ROUTE_CHOICES } from '../numbers/routeChoices';
import { OptionList } from './OptionList';
import { PickerField, type Optional } from './PickerField';

interface NumberListProps {
  chosen: string | null;
  onPick(e164: string): void;
}

const NO_NUMBERS = { ...EXPLANATIONS.number, hint: 'Get one in Admin, under Phone numbers.' };

export function NumberList(picker: NumberListProps): ReactNode {
  const numbers = useCompanyNumbers();
  const rows = numbers.rows.map(({ id, country, label, type, route }) => ({
    id,
    name: displayNumber(id, country),
    detail: `${label || NUMBER_TYPE_NAMES[type]} · ${ROUTE_CHOICES[route].label}`,
  }));
  return <OptionList {...picker} options={{ ...numbers, rows }} empty={NO_NUMBERS} />;
}

export function NumberField<Values extends FieldValues, Valid>(
  binding: Binding<Values, Valid> & Optional,
): ReactNode {
  const { country } = useAccount().company;
  const chosen: string | null = useWatch({ control: binding.control, name: binding.name });
  return (
    <PickerField {...binding} shown={chosen ? displayNumber(chosen, country) : undefined}>
      {({ pick }) => <NumberList chosen={chosen} onPick={pick} />}
    </PickerField>
  );
}
