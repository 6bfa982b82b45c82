// ─── Hook: signing out, with a warning about unsent items ────────────────────

import { endSession } from '../../services/session/session';
import { askUser } from '../../stores/questionStore';
import { useSendQueueStore } from '../../stores/sendQueueStore';
import { countText } from '../../utils/countText';
import { useAction, type Action } from '../data/useAction';

async function confirmAndSignOut(): Promise<void> {
  const unsent = useSendQueueStore.getState().items.length;
  const agreed =
    unsent === 0 ||
    (await askUser({
      title: `${countText(unsent, 'item')} not sent yet`,
      detail: 'Signing out deletes whatever is still waiting on this device.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }));
  if (agreed) await endSession();
}

export function useSignOut(): Action<void> {
  return useAction(confirmAndSignOut);
}
