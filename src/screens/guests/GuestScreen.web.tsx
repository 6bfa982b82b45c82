// ─── Screen: where a guest link leads, in a browser ──────────────────────────

import { useEffect, type ReactNode } from 'react';

import { GuestPreview } from '../../components/guests/GuestPreview';
import { OutcomeCard } from '../../components/guests/OutcomeCard';
import { RoomScreen } from '../../components/meetings/room/RoomScreen';
import { WaitingPage } from '../../navigation/screenFrame';
import { openInvitation } from '../../services/guests/asking';
import { useGuestStore } from '../../stores/guestStore';
import { useMeetingStore } from '../../stores/meetingStore';

export function GuestScreen(): ReactNode {
  const { invitation, outcome } = useGuestStore();
  const visit = useMeetingStore((state) => state.visit);
  const title = visit?.meeting.title;

  useEffect(() => {
    // Another guest link differs only in its fragment, for which a browser loads nothing.
    const reload = (): void => location.reload();
    window.addEventListener('hashchange', reload);
    void openInvitation();
    return () => window.removeEventListener('hashchange', reload);
  }, []);

  useEffect(() => {
    if (title) document.title = title;
  }, [title]);

  if (outcome) return <OutcomeCard outcome={outcome} />;
  if (!visit || !invitation) return <WaitingPage />;
  if (visit.joinedAt === null) return <GuestPreview visit={visit} invitation={invitation} />;
  return <RoomScreen visit={visit} since={visit.joinedAt} />;
}
