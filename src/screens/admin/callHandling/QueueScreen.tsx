// ─── Screen: adding or editing a call queue ──────────────────────────────────

import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { queueInput, type QueueInput } from '#domain/api/admin/callHandling';
import { QUEUE_DEFAULTS, queuesOf, settingsOfQueue } from '#domain/model/callHandling';
import { EditorPage } from '../../../components/admin/EditorPage';
import { QueueFields } from '../../../components/admin/queue/QueueFields';
import { Stored } from '../../../components/admin/Stored';
import { useAccount } from '../../../context/AccountContext';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor, useItemId } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

const DELETION_WARNING = 'Its voicemail box and messages are kept.';

const BLANK_QUEUE: Omit<QueueInput, 'id'> = {
  name: '',
  memberExtensionIds: [],
  strategy: 'simultaneous',
  greetingId: null,
  maxWaitSec: 120,
  overflowTo: null,
  overflowBoxId: null,
  ...QUEUE_DEFAULTS,
};

function QueueEditor({ queue }: { queue: QueueInput | null }): ReactNode {
  const id = useItemId(queue);
  const editor = useEditor({
    schema: queueInput,
    initial: queue ?? { ...BLANK_QUEUE, id },
    stored: queue,
    save: (values) => perform('saveQueue', values),
  });

  return (
    <EditorPage
      title={queue ? 'Queue' : 'New queue'}
      submission={editor}
      deletable={queue && deletable({ kind: 'queue', id }, 'Delete queue', DELETION_WARNING)}
    >
      <FormProvider {...editor.form}>
        <QueueFields control={editor.form.control} isNew={!queue} />
      </FormProvider>
    </EditorPage>
  );
}

export function QueueScreen(): ReactNode {
  const { id } = useParams<'AdminQueue'>();
  const { company } = useAccount();
  return (
    <Stored title="Queue" collection={queuesOf(company.id)} id={id}>
      {(queue) => <QueueEditor queue={queue && settingsOfQueue(queue)} />}
    </Stored>
  );
}
