// ─── Screen: adding or editing a call queue ──────────────────────────────────

import type { ReactNode } from 'react';

import { NO_RING_BACK_TERMS, queuesOf, type Queue } from '#domain/model/callHandling';
import { displayNumber } from '#domain/phoneDisplay';
import { EditorPage } from '../../../components/admin/EditorPage';
import { QueueFields } from '../../../components/admin/queue/QueueFields';
import { BLANK_QUEUE, queueForm } from '../../../components/admin/queue/queueForm';
import { Stored } from '../../../components/admin/Stored';
import { useAccount } from '../../../context/AccountContext';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor, useItemId } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

const DELETION_WARNING = 'Its voicemail box and messages are kept.';

function QueueEditor({ queue }: { queue: Queue | null }): ReactNode {
  const { country } = useAccount().company;
  const id = useItemId(queue);
  const overflowE164 = queue?.overflowE164 ? displayNumber(queue.overflowE164, country) : '';
  const editor = useEditor({
    schema: queueForm(country),
    initial: { ...(queue ?? BLANK_QUEUE), id, overflowE164 },
    stored: queue,
    save: (values) => perform('saveQueue', values),
  });

  return (
    <EditorPage
      title={queue ? 'Queue' : 'New queue'}
      submission={editor}
      deletable={queue && deletable({ kind: 'queue', id }, 'Delete queue', DELETION_WARNING)}
    >
      <QueueFields control={editor.form.control} isNew={!queue} />
    </EditorPage>
  );
}

export function QueueScreen(): ReactNode {
  const { id } = useParams<'AdminQueue'>();
  const { company } = useAccount();
  return (
    <Stored title="Queue" collection={queuesOf(company.id)} id={id}>
      {(queue) => <QueueEditor queue={queue && { ...NO_RING_BACK_TERMS, ...queue }} />}
    </Stored>
  );
}
