// ─── Screen: adding or editing an auto-receptionist ──────────────────────────

import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { receptionistInput, type ReceptionistInput } from '#domain/api/admin/callHandling';
import {
  RECEPTIONIST_DEFAULTS,
  receptionistsOf,
  type AutoReceptionist,
} from '#domain/model/callHandling';
import { EditorPage } from '../../../components/admin/EditorPage';
import { ReceptionistFields } from '../../../components/admin/receptionist/ReceptionistFields';
import { BLANK_RECEPTIONIST } from '../../../components/admin/receptionist/receptionistForm';
import { Stored } from '../../../components/admin/Stored';
import { useAccount } from '../../../context/AccountContext';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor, useItemId } from '../../../hooks/admin/useEditor';
import { useCompanyNumbers, useReceptionists } from '../../../hooks/admin/useSetUpLists';
import { useParams } from '../../../navigation/useParams';
import { askingToMoveNumber } from '../../../services/admin/questions';
import { perform } from '../../../services/server';

const DELETION_WARNING = 'Its menu and opening hours go. Its greetings are kept.';

/** Callers who would otherwise reach nobody go to the admin, until they choose someone better. */
function useStartingPoint(): Omit<ReceptionistInput, 'id'> {
  const { extension } = useAccount();
  const { rows: receptionists, loading } = useReceptionists();
  const [onlyNumber, ...otherNumbers] = useCompanyNumbers().rows;
  const isFirst = !loading && receptionists.length === 0;
  return {
    ...BLANK_RECEPTIONIST,
    name: isFirst ? 'Main menu' : '',
    numberId: isFirst && onlyNumber && otherNumbers.length === 0 ? onlyNumber.id : null,
    whenNoChoice: extension && { kind: 'extension', target: extension.id },
    whenClosed: extension && { kind: 'voicemailBox', target: extension.voicemailBoxId },
  };
}

function ReceptionistEditor({
  receptionist,
}: {
  receptionist: AutoReceptionist | null;
}): ReactNode {
  const id = useItemId(receptionist);
  const startingPoint = useStartingPoint();
  const editor = useEditor({
    schema: receptionistInput,
    initial: receptionist ?? { ...startingPoint, id },
    stored: receptionist,
    save: (values) =>
      askingToMoveNumber((takeOverNumber) =>
        perform('saveReceptionist', { ...values, takeOverNumber }),
      ),
  });

  return (
    <EditorPage
      title={receptionist ? 'Receptionist' : 'New receptionist'}
      submission={editor}
      deletable={
        receptionist &&
        deletable({ kind: 'receptionist', id }, 'Delete receptionist', DELETION_WARNING)
      }
    >
      <FormProvider {...editor.form}>
        <ReceptionistFields control={editor.form.control} />
      </FormProvider>
    </EditorPage>
  );
}

export function ReceptionistScreen(): ReactNode {
  const { id } = useParams<'AdminReceptionist'>();
  const { company } = useAccount();
  return (
    <Stored title="Receptionist" collection={receptionistsOf(company.id)} id={id}>
      {(receptionist) => (
        <ReceptionistEditor
          receptionist={receptionist && { ...RECEPTIONIST_DEFAULTS, ...receptionist }}
        />
      )}
    </Stored>
  );
}
