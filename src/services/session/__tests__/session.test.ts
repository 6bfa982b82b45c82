// ─── Test: users coming and going on one device ──────────────────────────────

import { onAuthStateChanged } from 'firebase/auth';

import { askUser } from '../../../stores/questionStore';
import { useSessionStore } from '../../../stores/sessionStore';
import { offerSharedFiles, takeSharedFiles } from '../../../stores/sharedFilesStore';
import { showDone, useToastStore } from '../../../stores/toastStore';
import { wipeStoredCache } from '../../data/storedCache';
import { openSendQueue } from '../../sendQueue/sendQueue';
import { watchSession } from '../session';

jest.useFakeTimers();
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('../../../config/appServices', () => ({ appServices: () => ({ backend: {} }) }));
jest.mock('../../data/storedCache', () => ({
  openStoredCache: async () => jest.fn(),
  wipeStoredCache: jest.fn(),
}));
jest.mock('../ownSignIn', () => ({}));
jest.mock('../../sendQueue/sendQueue', () => ({ openSendQueue: jest.fn(async () => jest.fn()) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

async function become(uid: string | null) {
  const [[, report]] = jest.mocked(onAuthStateChanged).mock.calls;
  (report as (user: unknown) => void)(uid && { uid });
  await jest.runAllTimersAsync();
}

beforeAll(watchSession);

test('nothing that was on screen or on its way there waits for the next user', async () => {
  await become('robin');
  showDone('Forwarded to Pennine Clinic');
  offerSharedFiles([{ name: 'Payslip.pdf' } as never]);
  const answer = askUser({ title: 'Remove Sam?', detail: '', confirmLabel: 'Remove' });

  await become(null);

  expect(useToastStore.getState().toast).toBeNull();
  expect(takeSharedFiles()).toEqual([]);
  expect(await answer).toBe(false);
});

test('a store that fails to open is reported, and does not stop the next sign-in', async () => {
  jest.mocked(openSendQueue).mockRejectedValueOnce(new Error('The disk is busy'));
  await become('robin');
  expect(useToastStore.getState().toast).toMatchObject({ title: 'That didn’t work' });

  await become('sam');
  expect(useSessionStore.getState()).toMatchObject({ phase: 'signedIn', userId: 'sam' });
});

test('a sign-in that Firebase drops loses its stored lists, and says so until the next', async () => {
  await become('jo');
  await become(null);
  expect(wipeStoredCache).toHaveBeenLastCalledWith('jo');
  expect(useSessionStore.getState().signOutReason).toBe('revoked');

  await become('jo');
  expect(useSessionStore.getState().signOutReason).toBeNull();
});
