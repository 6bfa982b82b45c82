// ─── Admin: plays a saved sound, and offers to replace it ────────────────────

import { useState, type ReactNode } from 'react';

import { companyScope } from '#domain/mediaKeys';
import type { Clip } from '#domain/model/audio';
import { useAccount } from '../../../context/AccountContext';
import { ClipPlayer } from '../../audio/ClipPlayer';
import { ClipSheet } from '../../audio/ClipSheet';
import { Button } from '../../ui/Button';
import { Pane } from '../../ui/Pane';

interface RecordingPaneProps {
  sound: Clip & { name: string };
  onReplace(name: string, clip: Clip): Promise<unknown>;
}

export function RecordingPane({ sound, onReplace }: RecordingPaneProps): ReactNode {
  const { company } = useAccount();
  const [replacing, setReplacing] = useState(false);
  return (
    <Pane>
      <ClipPlayer clip={sound} name={sound.name} />
      <Button
        look="glass"
        icon="mic-outline"
        label="Replace the recording"
        onPress={() => setReplacing(true)}
      />
      <ClipSheet
        open={replacing}
        title="Replace the recording"
        onClose={() => setReplacing(false)}
        scope={companyScope(company.id)}
        hint="Callers hear the new one wherever this is used, as soon as you save it."
        suggestedName={sound.name}
        onSave={({ name, ...clip }) => onReplace(name, clip)}
      />
    </Pane>
  );
}
