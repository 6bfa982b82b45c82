// ─── Admin: choosing several countries ───────────────────────────────────────

import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { fixedList } from '../../../hooks/data/fixedList';
import type { Binding } from '../../form/Labelled';
import { toggled } from '../../form/toggled';
import { Button } from '../../ui/Button';
import { Gutters } from '../../ui/Gutters';
import { COUNTRIES } from './geography';
import { OptionList } from './OptionList';
import { PickerField } from './PickerField';

export function CountriesField<Values extends FieldValues, Valid>(
  binding: Binding<Values, Valid>,
): ReactNode {
  const { field } = useController({ control: binding.control, name: binding.name });
  const codes: string[] = field.value;
  const names = codes.map((code) => COUNTRIES.find(({ id }) => id === code)?.name ?? code);

  const toggle = (code: string): void => field.onChange(toggled(codes, code));

  return (
    <PickerField {...binding} shown={names.join(', ') || 'None: only colleagues can be called'}>
      {({ close }) => (
        <>
          <OptionList options={fixedList(COUNTRIES)} chosen={codes} onPick={toggle} />
          <Gutters below>
            <Button label="Done" onPress={close} />
          </Gutters>
        </>
      )}
    </PickerField>
  );
}
