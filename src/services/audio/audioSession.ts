// ─── Service: borrowing the phone's audio, which a call needs more ───────────

import { setAudioModeAsync, type AudioMode } from 'expo-audio';

import { Refusal } from '#domain/refusal';
import { isOnCall, useCallStore } from '../../stores/callStore';
import { useCoverStore } from '../../stores/coverStore';
import { useMeetingStore } from '../../stores/meetingStore';

const MODES = {
  speaker: { allowsRecording: false, shouldRouteThroughEarpiece: false },
  // iOS offers the earpiece only to a session that may record.
  earpiece: { allowsRecording: true, shouldRouteThroughEarpiece: true },
  microphone: { allowsRecording: true, shouldRouteThroughEarpiece: false },
} satisfies Record<string, Partial<AudioMode>>;

function isAudioTaken(): boolean {
  const isInMeeting = useMeetingStore.getState().visit !== null;
  return isOnCall() || isInMeeting || useCoverStore.getState().covers > 0;
}

/** A meeting counts as a call. Returns the function that stops watching. */
export function whenACallStarts(giveWay: () => void): () => void {
  function check(): void {
    if (isAudioTaken()) giveWay();
  }
  const stops = [useCallStore, useMeetingStore, useCoverStore].map((store) =>
    store.subscribe(check),
  );
  return () => stops.forEach((stop) => stop());
}

/** Changing the mode in mid-call would cut off the call's microphone. */
export async function borrowAudio(use: keyof typeof MODES): Promise<void> {
  if (isAudioTaken()) throw new Refusal('failed-precondition', 'Finish your call first.');
  await setAudioModeAsync({ ...MODES[use], playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

export async function returnAudio(): Promise<void> {
  await borrowAudio('speaker').catch(() => undefined);
}
