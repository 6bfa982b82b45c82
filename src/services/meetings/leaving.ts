// ─── Meetings: the end of a visit ────────────────────────────────────────────

import { useGuestStore } from '../../stores/guestStore';
import { useMeetingStore, visitNow } from '../../stores/meetingStore';
import { showToast } from '../../stores/toastStore';
import { release } from '../calling/device/capture';
import { perform } from '../server';

/** If this never arrives, the server clears the seat by itself. */
export async function giveUpSeat(meetingId: string, visitId: string): Promise<void> {
  await perform('leaveMeeting', { meetingId, visitId }).catch(() => undefined);
}

export async function leave(id: string): Promise<void> {
  const visit = visitNow(id);
  if (!visit) return;

  useMeetingStore.setState({ visit: null });
  if (visit.microphone) release(visit.microphone);
  if (visit.camera) release(visit.camera);
  if (visit.screen) release(visit.screen);
  if (visit.joinedAt !== null) await giveUpSeat(visit.meeting.id, id);
}

export function leaveBecause(id: string, reason: string): void {
  const visit = visitNow(id);
  if (visit?.isGuest) useGuestStore.setState({ outcome: 'disconnected', reason });
  else if (visit) showToast({ icon: 'videocam-off', title: visit.meeting.title, detail: reason });
  void leave(id);
}
