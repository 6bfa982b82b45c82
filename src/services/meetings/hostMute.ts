// ─── Meetings: being muted by the host, and unmuting again ───────────────────

import { attendeesOf, placeOfMeeting, type Attendee } from '#domain/model/meeting';
import { changeVisit, followVisit, type Visit } from '../../stores/meetingStore';
import { showFailure, showToast } from '../../stores/toastStore';
import { watchDocument } from '../data/documents';
import { perform } from '../server';

export function obeyHostMute({ id, userId, meeting }: Visit): void {
  let obeyedAt: number | null = null;
  let mustAsk = false;

  function takeSeat(seat: Attendee | null): void {
    const mutedAt = seat?.visitId === id ? seat.mutedByHostAt : null;
    if (mutedAt === obeyedAt) return;
    if (mutedAt) {
      changeVisit(id, { micOn: false });
      showToast({ icon: 'mic-off', title: 'The host muted you' });
    }
    obeyedAt = mutedAt;
    mustAsk = mutedAt !== null;
  }

  /** The switch keeps this leg silent until then, so a failure must not look like being heard. */
  async function askToUnmute(): Promise<void> {
    mustAsk = false;
    try {
      await perform('muteAttendee', { meetingId: meeting.id, attendeeId: userId, muted: false });
    } catch (error) {
      changeVisit(id, { micOn: false });
      mustAsk = obeyedAt !== null;
      showFailure(error);
    }
  }

  function changed({ micOn }: Visit): void {
    if (micOn && mustAsk) void askToUnmute();
  }

  // It is refused only together with the meeting itself, whose listener says why.
  const seats = attendeesOf(placeOfMeeting(meeting));
  const stop = watchDocument(seats, userId, { next: takeSeat, fail: () => undefined });
  followVisit(id, { changed, over: stop });
}
