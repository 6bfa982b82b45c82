// ─── Test: the send queue ────────────────────────────────────────────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import { Refusal } from '#domain/refusal';
import { useNetworkStore } from '../../../stores/networkStore';
import { useSessionStore } from '../../../stores/sessionStore';
import { dismissToast, useToastStore } from '../../../stores/toastStore';
import { useUnsentStore } from '../../../stores/unsentStore';
import { listenersCaughtUp } from '../../data/catchingUp';
import { queueState } from '../queueState';
import { discardQueued, enqueue, openSendQueue, retryQueued } from '../sendQueue';

const mockSend = jest.fn();
jest.mock('../senders', () => ({
  senderOf: () => ({ send: mockSend, changes: (_payload, { id }) => [{ path: 'rows', id }] }),
}));
jest.mock('../../data/catchingUp', () => ({ listenersCaughtUp: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const add = (id: string, lane = 'lane') =>
  enqueue('operation', { name: 'acceptInvitation', input: {} }, { id, lane, keepIfFailed: true });
const tried = () => mockSend.mock.calls.map(([, delivery]) => delivery.id);
const waiting = () => queueState.getState().items;
const shown = () =>
  (useUnsentStore.getState().changes.rows ?? []).map(({ unsent }) => unsent?.state ?? 'sent');
const toastTitle = () => useToastStore.getState().toast?.title;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let close: () => void;
beforeEach(async () => {
  jest.useFakeTimers();
  mockSend.mockReset().mockResolvedValue(undefined);
  useNetworkStore.setState({ online: true, reachable: true });
  useSessionStore.setState({ account: {} });
  dismissToast();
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

test('a change shows at once, and stays until the listeners have caught up', async () => {
  let catchUp;
  jest.mocked(listenersCaughtUp).mockReturnValueOnce(new Promise((resolve) => (catchUp = resolve)));
  void add('a');
  expect(shown()).toEqual(['sending']);

  await pass(600_000);
  expect(shown()).toEqual(['sent']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  catchUp();
  await pass();
  expect(shown()).toEqual([]);
});

test.each([
  ['answers 503', () => mockSend.mockRejectedValue(new Refusal('unavailable', 'Down'))],
  ['never answers', () => mockSend.mockReturnValue(new Promise(() => undefined))],
])('when the server %s, all of the lane shows as waiting', async (_fault, arrange) => {
  arrange();
  await add('a');
  await add('b');
  await pass(5000);
  expect(shown()).toEqual(['waiting', 'waiting']);
  expect(useUnsentStore.getState().waitingCount).toBe(2);
});

test.each([
  [null, 'Done'],
  [new Refusal('unavailable', 'Down'), 'Not yet'],
  [new Refusal('not-found', 'Gone'), 'That didn’t work'],
])('a receipt says what came of the item (%s)', async (error, title) => {
  if (error) mockSend.mockRejectedValue(error);
  await enqueue(
    'operation',
    {},
    { id: 'a', lane: 'lane', receipt: { done: 'Done', waiting: 'Not yet' } },
  );
  await pass();
  expect(toastTitle()).toBe(title);
});

test('an item counts as untried only until its first try, also after a restart', async () => {
  mockSend.mockReturnValue(new Promise(() => undefined));
  useNetworkStore.setState({ online: false });
  await add('a');
  expect(waiting()[0].untried).toBe(true);

  useNetworkStore.setState({ online: true });
  await pass();
  useNetworkStore.setState({ online: false });
  close();
  close = await openSendQueue('robin');
  expect(waiting()[0].untried).toBeUndefined();
});

test('a toast that says “not yet” is corrected when the item gets through', async () => {
  mockSend.mockRejectedValueOnce(new Refusal('unavailable', 'Down'));
  const receipt = { done: 'Done', waiting: 'Not yet' };
  await enqueue('operation', {}, { id: 'a', lane: 'lane', receipt });
  await pass(1000);
  expect(toastTitle()).toBe('Done');
});

test('discarding what held a lane up lets the next item go at once', async () => {
  mockSend.mockRejectedValueOnce(new Refusal('unavailable', 'Down'));
  await add('a');
  await pass();
  await discardQueued('a');
  await add('b');
  expect(tried()).toEqual(['a', 'b']);
  expect(useUnsentStore.getState().waitingCount).toBe(0);
});
