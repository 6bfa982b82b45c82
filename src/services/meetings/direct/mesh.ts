// ─── Encrypted meetings: a direct connection to everybody in the room ────────

import { randomUUID } from 'expo-crypto';

import {
  placeOfMeeting,
  signalsOf,
  type Attendee,
  type Signal,
} from '../../../../domain/model/meeting';
import { changeVisit, visitNow, type Visit } from '../../../stores/meetingStore';
import { putDocument } from '../../data/documents';
import { PeerLink, type PeerSetup } from './peerLink';
import { securityCodeOf } from './securityCode';

const RETRY_AFTER_MS = 12_000;

type MeshSetup = Pick<PeerSetup, 'visitId' | 'microphone' | 'configuration'>;

function othersIn({ attendees, userId, meeting }: Visit): Attendee[] {
  return attendees.filter(({ id }) => id !== userId && !meeting.removedIds.includes(id));
}

export class Mesh {
  private readonly setup: MeshSetup;
  private readonly links = new Map<string, { link: PeerLink; seatedAt: number }>();
  private signals: Signal[] = [];
  private publications = 0;

  constructor(setup: MeshSetup) {
    this.setup = setup;
  }

  takeSignals(signals: Signal[]): void {
    this.signals = signals;
    this.align();
  }

  /** Drops those who have gone, reaches those who are new, and tries again where a link is down. */
  align(): void {
    const visit = visitNow(this.setup.visitId);
    if (!visit) return;

    const others = othersIn(visit);
    for (const peerId of this.links.keys()) {
      if (!others.some(({ id }) => id === peerId)) this.drop(peerId);
    }
    others.forEach((peer) => this.reach(visit, peer));
    void this.publish(others);
  }

  close(): void {
    this.publications += 1;
    for (const peerId of this.links.keys()) this.drop(peerId);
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
    const known = this.links.get(peer.id);
    if (known?.seatedAt !== peer.joinedAt) return true;
    return !known.link.fingerprints && Date.now() - known.link.downSince > RETRY_AFTER_MS;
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
      ...this.setup,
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

  private async publish(others: Attendee[]): Promise<void> {
    const { visitId } = this.setup;
    const pictures: Visit['pictures'] = {};
    for (const [peerId, { link }] of this.links) {
      if (link.picture) pictures[peerId] = link.picture;
    }

    const [first, ...rest] = [...this.links.values()].flatMap(
      ({ link }) => link.fingerprints ?? [],
    );
    const isComplete = first !== undefined && rest.length + 1 === others.length;
    this.publications += 1;
    const publication = this.publications;
    changeVisit(visitId, {
      pictures,
      link: first || others.length === 0 ? 'good' : 'reconnecting',
    });

    const securityCode = isComplete ? await securityCodeOf([first, ...rest]) : null;
    if (publication === this.publications) changeVisit(visitId, { securityCode });
  }
}
