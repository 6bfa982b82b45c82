// ─── Screen: where one phone number goes ─────────────────────────────────────

import type { ReactNode } from 'react';

import { NUMBER_TYPE_NAMES } from '#domain/admin/routeText';
import { numberInput } from '#domain/api/admin/numbers';
import { PHONE_NUMBERS, type PhoneNumber } from '#domain/model/phoneNumber';
import { EditorPage } from '../../../components/admin/EditorPage';
import { NumberFields } from '../../../components/admin/numbers/NumberFields';
import { Stored } from '../../../components/admin/Stored';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

const DELETION_WARNING =
  'It goes back to your phone service, and another company may take it. To keep it unused, send its calls to “Nowhere yet”.';

function NumberEditor({ number }: { number: PhoneNumber }): ReactNode {
  const {
    e164,
    label,
    route,
    assignedTo,
    type,
    ringBackMinutes = null,
    missedCallText = null,
  } = number;
  const editor = useEditor({
    schema: numberInput,
    initial: { e164, label, route, assignedTo, ringBackMinutes, missedCallText },
    stored: number,
    save: (values) => perform('saveNumber', values),
  });

  return (
    <EditorPage
      title={`${NUMBER_TYPE_NAMES[type]} number`}
      submission={editor}
      deletable={deletable({ kind: 'number', id: e164 }, 'Delete number', DELETION_WARNING)}
    >
      <NumberFields form={editor.form} />
    </EditorPage>
  );
}

export function NumberScreen(): ReactNode {
  const { id } = useParams<'AdminNumber'>();
  return (
    <Stored title="Phone number" collection={PHONE_NUMBERS} id={id}>
      {(number) => number && <NumberEditor number={number} />}
    </Stored>
  );
}
