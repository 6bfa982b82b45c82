// ─── Meetings: following the server's word on a meeting ──────────────────────

import { closureFor, CLOSURES } from '#domain/meetings/admission';
import { isOfThisSitting } from '#domain/meetings/guests';
import { CALLER_TILES, ENCRYPTED_CAMERAS, ROOM_SEATS } from '#domain/meetings/limits';
import { surplusCameras } from '#domain/meetings/room';
import { meetingsOf, type Meeting, type Presence } from '#domain/model/meeting';
import { callersIn, presencesIn, videoAttendees } from '#domain/queries/meetings';
import { changeVisit, followVisit, visitNow, type Visit } from '../../stores/meetingStore';
import { showToast } from '../../stores/toastStore';
import { watchDocument } from '../data/documents';
import { watchPages } from '../data/pagedListener';
import { closeCamera } from './devices';
import { leaveBecause } from './leaving';

export function watchMeeting({ id, userId, meeting }: Visit): void {
  function next(latest: Meeting | null): void {
    // Encryption closes the audio conference, and its people move to the room if they fit.
    const closure = latest && closureFor(latest, { userId, way: 'video' });
    const seatedAt = visitNow(id)?.seatedAt;
    const isSittingOver = latest && seatedAt && !isOfThisSitting(latest, seatedAt);
    if (!latest || closure || isSittingOver) leaveBecause(id, CLOSURES[closure ?? 'ended']);
    else changeVisit(id, { meeting: latest, ...(latest.e2eeOn && { way: 'video' }) });
  }

  const stop = watchDocument(meetingsOf(meeting.companyId), meeting.id, {
    next,
    fail: ({ message }) => leaveBecause(id, message),
  });
  followVisit(id, { over: stop });
}

function takePresences(id: string, presences: Presence[]): void {
  changeVisit(id, { presences });
  const visit = visitNow(id);
  if (!visit?.camera || !visit.meeting.e2eeOn || !surplusCameras(presences).includes(visit.userId))
    return;

  closeCamera(visit);
  const detail = `An encrypted meeting has up to ${ENCRYPTED_CAMERAS} cameras on at a time.`;
  showToast({ icon: 'videocam-off', title: 'Your camera is off', detail });
}

export function watchRoom({ id, meeting }: Visit): void {
  // These are refused only together with the meeting itself, whose listener says why.
  const fail = (): void => undefined;
  const stops = [
    watchPages(videoAttendees(meeting.companyId, meeting.id), ROOM_SEATS, {
      next: ({ rows }) => changeVisit(id, { attendees: rows }),
      fail,
    }).stop,
    watchPages(callersIn(meeting.companyId, meeting.id), CALLER_TILES, {
      next: ({ rows }) => changeVisit(id, { callers: rows }),
      fail,
    }).stop,
    watchPages(presencesIn(meeting.companyId, meeting.id), ROOM_SEATS, {
      next: ({ rows }) => takePresences(id, rows),
      fail,
    }).stop,
  ];
  followVisit(id, { over: () => stops.forEach((stop) => stop()) });
}
