// ─── Admin: choosing a company number or an extension to call ────────────────

import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../../context/AccountContext';
import { DirectoryPicker } from '../../directory/DirectorySheet';
import type { Binding } from '../../form/Labelled';
import { Gutters } from '../../ui/Gutters';
import { Segments, type Segment } from '../../ui/Segments';
import { NumberList } from './NumberField';
import { PickerField } from './PickerField';

type Shelf = 'numbers' | 'extensions';

const SHELVES: Segment<Shelf>[] = [
  { value: 'numbers', label: 'Phone numbers' },
  { value: 'extensions', label: 'Extensions' },
];

export function DialledField<Values extends FieldValues, Valid>(
  binding: Binding<Values, Valid>,
): ReactNode {
  const { country } = useAccount().company;
  const chosen: string | null = useWatch({ control: binding.control, name: binding.name });
  const [shelf, setShelf] = useState<Shelf>('numbers');
  return (
    <PickerField {...binding} shown={chosen ? displayNumber(chosen, country) : undefined}>
      {({ pick }) => (
        <>
          <Gutters>
            <Segments<Shelf> label="Show" segments={SHELVES} value={shelf} onChange={setShelf} />
          </Gutters>
          {shelf === 'numbers' ? (
            <NumberList chosen={chosen} onPick={pick} />
          ) : (
            <DirectoryPicker onPick={({ number }) => pick(number)} />
          )}
        </>
      )}
    </PickerField>
  );
}
