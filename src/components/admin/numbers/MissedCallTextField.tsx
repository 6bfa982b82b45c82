// ─── Form: whether a number texts the mobile callers that it misses ──────────

import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { NumberInput } from '#domain/api/admin/numbers';
import { useAccount } from '../../../context/AccountContext';
import { TextField } from '../../form/TextField';
import { SwitchRow } from '../../ui/SwitchRow';

export function MissedCallTextField({
  control,
}: {
  control: Control<NumberInput, unknown, NumberInput>;
}): ReactNode {
  const { name } = useAccount().company;
  const { field } = useController({ control, name: 'missedCallText' });
  const isOn = typeof field.value === 'string';
  const suggested = `Sorry we missed your call to ${name}. We will ring you back, or you can text us here.`;

  return (
    <>
      <SwitchRow
        title="Text missed callers"
        detail="Mobiles only, at most once a day each"
        on={isOn}
        onChange={(on) => field.onChange(on ? suggested : null)}
      />
      {isOn && (
        <TextField control={control} name="missedCallText" label="What they are sent" multiline />
      )}
    </>
  );
}
