// ─── Test: recording from the microphone ─────────────────────────────────────

import { renderHook, waitFor } from '@testing-library/react-native';

import { returnAudio } from '../../../services/audio/audioSession';
import { useRecording } from '../useRecording';

const mockRecorder = { prepareToRecordAsync: jest.fn(), record: jest.fn(), stop: jest.fn() };
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  useAudioRecorder: () => mockRecorder,
}));
jest.mock('../../../services/audio/audioSession', () => ({
  borrowAudio: jest.fn(),
  returnAudio: jest.fn(),
}));

async function leaveAtOnce() {
  const outcome = { onRecorded: jest.fn(), onFailure: jest.fn() };
  renderHook(() => useRecording(outcome)).unmount();
  await waitFor(() => expect(returnAudio).toHaveBeenCalled());
  return outcome;
}

afterEach(() => jest.clearAllMocks());

test('leaving before the microphone is ready starts no recording', async () => {
  await leaveAtOnce();
  expect(mockRecorder.record).not.toHaveBeenCalled();
});

test('a recorder that the phone released on leaving is no failure to show', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Already released'));
  expect((await leaveAtOnce()).onFailure).not.toHaveBeenCalled();
});
