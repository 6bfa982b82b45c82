// ─── Admin: choosing who uses an extension ───────────────────────────────────

import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { USERS } from '#domain/model/user';
import { usePeople } from '../../../hooks/admin/usePeople';
import { useLiveDocument } from '../../../hooks/data/useLiveDocument';
import type { Binding } from '../../form/Labelled';
import type { BlankProps } from '../../ui/Blank';
import { OptionList } from './OptionList';
import { PickerField } from './PickerField';

const NOBODY_WAITING: BlankProps = {
  icon: 'people-outline',
  title: 'Everyone has an extension',
  hint: 'To give this one to somebody new, invite them under People.',
};

export function HolderField<Values extends FieldValues, Valid>(
  binding: Binding<Values, Valid>,
): ReactNode {
  const chosen: string | null = useWatch({ control: binding.control, name: binding.name });
  const holder = useLiveDocument(USERS, chosen).row;
  const waiting = usePeople('noExtension');
  const rows = waiting.rows.map(({ id, displayName, email }) => ({
    id,
    name: displayName,
    detail: email,
  }));

  return (
    <PickerField {...binding} shown={holder?.displayName} none="Nobody: keep it spare">
      {({ pick }) => (
        <OptionList
          options={{ ...waiting, rows }}
          chosen={chosen}
          onPick={pick}
          empty={NOBODY_WAITING}
        />
      )}
    </PickerField>
  );
}
