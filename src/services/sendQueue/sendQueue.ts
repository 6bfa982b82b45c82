// ─── Send queue: what the user did, kept until the server has it ─────────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { Refusal } from '#domain/refusal';
import { useNetworkStore } from '../../stores/networkStore';
import { useSendQueueStore } from '../../stores/sendQueueStore';
import { showFailure } from '../../stores/toastStore';
import { failureMessage, isPassingFailure } from '../../utils/failure';
import { storedUnder, userStorageKey } from '../userStorage';
import type { PayloadOf, QueuedItem, QueuedKind } from './queuedItem';
import type { Sender } from './sender';
import { senders } from './senders';

type Placement = Pick<QueuedItem, 'lane'> & Partial<Pick<QueuedItem, 'id' | 'keepIfFailed'>>;

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;

const sending = new Map<string, { id: string; controller: AbortController }>();
const resting = new Map<string, ReturnType<typeof setTimeout>>();
let retryMs = FIRST_RETRY_MS;
let lastQueuedAt = 0;
/** Each item has its own entry, so two browser tabs cannot overwrite each other's. */
let storagePrefix: string | undefined;

function items(): QueuedItem[] {
  return useSendQueueStore.getState().items;
}

function show(next: QueuedItem[]): void {
  useSendQueueStore.setState({ items: next.sort((a, b) => a.queuedAt - b.queuedAt) });
}

async function keep(item: QueuedItem): Promise<void> {
  show([...items().filter(({ id }) => id !== item.id), item]);
  await AsyncStorage.setItem(storagePrefix + item.id, JSON.stringify(item));
}

async function forget(itemId: string): Promise<void> {
  const { [itemId]: _finished, ...progress } = useSendQueueStore.getState().progress;
  useSendQueueStore.setState({ items: items().filter(({ id }) => id !== itemId), progress });
  await AsyncStorage.removeItem(storagePrefix + itemId);
}

function rest(lane: string): void {
  const wake = (): void => {
    resting.delete(lane);
    sendNext();
  };
  resting.set(lane, setTimeout(wake, retryMs));
  retryMs = Math.min(retryMs * 2, SLOWEST_RETRY_MS);
}

function endRests(): void {
  resting.forEach((timer) => clearTimeout(timer));
  resting.clear();
  retryMs = FIRST_RETRY_MS;
}

async function settleFailure(item: QueuedItem, error: unknown): Promise<void> {
  if (isPassingFailure(error) || !useNetworkStore.getState().online) return rest(item.lane);
  if (item.keepIfFailed) return keep({ ...item, failure: failureMessage(error) });
  showFailure(error);
  await forget(item.id);
}

async function send(item: QueuedItem): Promise<void> {
  const { id, lane, queuedAt } = item;
  const controller = new AbortController();
  const { signal } = controller;
  const onProgress = (fraction: number): void =>
    useSendQueueStore.setState(({ progress }) => ({ progress: { ...progress, [id]: fraction } }));

  sending.set(lane, { id, controller });
  try {
    await (senders[item.kind] as Sender<unknown>)(item.payload, {
      id,
      queuedAt,
      signal,
      onProgress,
    });
    retryMs = FIRST_RETRY_MS;
    if (!signal.aborted) await forget(id);
  } catch (error) {
    if (!signal.aborted) await settleFailure(item, error);
  } finally {
    if (!signal.aborted) sending.delete(lane);
    sendNext();
  }
}

function sendNext(): void {
  if (!useNetworkStore.getState().online) return;
  for (const item of items()) {
    if (!item.failure && !sending.has(item.lane) && !resting.has(item.lane)) void send(item);
  }
}

function abort(isMeant: (itemId: string) => boolean): void {
  for (const [lane, { id, controller }] of sending) {
    if (!isMeant(id)) continue;
    sending.delete(lane);
    controller.abort();
  }
}

/** Resolves once the item is stored on the device. The payload must be plain JSON. */
export async function enqueue<Kind extends QueuedKind>(
  kind: Kind,
  payload: PayloadOf<Kind>,
  { lane, id = randomUUID(), keepIfFailed = false }: Placement,
): Promise<void> {
  if (!storagePrefix) throw new Refusal('unauthenticated', 'Sign in to continue.');
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
  try {
    await keep({ id, kind, payload, lane, keepIfFailed, queuedAt: lastQueuedAt, failure: null });
  } catch {
    await forget(id);
    throw new Refusal(
      'resource-exhausted',
      'This device is out of storage. Free some and try again.',
    );
  }
  sendNext();
}

export async function retryQueued(itemId: string): Promise<void> {
  const item = items().find(({ id }) => id === itemId);
  if (item) await keep({ ...item, failure: null });
  sendNext();
}

export async function discardQueued(itemId: string): Promise<void> {
  abort((id) => id === itemId);
  await forget(itemId);
  sendNext();
}

/** Loads this user's items and sends them until the returned function is called. */
export async function openSendQueue(userId: string): Promise<() => void> {
  const prefix = userStorageKey(userId, 'queue:');
  const stored = await storedUnder<QueuedItem>(prefix);

  storagePrefix = prefix;
  show(Object.values(stored));
  lastQueuedAt = items().at(-1)?.queuedAt ?? 0;
  sendNext();

  const unsubscribe = useNetworkStore.subscribe(() => {
    endRests();
    sendNext();
  });

  return () => {
    unsubscribe();
    endRests();
    abort(() => true);
    storagePrefix = undefined;
    useSendQueueStore.setState({ items: [], progress: {} });
  };
}
