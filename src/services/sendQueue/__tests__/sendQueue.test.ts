// ─── Test: the send queue ────────────────────────────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import { Refusal } from '#domain/refusal';
import { useNetworkStore } from '../../../stores/networkStore';
import { useSendQueueStore } from '../../../stores/sendQueueStore';
import { discardQueued, enqueue, openSendQueue, retryQueued } from '../sendQueue';

const mockSend = jest.fn();
jest.mock('../senders', () => ({
  senders: { operation: (...args: unknown[]) => mockSend(...args) },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const add = (id: string, lane = 'lane') =>
  enqueue('operation', { name: 'acceptInvitation', input: {} }, { id, lane, keepIfFailed: true });
const tried = () => mockSend.mock.calls.map(([, delivery]) => delivery.id);
const waiting = () => useSendQueueStore.getState().items;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let close: () => void;
beforeEach(async () => {
  jest.useFakeTimers();
  mockSend.mockReset().mockResolvedValue(undefined);
  useNetworkStore.setState({ online: true });
  await AsyncStorage.clear();
  close = await openSendQueue('robin');
});
afterEach(() => close());

test('items queued offline outlive the app, and go out once and in order', async () => {
  useNetworkStore.setState({ online: false });
  for (const id of ['c', 'a', 'b']) await add(id);
  close();
  close = await openSendQueue('robin');
  expect(tried()).toEqual([]);

  useNetworkStore.setState({ online: true });
  await pass();
  expect(tried()).toEqual(['c', 'a', 'b']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a damaged entry holds up neither the start nor the other items', async () => {
  useNetworkStore.setState({ online: false });
  await add('a');
  await AsyncStorage.setItem('user:robin:queue:cut-short', '{"id":');
  close();
  close = await openSendQueue('robin');
  expect(waiting()).toMatchObject([{ id: 'a' }]);
});

test("another user never sends one's items", async () => {
  useNetworkStore.setState({ online: false });
  await add('a');
  close();
  close = await openSendQueue('sam');
  expect(waiting()).toEqual([]);
});

test('an unreachable server holds up its own lane only', async () => {
  mockSend.mockRejectedValueOnce(new Refusal('unavailable', 'Down'));
  await add('a');
  await add('b');
  await add('other', 'another lane');
  await pass(1000);
  expect(tried()).toEqual(['a', 'other', 'a', 'b']);
});

test('a refused item waits for a retry, and lets later ones pass', async () => {
  mockSend.mockRejectedValueOnce(new Refusal('permission-denied', 'No access'));
  await add('a');
  await add('b');
  await pass(60_000);
  expect(waiting()).toMatchObject([{ id: 'a', failure: 'No access' }]);

  await retryQueued('a');
  await pass();
  expect(tried()).toEqual(['a', 'b', 'a']);
  expect(waiting()).toEqual([]);
});

test('discarding aborts the delivery and frees the lane', async () => {
  mockSend.mockReturnValueOnce(new Promise(() => undefined));
  await add('a');
  await add('b');
  await discardQueued('a');
  expect(mockSend.mock.calls[0][1].signal.aborted).toBe(true);
  expect(tried()).toEqual(['a', 'b']);
});
