// ─── Screen: one piece of hold music ─────────────────────────────────────────

import type { ReactNode } from 'react';

import { holdMusicInput } from '#domain/api/admin/sounds';
import { musicOnHoldOf, type MusicOnHold } from '#domain/model/audio';
import { EditorPage } from '../../../components/admin/EditorPage';
import { RecordingPane } from '../../../components/admin/sounds/RecordingPane';
import { Stored } from '../../../components/admin/Stored';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useAccount } from '../../../context/AccountContext';
import { deletable } from '../../../hooks/admin/useDeletion';
import { useEditor } from '../../../hooks/admin/useEditor';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';

function TrackEditor({ track }: { track: MusicOnHold }): ReactNode {
  const { id } = track;
  const playing = useAccount().company.defaultMusicOnHoldId === id;
  const editor = useEditor({
    schema: holdMusicInput,
    initial: { id, playing, name: track.name, clip: null },
    stored: { playing, name: track.name },
    save: (values) => perform('saveHoldMusic', values),
  });
  const { control } = editor.form;
  const warning = playing ? 'Callers will hear the standard music.' : 'It can’t be brought back.';

  return (
    <EditorPage
      title="Hold music"
      submission={editor}
      deletable={deletable({ kind: 'music', id }, 'Delete music', warning)}
    >
      <RecordingPane
        sound={track}
        onReplace={(name, clip) => perform('saveHoldMusic', { id, playing, name, clip })}
      />
      <TextField control={control} name="name" label="Name" />
      <SwitchField
        control={control}
        name="playing"
        label="Play this to callers"
        hint="On hold and in queues, in place of any other music."
      />
    </EditorPage>
  );
}

export function TrackScreen(): ReactNode {
  const { id } = useParams<'AdminTrack'>();
  const { company } = useAccount();
  return (
    <Stored title="Hold music" collection={musicOnHoldOf(company.id)} id={id}>
      {(track) => track && <TrackEditor track={track} />}
    </Stored>
  );
}
