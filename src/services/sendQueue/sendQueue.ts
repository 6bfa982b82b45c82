// ─── Send queue: what the user did, kept until the server has it ─────────────

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { Refusal } from '#domain/refusal';
import { useNetworkStore } from '../../stores/networkStore';
import { showFailure } from '../../stores/toastStore';
import { failureMessage, isPassingFailure } from '../../utils/failure';
import { listenersCaughtUp } from '../data/catchingUp';
import { storedUnder, userStorageKey } from '../userStorage';
import { publishChanges } from './publishChanges';
import type { PayloadOf, QueuedItem, QueuedKind } from './queuedItem';
import { queueState } from './queueState';
import { showReceiptFor, type Receipt } from './receipts';
import { senderOf } from './senders';

interface Placement extends Partial<Pick<QueuedItem, 'id' | 'keepIfFailed'>> {
  lane: string;
  receipt?: Receipt;
}

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;
/** A send that has shown no sign of life for this long is shown as waiting. */
const SLOW_SEND_MS = 5000;

const sending = new Map<string, { id: string; controller: AbortController }>();
const resting = new Map<string, ReturnType<typeof setTimeout>>();
const confirming = new Set<AbortController>();
let ownerId = '';
let retryMs = FIRST_RETRY_MS;
let lastQueuedAt = 0;
/** Each item has its own entry, so two browser tabs cannot overwrite each other's. */
let storagePrefix: string | undefined;

function items(): QueuedItem[] {
  return queueState.getState().items;
}

function show(next: QueuedItem[]): void {
  queueState.setState({ items: next.sort((a, b) => a.queuedAt - b.queuedAt) });
}

async function keep(item: QueuedItem): Promise<void> {
  show([...items().filter(({ id }) => id !== item.id), item]);
  await AsyncStorage.setItem(storagePrefix + item.id, JSON.stringify(item));
}

async function forget(itemId: string): Promise<void> {
  const { [itemId]: _finished, ...progress } = queueState.getState().progress;
  queueState.setState({ items: items().filter(({ id }) => id !== itemId), progress });
  await AsyncStorage.removeItem(storagePrefix + itemId);
}

function setHeldUp(lane: string, isHeldUp: boolean): void {
  const { heldUpLanes } = queueState.getState();
  if (heldUpLanes.includes(lane) === isHeldUp) return;
  const others = heldUpLanes.filter((other) => other !== lane);
  queueState.setState({ heldUpLanes: isHeldUp ? [...others, lane] : others });
}

function rest(lane: string): void {
  setHeldUp(lane, true);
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
  setHeldUp(item.lane, false);
  if (item.keepIfFailed) return keep({ ...item, failure: failureMessage(error) });
  showFailure(error);
  await forget(item.id);
}

/** Keeps a sent item's changes applied until the listeners show them. */
async function confirm(item: QueuedItem): Promise<void> {
  const { id, kind, payload } = item;
  const controller = new AbortController();
  const { signal } = controller;

  confirming.add(controller);
  queueState.setState(({ sent }) => ({ sent: [...sent, item] }));
  try {
    await (senderOf(kind).confirm?.(payload, { id, signal }) ?? listenersCaughtUp(ownerId, signal));
  } finally {
    confirming.delete(controller);
    controller.abort();
    queueState.setState(({ sent }) => ({ sent: sent.filter((other) => other !== item) }));
  }
}

async function deliver(item: QueuedItem, signal: AbortSignal): Promise<void> {
  const { id, kind, payload, lane, queuedAt } = item;
  const slowness = setTimeout(() => !signal.aborted && setHeldUp(lane, true), SLOW_SEND_MS);

  function onProgress(fraction: number): void {
    if (signal.aborted) return;
    clearTimeout(slowness);
    if (fraction > 0 && fraction < 1) setHeldUp(lane, false);
    // In whole percents, since each step redraws the row.
    const shown = Math.floor(fraction * 100) / 100;
    queueState.setState(({ progress }) => ({ progress: { ...progress, [id]: shown } }));
  }

  try {
    await senderOf(kind).send(payload, { id, queuedAt, signal, onProgress });
  } finally {
    clearTimeout(slowness);
  }
}

async function send({ untried, ...item }: QueuedItem): Promise<void> {
  const { id, lane } = item;
  const controller = new AbortController();
  const { signal } = controller;

  sending.set(lane, { id, controller });
  try {
    if (untried) await keep(item);
    if (!signal.aborted) await deliver(item, signal);
    if (signal.aborted) return;

    retryMs = FIRST_RETRY_MS;
    void confirm(item);
    setHeldUp(lane, false);
    await forget(id);
  } catch (error) {
    // It may have been revised while it was being sent.
    if (!signal.aborted) await settleFailure(items().find((held) => held.id === id) ?? item, error);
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
  { lane, id = randomUUID(), keepIfFailed = false, receipt }: Placement,
): Promise<void> {
  if (!storagePrefix) throw new Refusal('unauthenticated', 'Sign in to continue.');
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
  const item = { id, kind, payload, lane, keepIfFailed, queuedAt: lastQueuedAt, failure: null };
  try {
    const storing = keep({ ...item, untried: !useNetworkStore.getState().online });
    if (receipt) showReceiptFor(id, receipt);
    await storing;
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

/** Changes what an item will send, in its place in the lane. A failed one is tried again. */
export async function reviseQueued<Kind extends QueuedKind>(
  item: QueuedItem<Kind>,
  payload: PayloadOf<Kind>,
): Promise<void> {
  await keep({ ...item, payload, failure: null });
  sendNext();
}

export async function discardQueued(itemId: string): Promise<void> {
  const lane = items().find(({ id }) => id === itemId)?.lane;
  abort((id) => id === itemId);
  await forget(itemId);
  // It may have been what held its lane up, so the next item gets a try at once.
  if (lane) setHeldUp(lane, false);
  endRests();
  sendNext();
}

/** Loads this user's items and sends them until the returned function is called. */
export async function openSendQueue(userId: string): Promise<() => void> {
  const prefix = userStorageKey(userId, 'queue:');
  const stored = await storedUnder<QueuedItem>(prefix);

  storagePrefix = prefix;
  ownerId = userId;
  const stopPublishing = publishChanges();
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
    confirming.forEach((controller) => controller.abort());
    storagePrefix = undefined;
    queueState.setState(queueState.getInitialState());
    stopPublishing();
  };
}
