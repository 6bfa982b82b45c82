// ─── Service: plays one clip at a time ───────────────────────────────────────

import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import { Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import { AT_REST, usePlaybackStore } from '../../stores/playbackStore';
import { showFailure } from '../../stores/toastStore';
import { URL_FRESH_MS } from '../media/mediaStore';
import { borrowAudio, returnAudio, whenACallStarts } from './audioSession';

const { getState, setState } = usePlaybackStore;

/** A session that expo-audio closed a moment after a pause could take a new call's sound with it. */
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

let loaded: { player: AudioPlayer; freshUntil: number; close(): void } | undefined;

function options(): { speed: number; speaker: boolean } {
  return getState().adjustable ? getState() : usePlaybackStore.getInitialState();
}

function unload(): void {
  loaded?.close();
  loaded = undefined;
}

function select(mediaKey: string): void {
  if (getState().mediaKey === mediaKey) return;
  unload();
  setState({ ...AT_REST, mediaKey, heard: false });
}

function stop(): void {
  unload();
  setState({ ...AT_REST, mediaKey: null });
  if (!options().speaker) void returnAudio();
}

function fail(error: unknown): void {
  stop();
  showFailure(error);
}

/** A long clip, or one left paused, outlasts its URL. It goes on from the same place with another. */
function recover(): void {
  const { mediaKey, phase, adjustable } = getState();
  if (!mediaKey || !loaded || Date.now() < loaded.freshUntil) {
    return fail(new Refusal('unavailable', 'The audio couldn’t be loaded. Try again.'));
  }
  unload();
  if (phase !== 'paused') void playClip(mediaKey, adjustable);
}

function follow({ error, didJustFinish, playing, isBuffering, currentTime }: AudioStatus): void {
  if (error) return recover();
  if (didJustFinish) return stop();
  if (playing) {
    // A player says that it is playing before it knows whether the sound will load.
    const { phase, positionSec, heard } = getState();
    const advanced = phase === 'playing' && currentTime > positionSec;
    return setState({ phase: 'playing', positionSec: currentTime, heard: heard || advanced });
  }

  // The system also pauses by itself, as when headphones are pulled out.
  const wasCutOff = getState().phase === 'playing' && !isBuffering && loaded?.player.paused;
  if (wasCutOff) setState({ phase: 'paused' });
}

function load(uri: string): AudioPlayer {
  const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
  const updates = player.addListener('playbackStatusUpdate', follow);
  const stopWatching = whenACallStarts(pauseClip);

  function close(): void {
    stopWatching();
    updates.remove();
    player.pause();
    player.remove();
    player.release();
  }
  loaded = { player, close, freshUntil: Date.now() + URL_FRESH_MS };
  return player;
}

export async function playClip(mediaKey: string, adjustable: boolean = false): Promise<void> {
  const isStillWanted = (): boolean =>
    getState().mediaKey === mediaKey && getState().phase === 'loading';

  select(mediaKey);
  setState({ phase: 'loading', heard: false, adjustable });
  try {
    const uri = loaded ? '' : await appServices().mediaStore.getUrl(mediaKey);
    await borrowAudio(options().speaker ? 'speaker' : 'earpiece');
    if (!isStillWanted()) return;

    const { positionSec } = getState();
    const player = loaded?.player ?? load(uri);
    if (positionSec > 0) void player.seekTo(positionSec);
    player.setPlaybackRate(options().speed, 'high');
    player.play();
  } catch (error) {
    if (isStillWanted()) fail(error);
  }
}

export function pauseClip(): void {
  loaded?.player.pause();
  setState({ phase: 'paused' });
}

export function seekClip(mediaKey: string, positionSec: number): void {
  select(mediaKey);
  setState({ positionSec });
  void loaded?.player.seekTo(positionSec);
}

export function stopClip(mediaKey: string): void {
  if (getState().mediaKey === mediaKey) stop();
}

export function setSpeed(speed: number): void {
  setState({ speed });
  if (getState().phase === 'playing') loaded?.player.setPlaybackRate(speed, 'high');
}

export function setSpeaker(speaker: boolean): void {
  setState({ speaker });
  if (loaded) borrowAudio(speaker ? 'speaker' : 'earpiece').catch(showFailure);
}
