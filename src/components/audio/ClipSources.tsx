// ─── Component: the choice between recording and a file ──────────────────────

import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { MAX_UPLOAD_BYTES, MEGABYTE, type MediaScope } from '#domain/mediaKeys';
import { AUDIO_FORMATS_TEXT, MAX_CLIP_MINUTES } from '#domain/model/audio';
import type { ClipDrafting } from '../../hooks/audio/useClipDraft';
import { MICROPHONE_DENIED } from '../../hooks/audio/useRecording';
import type { LocalFile } from '../../services/media/localFiles';
import { pickDocuments } from '../../services/media/pickFiles';
import { failureMessage } from '../../utils/failure';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Pane } from '../ui/Pane';
import { RoundButton } from '../ui/RoundButton';
import { Words } from '../ui/Words';

interface ClipSourcesProps {
  drafting: ClipDrafting;
  scope: MediaScope;
  hint: string;
  failure?: unknown;
  /** The file whose sending failed. */
  file?: LocalFile;
}

/** Phones and browsers often label an audio-only WebM or M4A as video. */
const PICKED_TYPES = ['audio/*', 'video/webm', 'video/mp4'];

export function ClipSources({ drafting, scope, hint, failure, file }: ClipSourcesProps): ReactNode {
  const megabytes = MAX_UPLOAD_BYTES[scope.kind] / MEGABYTE;

  async function chooseFile(): Promise<void> {
    const [picked] = await pickDocuments({ types: PICKED_TYPES });
    if (picked) drafting.convert(picked);
  }

  function remedy(): { label: string; run(): void } | undefined {
    if (file) return { label: 'Retry', run: () => drafting.convert(file) };
    const settingsHelp = failure === MICROPHONE_DENIED && Platform.OS !== 'web';
    return settingsHelp ? { label: 'Open settings', run: openSettings } : undefined;
  }

  return (
    <>
      {failure !== undefined && (
        <Notice tone="danger" text={failureMessage(failure)} action={remedy()} />
      )}
      <Pane>
        <Words tone="quiet" centred>
          {hint}
        </Words>
        <RoundButton
          captioned
          size={72}
          fill="brand"
          icon="mic"
          label="Record"
          onPress={drafting.record}
        />
      </Pane>
      <Button
        look="glass"
        icon="folder-open-outline"
        label="Choose a file"
        onPress={() => chooseFile().catch(drafting.fail)}
      />
      <Words kind="hint" tone="quiet" centred>
        {AUDIO_FORMATS_TEXT}, up to {megabytes} MB and {MAX_CLIP_MINUTES} minutes.
      </Words>
    </>
  );
}
