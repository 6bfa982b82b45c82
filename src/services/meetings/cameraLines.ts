// ─── Meetings: passing on a video line in a full room ───────────────────────

import { isCameraLineFree, lineLender } from '#domain/meetings/room';
import { followVisit, ownSeat, type Visit } from '../../stores/meetingStore';

/** A lender hears nothing while it waits for the presenter to take its line. */
const HAND_OVER_WITHIN_MS = 5000;

export function canGainCameraLine(visit: Visit): boolean {
  const isWaiting = (visit.screen ?? visit.camera) && ownSeat(visit)?.lacksCameraLine;
  return Boolean(isWaiting) && isCameraLineFree(visit.attendees);
}

export function mustLendCameraLine({ userId, attendees, presences, meeting }: Visit): boolean {
  return !meeting.e2eeOn && lineLender(attendees, presences ?? []) === userId;
}

/** Rejoining any sooner would win the lent line straight back. */
export async function untilLineIsTaken(id: string): Promise<void> {
  let stopFollowing: (() => void) | undefined;
  await new Promise<void>((settle) => {
    setTimeout(settle, HAND_OVER_WITHIN_MS);
    stopFollowing = followVisit(id, {
      changed({ userId, attendees }) {
        if (!isCameraLineFree(attendees.filter((each) => each.id !== userId))) settle();
      },
    });
  });
  stopFollowing?.();
}
