// ─── Test: playing clips ─────────────────────────────────────────────────────

import { usePlaybackStore } from '../../../stores/playbackStore';
import { playClip, seekClip, setSpeed } from '../playback';

const mockPlayer = {
  addListener: jest.fn(() => ({ remove() {} })),
  setPlaybackRate: jest.fn(),
  play() {},
  pause() {},
  seekTo() {},
  remove() {},
  release() {},
};
jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer }));
jest.mock('../audioSession', () => ({ borrowAudio: jest.fn(), whenACallStarts: () => jest.fn() }));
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
