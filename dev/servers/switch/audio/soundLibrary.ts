// ─── Stand-in switch: prompts, greetings and music by the names that steps use ───

import { readFile } from 'node:fs/promises';

import {
  SOUND_WAIT_SECONDS,
  STOCK_MUSIC,
  type Music,
  type Sound,
} from '#domain/switchContract/steps';
import { logFault } from '../faults';
import { download } from '../http';
import { soundOfPrompt } from '../prompts/voice';
import type { Shelf } from '../shelf';
import { joined, SILENCE, type Samples } from './frames';
import { DEFAULT_MUSIC } from './holdMusic';
import { readWav } from './wav';

const RECORDING = 'recording:';

/** Undefined when the file is late or cannot be had, and so gives way to its stock sound. */
async function fetchInTime(url: string): Promise<Samples | undefined> {
  try {
    return readWav(await download(url, SOUND_WAIT_SECONDS * 1000));
  } catch (error) {
    logFault(error);
    return undefined;
  }
}

/** A call goes on without a sound that cannot be played, as it does on Asterisk. */
function skip(error: unknown): Samples {
  logFault(error);
  return SILENCE;
}

export class SoundLibrary {
  constructor(private readonly recordings: Shelf) {}

  async load(sounds: Sound[]): Promise<Samples> {
    return joined(await Promise.all(sounds.map((sound) => this.loadOne(sound).catch(skip))));
  }

  async music(music: Music = STOCK_MUSIC): Promise<Samples> {
    if (music === STOCK_MUSIC) return DEFAULT_MUSIC;
    return (await fetchInTime(music)) ?? DEFAULT_MUSIC;
  }

  private async loadOne(sound: Sound): Promise<Samples> {
    if (typeof sound !== 'string') return (await fetchInTime(sound.url)) ?? this.load(sound.stock);
    if (!sound.startsWith(RECORDING)) return soundOfPrompt(sound);
    return readWav(await readFile(this.recordings.pathOf(sound.slice(RECORDING.length))));
  }
}
