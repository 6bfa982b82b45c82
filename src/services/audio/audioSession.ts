// ─── Service: borrowing the phone's audio, which a call needs more ───────────

import { setAudioModeAsync, type AudioMode } from 'expo-audio';

import { Refusal } from '../../../domain/refusal';
import { useCoverStore } from '../../stores/coverStore';

const MODES = {
  speaker: { allowsRecording: false, shouldRouteThroughEarpiece: false },
  // iOS offers the earpiece only to a session that may record.
  earpiece: { allowsRecording: true, shouldRouteThroughEarpiece: true },
  microphone: { allowsRecording: true, shouldRouteThroughEarpiece: false },
} satisfies Record<string, Partial<AudioMode>>;

function isOnACall(): boolean {
  return useCoverStore.getState().covers > 0;
}

/** Returns the function that stops watching. */
export function whenACallStarts(giveWay: () => void): () => void {
  return useCoverStore.subscribe(() => {
    if (isOnACall()) giveWay();
  });
}

/** Changing the mode in mid-call would cut off the call's microphone. */
export async function borrowAudio(use: keyof typeof MODES): Promise<void> {
  if (isOnACall()) throw new Refusal('failed-precondition', 'Finish your call first.');
  await setAudioModeAsync({ ...MODES[use], playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

export async function returnAudio(): Promise<void> {
  await borrowAudio('speaker').catch(() => undefined);
}
