// ─── Service: signing out, after asking about what that would lose ───────────

import { isOnCall } from '../../stores/callStore';
import { useMeetingStore } from '../../stores/meetingStore';
import { askUser } from '../../stores/questionStore';
import { countText } from '../../utils/countText';
import { queueState } from '../sendQueue/queueState';
import { endSession } from './session';

function warn(title: string, detail: string): Promise<boolean> {
  return askUser({
    title,
    detail,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    destructive: true,
  });
}

export async function mayCutCall(): Promise<boolean> {
  if (isOnCall()) return warn('You’re on a call', 'Signing out hangs it up.');
  if (!useMeetingStore.getState().visit?.joinedAt) return true;
  return warn('You’re in a meeting', 'Signing out takes you out of it.');
}

async function mayDropUnsent(): Promise<boolean> {
  const unsent = queueState.getState().items.length;
  if (unsent === 0) return true;
  return warn(
    `${countText(unsent, 'item')} not sent yet`,
    'Signing out deletes whatever is still waiting on this device.',
  );
}

/** False when the user chose to stay. */
export async function confirmAndSignOut(): Promise<boolean> {
  const agreed = (await mayCutCall()) && (await mayDropUnsent());
  if (agreed) await endSession();
  return agreed;
}
