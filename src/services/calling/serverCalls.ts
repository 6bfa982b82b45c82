// ─── Calling: the server's side of this user's calls ─────────────────────────

import type { ActiveCall } from '#domain/model/call';
import { liveCalls } from '#domain/queries/calls';
import { useCallStore } from '../../stores/callStore';
import { showFailure } from '../../stores/toastStore';
import { isPassingFailure } from '../../utils/failure';
import { watchPages } from '../data/pagedListener';
import { perform } from '../server';
import { isOnDesk, type Call } from './machine/call';
import type { Effect } from './machine/events';
import { dispatch } from './phone';

/** Room for a busy queue's calls, which stay listed for a minute or two after they end. */
const MOST_CALLS = 30;
const HANG_UP = { tries: 15, pauseMs: 1000, timeout: 5000 };

function follow(rows: ActiveCall[]): void {
  dispatch({ type: 'serverCallsChanged', rows });
  useCallStore.setState({ deskCalls: rows.filter(isOnDesk) });
}

export function watchServerCalls(companyId: string, extensionId: string): () => void {
  const { stop } = watchPages(liveCalls(companyId, extensionId), MOST_CALLS, {
    next: ({ rows }) => follow(rows),
    // It fails only once the extension is no longer the user's, which closes the line too.
    fail: () => follow([]),
  });
  return () => {
    stop();
    follow([]);
  };
}

async function startCallBack({ id, number, callerId }: Call): Promise<void> {
  try {
    const { callId } = await perform('startCarrierCall', { dialId: id, to: number, callerId });
    dispatch({ type: 'callBackStarted', id, switchCallId: callId });
  } catch (error) {
    dispatch({ type: 'dismiss', id });
    showFailure(error);
  }
}

async function setHold(id: string, callId: string, held: boolean): Promise<void> {
  try {
    await perform('controlCall', { callId, command: { kind: held ? 'hold' : 'resume' } });
    dispatch({ type: 'holdSettled', id, held, done: true });
  } catch (error) {
    dispatch({ type: 'holdSettled', id, held, done: false });
    showFailure(error);
  }
}

/** It is often asked for during a break in the network, so it waits for that to pass. */
async function hangUp(callId: string, triesLeft: number = HANG_UP.tries): Promise<void> {
  try {
    const { timeout } = HANG_UP;
    await perform('controlCall', { callId, command: { kind: 'hangUp' } }, { timeout });
    dispatch({ type: 'hangUpTried', switchCallId: callId, done: true });
  } catch (error) {
    // Any other refusal means that the call is over already.
    const done = !isPassingFailure(error);
    dispatch({ type: 'hangUpTried', switchCallId: callId, done });
    if (done) return;
    if (triesLeft > 1) setTimeout(() => hangUp(callId, triesLeft - 1), HANG_UP.pauseMs);
    else showFailure(error);
  }
}

export function performOnServer(effect: Effect): void {
  if (effect.do === 'startCallBack') void startCallBack(effect.call);
  if (effect.do === 'setHold') void setHold(effect.id, effect.switchCallId, effect.held);
  if (effect.do === 'hangUpOnServer') void hangUp(effect.switchCallId);
}
