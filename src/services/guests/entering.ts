// ─── Guests: going in, once admitted ─────────────────────────────────────────

import { useGuestStore } from '../../stores/guestStore';
import { followVisit, type Visit } from '../../stores/meetingStore';
import { openLine } from '../calling/sip/sipClient';
import { join } from '../meetings/joining';
import { userStorageKey, wipeUnder } from '../userStorage';

/** Settles once the line is ready or known to be down. It goes on trying, as the room does. */
function openGuestLine({ id, userId }: Visit): Promise<unknown> {
  const line = openLine(userId);
  line.renewLogin();
  followVisit(id, {
    over() {
      line.close();
      // A login that stays is of no use once the meeting has ended.
      wipeUnder(userStorageKey(userId, '')).catch(() => undefined);
    },
  });
  return new Promise((settle) => line.onStatus(settle));
}

export async function takeGuestSeat(id: string, way: Visit['way']): Promise<void> {
  useGuestStore.setState({ seatFailure: null });
  await join(id, way).catch((seatFailure: unknown) => useGuestStore.setState({ seatFailure }));
}

export async function enter(visit: Visit): Promise<void> {
  useGuestStore.setState({ stage: 'admitted' });
  // An encrypted meeting never returns to the switch.
  if (!visit.meeting.e2eeOn) await openGuestLine(visit);
  await takeGuestSeat(visit.id, 'video');
}
