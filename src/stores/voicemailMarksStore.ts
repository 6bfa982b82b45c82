// ─── Store: marks just made, which the server's list may not show yet ────────

import { create } from 'zustand';

import type { VoicemailMarks } from '#domain/model/voicemail';

type Marking = VoicemailMarks & { voicemailId: string };

/** A mark can leave the send queue a moment before the listener hears of it. */
const LISTENER_LAG_MS = 3000;

export const useVoicemailMarksStore = create<{ recent: Marking[] }>(() => ({ recent: [] }));

export function holdMarkBriefly(marking: Marking): void {
  const { setState } = useVoicemailMarksStore;
  setState(({ recent }) => ({ recent: [...recent, marking] }));
  setTimeout(() => setState(({ recent }) => ({ recent: recent.slice(1) })), LISTENER_LAG_MS);
}
