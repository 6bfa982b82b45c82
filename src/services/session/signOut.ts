// ─── Service: signing out, with a warning about unsent items ─────────────────

import { askUser } from '../../stores/questionStore';
import { countText } from '../../utils/countText';
import { queueState } from '../sendQueue/queueState';
import { endSession } from './session';

/** False when the user chose to stay. */
export async function confirmAndSignOut(): Promise<boolean> {
  const unsent = queueState.getState().items.length;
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
  return agreed;
}
