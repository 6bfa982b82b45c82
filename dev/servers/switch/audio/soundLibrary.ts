// ─── Stand-in switch: prompts, greetings and music by the names that steps use ───

import { readFile } from 'node:fs/promises';

import type { MusicClass, Sound } from '#domain/switchContract/steps';
import { logFault } from '../faults';
import { download } from '../http';
import { soundOfPrompt } from '../prompts/voice';
import type { ServerLink } from '../serverLink';
import type { Shelf } from '../shelf';
import { joined, SILENCE, type Samples } from './frames';
import { DEFAULT_MUSIC } from './holdMusic';
import { readWav } from './wav';

const DEFAULT_CLASS = 'default';
const RECORDING = 'recording:';

/** A call goes on without a sound that cannot be had, as it does on Asterisk. */
function orElse(fallback: Samples): (error: unknown) => Samples {
  return (error) => {
    logFault(error);
    return fallback;
  };
}

export class SoundLibrary {
  constructor(
    private readonly server: ServerLink,
    private readonly recordings: Shelf,
  ) {}

  async load(sounds: Sound[]): Promise<Samples> {
    const loading = sounds.map((sound) => this.loadOne(sound).catch(orElse(SILENCE)));
    return joined(await Promise.all(loading));
  }

  async music(name: MusicClass = DEFAULT_CLASS): Promise<Samples> {
    if (name === DEFAULT_CLASS) return DEFAULT_MUSIC;
    return this.companyMusic(name).catch(orElse(DEFAULT_MUSIC));
  }

  private async loadOne(sound: Sound): Promise<Samples> {
    if (sound.startsWith(RECORDING)) {
      return readWav(await readFile(this.recordings.pathOf(sound.slice(RECORDING.length))));
    }
    return URL.canParse(sound) ? readWav(await download(sound)) : soundOfPrompt(sound);
  }

  /** The two lookups of Asterisk's realtime music: the class, then its playlist. */
  private async companyMusic(name: MusicClass): Promise<Samples> {
    const [found] = await this.lookUp('/music/class/single', { name });
    if (!found) return DEFAULT_MUSIC;

    const playlist = await this.lookUp('/music/entry/multi', { 'position >=': '0', name });
    return this.load(playlist.flatMap((row) => row.getAll('entry')));
  }

  private async lookUp(path: string, fields: Record<string, string>): Promise<URLSearchParams[]> {
    const reply = await this.server.post(new URLSearchParams(fields).toString(), path);
    return (reply.match(/.+/g) ?? []).map((row) => new URLSearchParams(row));
  }
}
