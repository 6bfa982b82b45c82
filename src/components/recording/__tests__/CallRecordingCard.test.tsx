// ─── Test: a call whose recording is not there ───────────────────────────────

import { render, screen } from '@testing-library/react-native';

import { CallRecordingCard } from '../CallRecordingCard';

const mockRecording = jest.fn();
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('../../../hooks/recording/useCallRecording', () => ({
  useCallRecording: () => mockRecording(),
}));
jest.mock('../../../services/media/shareMedia', () => ({}));
jest.mock('../../../services/server', () => ({}));
jest.mock('../../audio/ClipPlayer', () => ({}));

test('it says so, and offers nothing', () => {
  mockRecording.mockReturnValue({ row: null });
  render(<CallRecordingCard callId="call" expected />);
  expect(screen.getByText('No recording of this call is stored.')).toBeTruthy();
  expect(screen.queryByRole('button')).toBeNull();
});

test.each([{ loading: true }, { failure: 'refused' }])('it says nothing given %j', (status) => {
  mockRecording.mockReturnValue({ row: null, ...status });
  render(<CallRecordingCard callId="call" expected />);
  expect(screen.toJSON()).toBeNull();
});
