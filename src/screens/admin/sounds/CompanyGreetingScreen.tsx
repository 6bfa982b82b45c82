// ─── Screen: one company greeting ────────────────────────────────────────────

import type { ReactNode } from 'react';

import { companyGreetingInput } from '#domain/api/admin/sounds';
import { greetingsOf, type Greeting } from '#domain/model/audio';
import { EditorPage } from '../../../components/admin/EditorPage';
import { RecordingPane } from '../../../components/admin/sounds/RecordingPane';
import { Stored } from '../../../components/admin/Stored';
import { TextField } from '../../../components/form/TextField';
import { useAccount } from '../../../context/AccountContext';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

const DELETION_WARNING = 'The recording can’t be brought back.';

function GreetingEditor({ greeting }: { greeting: Greeting }): ReactNode {
  const { id, kind } = greeting;
  const editor = useEditor({
    schema: companyGreetingInput,
    initial: { id, kind, name: greeting.name, clip: null },
    stored: { kind, name: greeting.name },
    save: (values) => perform('saveCompanyGreeting', values),
  });

  return (
    <EditorPage
      title="Greeting"
      submission={editor}
      deletable={deletable({ kind: 'greeting', id }, 'Delete greeting', DELETION_WARNING)}
    >
      <RecordingPane
        sound={greeting}
        onReplace={(name, clip) => perform('saveCompanyGreeting', { id, kind, name, clip })}
      />
      <TextField
        control={editor.form.control}
        name="name"
        label="Name"
        hint="To use it, choose it in a receptionist, a queue or a voicemail box."
      />
    </EditorPage>
  );
}

export function CompanyGreetingScreen(): ReactNode {
  const { id } = useParams<'AdminGreeting'>();
  const { company } = useAccount();
  return (
    <Stored title="Greeting" collection={greetingsOf(company.id)} id={id}>
      {(greeting) => greeting && <GreetingEditor greeting={greeting} />}
    </Stored>
  );
}
