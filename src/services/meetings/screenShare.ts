// ─── Meetings: sharing this device’s screen ─────────────────────────────────

import { presenterIn } from '#domain/meetings/room';
import type { Attendee } from '#domain/model/meeting';
import { Refusal } from '#domain/refusal';
import { changeVisit, followVisit, visitNow, type Visit } from '../../stores/meetingStore';
import { showToast } from '../../stores/toastStore';
import { release } from '../calling/device/capture';
import { captureScreen } from '../calling/device/screenCapture';

const NOT_CAPTURED =
  'Your screen couldn’t be shared. Check that screen recording is allowed in your device’s settings.';

export function otherPresenter({ userId, attendees, presences }: Visit): Attendee | undefined {
  const presenterId = presenterIn(presences ?? []);
  return attendees.find(({ id }) => id === presenterId && id !== userId);
}

function sayWhoIsSharing({ name }: Attendee): void {
  const detail = 'One person shares at a time. Ask them to stop first.';
  showToast({ icon: 'easel', title: `${name} is already sharing`, detail });
}

export function stopSharing(id: string): void {
  const screen = visitNow(id)?.screen;
  changeVisit(id, { screen: null });
  if (screen) release(screen);
}

/** A phone call ends a share too, or the room would see who is on the line. */
export function stopSharingWhenOverruled(id: string): void {
  function changed(visit: Visit): void {
    if (!visit.screen) return;
    const presenter = otherPresenter(visit);
    if (presenter) sayWhoIsSharing(presenter);
    if (presenter || visit.paused || visit.way !== 'video') stopSharing(id);
  }

  followVisit(id, { changed });
}

export async function shareScreen(visit: Visit): Promise<void> {
  const presenter = otherPresenter(visit);
  if (presenter) return sayWhoIsSharing(presenter);

  const screen = await captureScreen().catch(() => {
    throw new Refusal('failed-precondition', NOT_CAPTURED);
  });
  if (!screen) return;
  // The visit may have ended, or a second tap been answered, while the system was asking.
  if (visitNow(visit.id)?.screen !== null) return release(screen);

  // The browser and Android have Stop buttons of their own.
  for (const track of screen.getTracks())
    track.addEventListener('ended', () => stopSharing(visit.id));
  changeVisit(visit.id, { screen });
}
