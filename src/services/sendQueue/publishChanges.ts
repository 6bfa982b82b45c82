// ─── Send queue: tells the live hooks how its items change rows ──────────────

import { replaceEqualDeep } from '@tanstack/react-query';

import { useNetworkStore } from '../../stores/networkStore';
import { useSessionStore, type Account } from '../../stores/sessionStore';
import { useUnsentStore } from '../../stores/unsentStore';
import type { UnconfirmedChange } from '../data/applyChanges';
import { queueState, standingOf } from './queueState';
import { senderOf } from './senders';

function changesByPath(account: Account): Record<string, UnconfirmedChange[]> {
  const { items, sent } = queueState.getState();
  const byPath: Record<string, UnconfirmedChange[]> = {};
  for (const item of [...sent, ...items]) {
    const { id, kind, payload, queuedAt, failure } = item;
    const unsent = sent.includes(item) ? null : standingOf(item);
    for (const change of senderOf(kind).changes(payload, { id, queuedAt, failure, account })) {
      (byPath[change.path] ??= []).push({ ...change, unsent });
    }
  }
  return byPath;
}

function publish(): void {
  const { account } = useSessionStore.getState();
  const standings = queueState.getState().items.map(standingOf);
  useUnsentStore.setState(({ changes }) => ({
    // A collection whose changes are as before keeps its array, so its lists are not redrawn.
    changes: replaceEqualDeep(changes, account ? changesByPath(account) : {}),
    waitingCount: standings.filter(({ state }) => state === 'waiting').length,
  }));
}

/** Publishes until the returned function is called. */
export function publishChanges(): () => void {
  const stops = [queueState, useNetworkStore, useSessionStore].map((store) =>
    store.subscribe(publish),
  );
  return () => stops.forEach((stop) => stop());
}
