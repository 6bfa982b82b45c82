// ─── Test: a voice note that ends without being sent ─────────────────────────

import { act, render, screen } from '@testing-library/react-native';

import { whenACallStarts } from '../../../../services/audio/audioSession';
import { RecordingStrip } from '../RecordingStrip';

const mockStatus = { durationMillis: 0 };
const mockRecorder = {
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: () => mockStatus,
};
const mockNavigation = { addListener: () => jest.fn(), setOptions: jest.fn() };
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  useAudioRecorder: () => mockRecorder,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@react-navigation/native', () => ({ useNavigation: () => mockNavigation }));
jest.mock('../../../../services/media/localFiles', () => ({ moveToShelf: async () => ({}) }));
jest.mock('../../../../services/audio/audioSession', () => ({
  borrowAudio: jest.fn(),
  returnAudio: jest.fn(),
  whenACallStarts: jest.fn(() => jest.fn()),
}));

const onRecorded = jest.fn();

async function speakUntil(seconds: number) {
  mockStatus.durationMillis = seconds * 1000;
  await act(() => jest.advanceTimersByTimeAsync(200));
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  render(<RecordingStrip ref={null} hint={null} onRecorded={onRecorded} onFailure={jest.fn()} />);
});
afterEach(() => jest.useRealTimers());

test('it warns before two minutes, and then keeps the note unsent', async () => {
  await speakUntil(109);
  expect(screen.queryByText(/Stopping/)).toBeNull();
  await speakUntil(111);
  expect(screen.getByRole('alert')).toHaveTextContent('Stopping in 9 s');
  await speakUntil(120);
  expect(onRecorded.mock.calls).toEqual([[{ name: 'Voice note', durationSec: 120 }, false]]);
});

test('a call ends it, and what was said is kept', async () => {
  await speakUntil(30);
  await act(async () => jest.mocked(whenACallStarts).mock.calls[0][0]());
  expect(onRecorded.mock.calls).toEqual([[{ name: 'Voice note', durationSec: 30 }, false]]);
});
