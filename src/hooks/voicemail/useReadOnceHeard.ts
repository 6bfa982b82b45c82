// ─── Hook: marks a message once it is heard, not merely opened ───────────────

import { useEffect, useEffectEvent } from 'react';

import type { Voicemail } from '#domain/model/voicemail';
import { useAccount } from '../../context/AccountContext';
import { markVoicemail } from '../../services/voicemail/actions';
import { usePlaybackStore } from '../../stores/playbackStore';
import { showFailure } from '../../stores/toastStore';

export function useReadOnceHeard(voicemail: Voicemail): void {
  const { mediaKey, read, listeners = [] } = voicemail;
  const { extensionId } = useAccount().user;
  const heard = usePlaybackStore((state) => state.mediaKey === mediaKey && state.heard);
  const markHeard = useEffectEvent(() => {
    if (read && listeners.some(({ id }) => id === extensionId)) return;
    markVoicemail(voicemail, { read: true, heard: true }).catch(showFailure);
  });
  useEffect(() => {
    if (heard) markHeard();
  }, [heard]);
}
