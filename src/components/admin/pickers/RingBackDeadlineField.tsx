// ─── Admin: how soon a line’s missed callers are to be rung back ─────────────

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { countText } from '../../../utils/countText';
import { ChoiceField } from '../../form/ChoiceField';
import type { Binding } from '../../form/Labelled';

const DEADLINES = [
  { value: null, label: 'No deadline' },
  ...[15, 30].map((value) => ({ value, label: countText(value, 'minute') })),
  ...[1, 2, 4, 8].map((hours) => ({ value: hours * 60, label: countText(hours, 'hour') })),
];

export function RingBackDeadlineField<Values extends FieldValues, Valid>(
  binding: Pick<Binding<Values, Valid>, 'control' | 'name'>,
): ReactNode {
  return (
    <ChoiceField
      {...binding}
      label="Ring missed callers back within"
      hint="After that, admins are alerted. If you have opening hours, only those count."
      choices={DEADLINES}
    />
  );
}
