// ─── Meetings: telling the room about this device ────────────────────────────

import { serverTimestamp } from 'firebase/firestore';
import { shallow } from 'zustand/shallow';

import { HEARTBEAT_MS } from '#domain/meetings/limits';
import { activeSpeaker, nextTurn } from '#domain/meetings/room';
import { placeOfMeeting, presencesOf, type Presence } from '#domain/model/meeting';
import { followVisit, ownSeat, visitNow, type Visit } from '../../stores/meetingStore';
import { useNetworkStore } from '../../stores/networkStore';
import { putDocument } from '../data/documents';
import { isHeard, microphoneLevel } from './soundFeed';

const LISTEN_EVERY_MS = 400;
const SPEECH_LEVEL = 0.04;
/** Keeps two people who talk at once from flooding the room with writes. */
const CLAIM_GAP_MS = 3000;
/** Small pictures make a poor link look good, so they are kept for a while. */
const POOR_FOR_MS = 30_000;

export function sharePresence(id: string): void {
  let own: Omit<Presence, 'id' | 'seenAt'> = { micOn: false, cameraTurn: null, speakingTurn: 0 };
  let seatedAt: number | undefined;
  let wasLoud = false;
  let claimedAt = 0;
  let poorUntil = 0;

  function write({ meeting, userId }: Visit): void {
    const presence = { ...own, id: userId, seenAt: serverTimestamp() };
    // It is refused while this device has no seat, and written again once it has.
    putDocument(presencesOf(placeOfMeeting(meeting)), presence).catch(() => undefined);
  }

  function turnFor(field: 'cameraTurn' | 'screenTurn' | 'handTurn', room: Presence[]): number {
    return own[field] ?? nextTurn(room, field);
  }

  function changed(visit: Visit): void {
    const seat = ownSeat(visit);
    // Somebody else may have had this camera's or screen's turn by the time the seat is won back.
    if (!seat) own = { ...own, cameraTurn: null, screenTurn: null };
    if (!seat || !visit.presences) return;

    if (visit.link === 'poor') poorUntil = Date.now() + POOR_FOR_MS;
    const next = {
      ...own,
      micOn: isHeard(visit),
      cameraTurn: visit.camera ? turnFor('cameraTurn', visit.presences) : null,
      screenTurn: visit.screen ? turnFor('screenTurn', visit.presences) : null,
      handTurn: visit.handRaised ? turnFor('handTurn', visit.presences) : null,
      hasPoorLink: Date.now() < poorUntil,
    };
    if (shallow(own, next) && seat.joinedAt === seatedAt) return;

    own = next;
    seatedAt = seat.joinedAt;
    write(visit);
  }

  async function listen(): Promise<void> {
    const isLoud = (await microphoneLevel()) > SPEECH_LEVEL;
    const isSpeaking = isLoud && wasLoud && own.micOn;
    wasLoud = isLoud;

    const visit = visitNow(id);
    if (!isSpeaking || !visit?.presences || Date.now() - claimedAt < CLAIM_GAP_MS) return;
    if (activeSpeaker(visit.presences) === visit.userId) return;
    claimedAt = Date.now();
    own = { ...own, speakingTurn: nextTurn(visit.presences, 'speakingTurn') };
    write(visit);
  }

  function beat(): void {
    const visit = visitNow(id);
    if (!visit || !useNetworkStore.getState().online) return;
    if (visit.meeting.e2eeOn) write(visit);
    else changed(visit);
  }

  const timers = [setInterval(listen, LISTEN_EVERY_MS), setInterval(beat, HEARTBEAT_MS)];
  followVisit(id, { changed, over: () => timers.forEach((timer) => clearInterval(timer)) });
}
