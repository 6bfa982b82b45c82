// ─── Guests: why there is no meeting to show, and what to do ─────────────────

import type { ReactNode } from 'react';

import { GUEST_CLOSURES } from '#domain/meetings/guests';
import { openInvitation } from '../../services/guests/asking';
import { useGuestStore, type GuestOutcome } from '../../stores/guestStore';
import { Doorway } from '../session/Doorway';
import { Button } from '../ui/Button';

const TITLES: Record<GuestOutcome, string> = {
  ...GUEST_CLOSURES,
  unreachable: 'Can’t reach the meeting',
  notLetIn: GUEST_CLOSURES.denied,
  offTheList: 'You’re no longer waiting',
  left: 'You left the meeting',
  disconnected: 'You’re no longer in the meeting',
};

/** Each `action` opens the link afresh. */
const ADVICE: Record<GuestOutcome, { hint?: string; action?: string }> = {
  unknownLink: { hint: 'Check that you have the whole link, or ask whoever invited you for it.' },
  replacedLink: {
    hint: 'Look for a newer invitation, or ask whoever invited you for the new link.',
  },
  notOnPlan: { hint: 'Ask whoever invited you for another way to meet.' },
  cancelled: { hint: 'Ask whoever invited you whether there will be another.' },
  ended: { hint: 'You can close this page.' },
  locked: { hint: 'Nobody else can join until the host unlocks it.', action: 'Try again' },
  denied: { hint: 'If you were expected, get in touch with whoever invited you.' },
  removed: { hint: 'You can’t join it again. You can close this page.' },
  unreachable: { hint: 'Check your connection and try again.', action: 'Try again' },
  notLetIn: { hint: 'If that may have been a mistake, you can ask again.', action: 'Ask again' },
  offTheList: {
    hint: 'The meeting finished, or this page lost its connection for too long.',
    action: 'Ask again',
  },
  left: { hint: 'Your camera and microphone are off. You can close this page.', action: 'Rejoin' },
  disconnected: { action: 'Rejoin' },
};

export function OutcomeCard({ outcome }: { outcome: GuestOutcome }): ReactNode {
  const reason = useGuestStore((state) => state.reason);
  const { hint, action } = ADVICE[outcome];
  return (
    <Doorway title={TITLES[outcome]} hint={hint ?? reason ?? ''} footer={null}>
      {action && <Button label={action} onPress={openInvitation} />}
    </Doorway>
  );
}
