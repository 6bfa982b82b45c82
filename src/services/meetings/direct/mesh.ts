// ─── Direct connections: one to each of the others in the room ───────────────

import { randomUUID } from 'expo-crypto';
import { shallow } from 'zustand/shallow';

import { placeOfMeeting, signalsOf, type Attendee, type Signal } from '#domain/model/meeting';
import { signalsTo } from '#domain/queries/meetings';
import { changeVisit, followVisit, visitNow, type Visit } from '../../../stores/meetingStore';
import { useNetworkStore } from '../../../stores/networkStore';
import { putDocument } from '../../data/documents';
import { watchPages } from '../../data/pagedListener';
import { PeerLink, type PeerMedia } from './peerLink';

const CHECK_EVERY_MS = 2000;
/** Signals stay until the meeting ends, so this allows for many people coming and going. */
const MOST_SIGNALS = 500;

interface MeshSetup {
  media: PeerMedia;
  /** Given an entry for each person to be reached. */
  aligned(links: (PeerLink | undefined)[]): void;
}

export class Mesh {
  private readonly visitId: string;
  private readonly setup: MeshSetup;
  private readonly links = new Map<string, { link: PeerLink; seatedAt: number }>();
  private readonly stops: (() => void)[];
  private signals: Signal[] = [];
  private seen?: Visit;

  constructor({ id, meeting, userId }: Visit, setup: MeshSetup) {
    this.visitId = id;
    this.setup = setup;

    const checker = setInterval(() => this.align(), CHECK_EVERY_MS);
    const { stop } = watchPages(
      signalsTo(meeting.companyId, meeting.id, userId, id),
      MOST_SIGNALS,
      {
        next: ({ rows }) => this.takeSignals(rows),
        // It is refused only together with the meeting itself, whose listener says why.
        fail: () => undefined,
      },
    );
    const stopFollowing = followVisit(id, { changed: (visit) => this.takeVisit(visit) });
    this.stops = [() => clearInterval(checker), stop, stopFollowing];
  }

  close(): void {
    this.stops.forEach((stop) => stop());
    for (const peerId of this.links.keys()) this.drop(peerId);
  }

  private takeSignals(signals: Signal[]): void {
    this.signals = signals;
    this.align();
  }

  private takeVisit(visit: Visit): void {
    if (visit.attendees === this.seen?.attendees && visit.meeting === this.seen.meeting) return;
    this.seen = visit;
    this.align();
  }

  /** Drops those who have gone, reaches those who are new, and tries again where a link is down. */
  private align(): void {
    const visit = visitNow(this.visitId);
    if (!visit) return;

    const peers = visit.attendees.filter(
      ({ id }) => id !== visit.userId && !visit.meeting.removedIds.includes(id),
    );
    for (const peerId of this.links.keys()) {
      if (!peers.some(({ id }) => id === peerId)) this.drop(peerId);
    }
    peers.forEach((peer) => this.reach(visit, peer));
    this.showPictures(visit);
    this.setup.aligned(peers.map(({ id }) => this.links.get(id)?.link));
  }

  /** Of each pair the lower id offers, so that two offers never cross. */
  private reach(visit: Visit, peer: Attendee): void {
    const signal = this.signals.find(({ fromId }) => fromId === peer.id);
    let link = this.links.get(peer.id)?.link;

    if (visit.userId < peer.id) {
      if (this.needsOffer(peer)) return this.open(visit, peer, randomUUID()).offer();
    } else if (signal && signal.attemptId !== link?.attemptId) {
      link = this.open(visit, peer, signal.attemptId);
    }
    if (signal && signal.attemptId === link?.attemptId) link.take(signal);
  }

  private needsOffer(peer: Attendee): boolean {
    // Offers made offline would queue up, and all arrive at once.
    if (!useNetworkStore.getState().online) return false;
    const known = this.links.get(peer.id);
    return known?.seatedAt !== peer.joinedAt || known.link.hasFailed;
  }

  private open({ userId, meeting }: Visit, peer: Attendee, attemptId: string): PeerLink {
    const signals = signalsOf(placeOfMeeting(meeting));
    const address = {
      id: `${userId}_${peer.id}`,
      fromId: userId,
      toId: peer.id,
      toVisitId: peer.visitId ?? '',
    };
    const link = new PeerLink({
      ...this.setup.media,
      visitId: this.visitId,
      peer,
      attemptId,
      changed: () => this.align(),
      // A refused signal leaves the link down, and so is tried again.
      send: (side) => void putDocument(signals, { ...address, ...side }).catch(() => undefined),
    });

    this.drop(peer.id);
    this.links.set(peer.id, { link, seatedAt: peer.joinedAt });
    return link;
  }

  private drop(peerId: string): void {
    this.links.get(peerId)?.link.close();
    this.links.delete(peerId);
  }

  private showPictures({ id, directPictures: shown }: Visit): void {
    const directPictures: Visit['directPictures'] = {};
    for (const [peerId, { link }] of this.links) {
      if (link.picture) directPictures[peerId] = link.picture;
    }
    if (!shallow(shown, directPictures)) changeVisit(id, { directPictures });
  }
}
