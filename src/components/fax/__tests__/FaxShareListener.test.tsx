// ─── Test: files from the share sheet ────────────────────────────────────────

import { render, waitFor } from '@testing-library/react-native';
import { useIncomingShare } from 'expo-sharing';

import { navigationRef } from '../../../navigation/navigationRef';
import { takeSharedFiles } from '../../../stores/sharedFilesStore';
import { FaxShareListener } from '../FaxShareListener';

jest.mock('expo-sharing', () => ({ useIncomingShare: jest.fn() }));
jest.mock('../../../services/media/localFiles', () => ({ keepFile: async (source) => source }));
jest.mock('../../../navigation/navigationRef', () => ({
  navigationRef: {
    isReady: jest.fn(),
    addListener: jest.fn(() => jest.fn()),
    getCurrentRoute: jest.fn(),
    navigate: jest.fn(),
  },
}));

const navigator = jest.mocked(navigationRef);

test('an attachment that starts the app opens New Fax once the navigator is ready', async () => {
  const clearSharedPayloads = jest.fn();
  const attachment = {
    contentUri: 'content://mail/7',
    originalName: 'Lease.pdf',
    contentMimeType: 'application/pdf',
  };
  jest
    .mocked(useIncomingShare)
    .mockReturnValue({ resolvedSharedPayloads: [attachment], error: null, clearSharedPayloads });

  render(<FaxShareListener />);
  await waitFor(() => expect(clearSharedPayloads).toHaveBeenCalled());
  expect(navigator.navigate).not.toHaveBeenCalled();

  navigator.isReady.mockReturnValue(true);
  const [[, onReady]] = navigator.addListener.mock.calls;
  onReady();

  expect(navigator.navigate).toHaveBeenCalledWith('NewFax');
  expect(takeSharedFiles()).toEqual([
    { uri: 'content://mail/7', name: 'Lease.pdf', mime: 'application/pdf' },
  ]);
  expect(takeSharedFiles()).toEqual([]);
});
