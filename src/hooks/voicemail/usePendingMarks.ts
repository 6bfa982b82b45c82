// ─── Hook: marks that the server's rows do not show yet, by voicemail id ─────

import { useMemo } from 'react';

import type { VoicemailMarks } from '#domain/model/voicemail';
import { useVoicemailMarksStore } from '../../stores/voicemailMarksStore';
import { useQueuedInputs } from '../data/useQueued';

export function usePendingMarks(): Map<string, VoicemailMarks> {
  const queued = useQueuedInputs('markVoicemail');
  const recent = useVoicemailMarksStore((state) => state.recent);

  return useMemo(() => {
    const byId = new Map<string, VoicemailMarks>();
    for (const { voicemailId, ...marks } of [...queued, ...recent]) {
      byId.set(voicemailId, { ...byId.get(voicemailId), ...marks });
    }
    return byId;
  }, [queued, recent]);
}
