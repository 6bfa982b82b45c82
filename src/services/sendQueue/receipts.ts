// ─── Send queue: says that something is done only once it is ─────────────────

import { showToast, type Toast } from '../../stores/toastStore';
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

/** Shows one toast, when the item is sent or held up. The queue itself reports a refusal. */
export function showReceiptFor(itemId: string, { done, waiting, undo }: Receipt): void {
  function finish(toast: Toast): void {
    stop();
    showToast(undo ? { ...toast, action: { label: 'Undo', run: undo }, stays: true } : toast);
  }

  function check(): void {
    const { items, sent } = queueState.getState();
    const isSent = sent.some(({ id }) => id === itemId);
    if (isSent && done) return finish({ icon: 'checkmark', title: done });

    const item = items.find(({ id }) => id === itemId);
    if (isSent || !item) return stop();
    if (item.failure) return finish({ icon: 'alert', title: waiting, detail: item.failure });
    if (standingOf(item).state === 'waiting') {
      finish({ icon: 'time', title: waiting, detail: WILL_BE_SENT });
    }
  }

  const stop = queueState.subscribe(check);
  check();
}
