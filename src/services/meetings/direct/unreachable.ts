// ─── Direct connections: telling the server who cannot be reached ───────────

import { visitNow } from '../../../stores/meetingStore';
import { perform } from '../../server';

const CHECK_EVERY_MS = 4000;

/** The server frees their seats once it misses them too. Returns the function that stops it. */
export function reportUnreachable(id: string): () => void {
  let missedIds: string[] = [];

  function check(): void {
    const visit = visitNow(id);
    if (!visit) return;

    const missedBefore = missedIds;
    missedIds = visit.attendees
      .map((attendee) => attendee.id)
      .filter((peerId) => peerId !== visit.userId && !visit.directPictures[peerId]);
    // Everybody is out of reach for a moment after joining.
    const attendeeIds = missedIds.filter((peerId) => missedBefore.includes(peerId));
    if (attendeeIds.length === 0) return;

    // A report that is lost is made again at the next check.
    perform('reportUnreachable', { meetingId: visit.meeting.id, attendeeIds }).catch(
      () => undefined,
    );
  }

  const checker = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(checker);
}
