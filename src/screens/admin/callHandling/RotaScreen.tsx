// ─── Screen: adding or editing an on-call rota ───────────────────────────────

import { useState, type ReactNode } from 'react';

import { daysAfter, localTimeOf } from '#domain/localTime';
import { rotasOf, type Rota, type RotaSettings } from '#domain/model/rota';
import { fromThisWeek } from '#domain/rotaWeeks';
import { rotaSchema } from '#domain/schemas/rota';
import { EditorPage } from '../../../components/admin/EditorPage';
import { RotaFields } from '../../../components/admin/rota/RotaFields';
import { Stored } from '../../../components/admin/Stored';
import { useAccount } from '../../../context/AccountContext';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor, useItemId } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

const DELETION_WARNING = 'Its voicemail box and messages are kept.';

/** Its weeks begin on Monday morning. */
function blankRota(id: string, now: number, timeZone: string): RotaSettings {
  const today = localTimeOf(now, timeZone);
  return {
    id,
    name: '',
    turnExtensionIds: [],
    startsOn: daysAfter(today.date, 1 - today.day),
    handOverTime: '09:00',
    swaps: [],
    backupExtensionIds: [],
    ringSeconds: 20,
  };
}

function RotaEditor({ rota }: { rota: Rota | null }): ReactNode {
  const { timeZone } = useAccount().company;
  const id = useItemId(rota);
  const [openedAt] = useState(Date.now);
  const stored = rota && fromThisWeek(rota, openedAt, timeZone);
  const editor = useEditor({
    schema: rotaSchema,
    initial: stored ?? blankRota(id, openedAt, timeZone),
    stored,
    save: (values) => perform('saveRota', values),
  });

  return (
    <EditorPage
      title={rota ? 'On-call rota' : 'New rota'}
      submission={editor}
      deletable={rota && deletable({ kind: 'rota', id }, 'Delete rota', DELETION_WARNING)}
    >
      <RotaFields control={editor.form.control} />
    </EditorPage>
  );
}

export function RotaScreen(): ReactNode {
  const { id } = useParams<'AdminRota'>();
  const { company } = useAccount();
  return (
    <Stored title="Rota" collection={rotasOf(company.id)} id={id}>
      {(rota) => <RotaEditor rota={rota} />}
    </Stored>
  );
}
