// ─── Hook: records from the microphone for as long as it is mounted ──────────

import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
  type AudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { Refusal } from '#domain/refusal';
import { borrowAudio, returnAudio } from '../../services/audio/audioSession';
import { pauseClip } from '../../services/audio/playback';
import { moveToShelf, type LocalFile } from '../../services/media/localFiles';

export interface RecordingOutcome {
  onRecorded(file: LocalFile): void;
  onFailure(error: unknown): void;
}

interface Meter {
  elapsedSec: number;
  /** The latest loudness readings, from 0 to 1. */
  levels: number[];
}

interface Recording extends Meter {
  /** Null until the time limit is near. */
  stopsInSec: number | null;
  finish(): Promise<void>;
}

export const MAX_RECORDING_SEC = 120;
const WARNING_SEC = 10;

export const MICROPHONE_DENIED = new Refusal(
  'permission-denied',
  'Allow Dialfinch to use the microphone, or choose a file.',
);

const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true };
const READING_MS = 100;
const QUIETEST_DECIBELS = -55;
const NO_READINGS: Meter = { elapsedSec: 0, levels: Array.from({ length: 40 }, () => 0) };

async function prepare(recorder: AudioRecorder): Promise<void> {
  pauseClip();
  if (!(await requestRecordingPermissionsAsync()).granted) throw MICROPHONE_DENIED;
  await borrowAudio('microphone');
  await recorder.prepareToRecordAsync();
}

async function letGo(recorder: AudioRecorder): Promise<void> {
  try {
    await recorder.stop();
  } catch {
    // It had stopped already, or the phone released it with the component.
  }
  await returnAudio();
}

export function useRecording(outcome: RecordingOutcome): Recording {
  const recorder = useAudioRecorder(OPTIONS);
  const [meter, setMeter] = useState(NO_READINGS);
  const live = useRef(false);

  async function finish(): Promise<void> {
    if (!live.current) return;
    live.current = false;
    try {
      const durationSec = Math.round(recorder.getStatus().durationMillis / 1000);
      await recorder.stop();
      const file = await moveToShelf({ uri: recorder.uri ?? '', name: 'Your recording' });
      outcome.onRecorded({ ...file, durationSec });
    } catch (error) {
      outcome.onFailure(error);
    }
  }

  const fail = useEffectEvent((error: unknown) => outcome.onFailure(error));
  const takeReading = useEffectEvent(() => {
    if (!live.current) return;
    const { durationMillis, metering = QUIETEST_DECIBELS } = recorder.getStatus();
    const level = Math.max(0, 1 - metering / QUIETEST_DECIBELS);
    const elapsedSec = durationMillis / 1000;
    setMeter(({ levels }) => ({ elapsedSec, levels: [...levels.slice(1), level] }));
    if (elapsedSec >= MAX_RECORDING_SEC) void finish();
  });

  useEffect(() => {
    let isWanted = true;
    const started = prepare(recorder).then(() => {
      if (!isWanted) return;
      recorder.record();
      live.current = true;
    });
    const settled = started.catch((error) => isWanted && fail(error));
    const timer = setInterval(() => takeReading(), READING_MS);
    return () => {
      isWanted = false;
      clearInterval(timer);
      void settled.then(() => letGo(recorder));
    };
  }, [recorder]);

  const leftSec = Math.ceil(MAX_RECORDING_SEC - meter.elapsedSec);
  return { ...meter, stopsInSec: leftSec <= WARNING_SEC ? leftSec : null, finish };
}
