// ─── Send queue: says that something is done only once it is ─────────────────

import { useNetworkStore } from '../../stores/networkStore';
import { dismissToast, isShown, showToast, type Toast } from '../../stores/toastStore';
import { queueState, standingOf } from './queueState';

/** What a toast says of an item. */
export interface Receipt {
  /** Left out where the screen itself shows the result. */
  done?: string;
  waiting: string;
  undo?(): void;
}

const WILL_BE_SENT = 'It will go through as soon as Dialfinch can be reached.';

export function forwardingReceipt(name: string): Receipt {
  return { done: `Forwarded to ${name}`, waiting: `Not sent to ${name} yet` };
}

/** Shows a toast when the item is sent or held up. The queue itself reports a refusal. */
export function showReceiptFor(itemId: string, { done, waiting, undo }: Receipt): void {
  const undoing = undo && { action: { label: 'Undo', run: undo }, stays: true };
  const notYet: Toast = { icon: 'time', title: waiting, detail: WILL_BE_SENT, ...undoing };
  let saidNotYet = false;

  function stop(): void {
    stops.forEach((unsubscribe) => unsubscribe());
  }

  function tellOfSuccess(): void {
    // Long after the tap, a toast would only puzzle.
    if (saidNotYet && !isShown(notYet)) return;
    if (done) showToast({ icon: 'checkmark', title: done, ...undoing });
    else if (saidNotYet) dismissToast(notYet);
  }

  function check(): void {
    const { items, sent } = queueState.getState();
    const item = items.find(({ id }) => id === itemId);
    if (!item) {
      stop();
      if (sent.some(({ id }) => id === itemId)) tellOfSuccess();
    } else if (item.failure) {
      stop();
      showToast({ icon: 'alert', title: waiting, detail: item.failure });
    } else if (!saidNotYet && standingOf(item).state === 'waiting') {
      saidNotYet = true;
      showToast(notYet);
    }
  }

  const stops = [queueState, useNetworkStore].map((store) => store.subscribe(check));
  check();
}
