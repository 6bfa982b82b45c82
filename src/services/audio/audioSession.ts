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

/** Whatever plays or records must ask this first. A meeting counts as a call. */
export function isAudioTaken(): boolean {
  const isInMeeting = useMeetingStore.getState().visit !== null;
  return isOnCall() || isInMeeting || useCoverStore.getState().covers > 0;
}

/** Tells of every change that can alter `isAudioTaken`. Returns the function that stops watching. */
export function watchAudio(onChange: () => void): () => void {
  const stops = [useCallStore, useMeetingStore, useCoverStore].map((store) =>
    store.subscribe(onChange),
  );
  return () => stops.forEach((stop) => stop());
}

/** Returns the function that stops watching. */
export function whenACallStarts(giveWay: () => void): () => void {
  return watchAudio(() => {
    if (isAudioTaken()) giveWay();
  });
}

/** Changing the mode in mid-call would cut off the call's microphone. */
export async function borrowAudio(use: keyof typeof MODES): Promise<void> {
  if (isAudioTaken()) throw new Refusal('failed-precondition', 'Finish your call first.');
  await setAudioModeAsync({ ...MODES[use], playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

export async function returnAudio(): Promise<void> {
  await borrowAudio('speaker').catch(() => undefined);
}
