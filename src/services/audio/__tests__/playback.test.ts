// ─── Test: playing clips ─────────────────────────────────────────────────────

import { usePlaybackStore } from '../../../stores/playbackStore';
import { URL_FRESH_MS } from '../../media/mediaStore';
import { playClip, seekClip, setSpeed } from '../playback';

const mockPlayer = {
  addListener: jest.fn(() => ({ remove() {} })),
  setPlaybackRate: jest.fn(),
  play() {},
  pause() {},
  seekTo: jest.fn(),
  remove() {},
  release() {},
};
jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer }));
jest.mock('../audioSession', () => ({
  borrowAudio: jest.fn(),
  returnAudio: jest.fn(),
  whenACallStarts: () => jest.fn(),
}));
jest.mock('../../../config/appServices', () => ({
  appServices: () => ({ mediaStore: { getUrl: async (key) => key } }),
}));

const report = (status) => mockPlayer.addListener.mock.lastCall[1](status);

test('the speed chosen for a voicemail holds for the next one, and not for a greeting', async () => {
  setSpeed(2);
  await playClip('voicemail', true);
  await playClip('greeting');
  await playClip('next voicemail', true);
  expect(mockPlayer.setPlaybackRate.mock.calls.map(([rate]) => rate)).toEqual([2, 1, 2]);
});

test('a clip counts as heard only once its sound advances, also after a seek', async () => {
  seekClip('message', 30);
  await playClip('message');
  report({ playing: true, currentTime: 30 });
  expect(usePlaybackStore.getState().heard).toBe(false);

  report({ playing: true, currentTime: 30.1 });
  expect(usePlaybackStore.getState().heard).toBe(true);
});

test('a clip that outlasts its URL goes on with another, and fails if that is no better', async () => {
  jest.useFakeTimers();
  await playClip('long message');
  report({ playing: true, currentTime: 170 });
  jest.advanceTimersByTime(URL_FRESH_MS);

  report({ error: 'Forbidden' });
  await jest.advanceTimersByTimeAsync(0);
  expect(mockPlayer.seekTo).toHaveBeenLastCalledWith(170);
  expect(usePlaybackStore.getState().mediaKey).toBe('long message');

  report({ error: 'Forbidden' });
  expect(usePlaybackStore.getState().mediaKey).toBeNull();
});
