// ─── Test: the lists kept on the device ──────────────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import { LIVE } from '../liveSources';
import { queryClient } from '../queryClient';
import { openStoredCache } from '../storedCache';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

async function receive(name: string) {
  queryClient.setQueryData([LIVE, name], { value: name });
  await jest.advanceTimersByTimeAsync(1000);
}

test('once full storage has room again, what has not changed is stored again too', async () => {
  jest.useFakeTimers();
  const close = await openStoredCache('robin');
  await receive('account');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));
  await receive('faxes');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  await receive('voicemail');
  close();
  await openStoredCache('robin');
  expect(queryClient.getQueryData([LIVE, 'account'])).toEqual({ value: 'account' });
});
