// ─── Direct connections: one attempt to reach one person ─────────────────────

import type { Attendee, Signal } from '#domain/model/meeting';
import { playRemoteAudio } from '../../calling/device/webrtc';
import { ownLine } from '../ownLine';
import { feedPicture } from '../pictureFeed';
import { remotePicture } from '../remotePicture';
import { feedSound } from '../soundFeed';
import { carryMessages } from './messageChannel';
import { fingerprintsIn, type Fingerprints } from './securityCode';

/** Candidates come in bursts, and a burst goes in one write. */
const GATHER_MS = 150;
const MOST_CANDIDATES = 100;
const CONNECT_WITHIN_MS = 12_000;
/** WebRTC has itself waited for some seconds before it calls a link down. */
const RECOVER_WITHIN_MS = 2000;

export interface PeerMedia {
  microphone: MediaStream;
  configuration: RTCConfiguration;
}

interface PeerSetup extends PeerMedia {
  visitId: string;
  peer: Attendee;
  attemptId: string;
  send(side: Pick<Signal, 'attemptId' | 'sdp' | 'candidates'>): void;
  changed(): void;
}

export class PeerLink {
  readonly attemptId: string;
  /** Set while connected. */
  fingerprints?: Fingerprints;

  private readonly setup: PeerSetup;
  private readonly connection: RTCPeerConnection;
  private readonly stops: (() => void)[];
  private readonly candidates: string[] = [];
  private sdp?: string;
  private takenCandidates = 0;
  private work: Promise<unknown> = Promise.resolve();
  private sendTimer?: ReturnType<typeof setTimeout>;
  private failsAt = Date.now() + CONNECT_WITHIN_MS;
  private isClosed = false;

  constructor(setup: PeerSetup) {
    this.setup = setup;
    this.attemptId = setup.attemptId;
    // A copy, because react-native-webrtc rewrites the certificates in what it is given.
    // With one transport, the security code covers the pictures as well as the sound.
    this.connection = new RTCPeerConnection({ ...setup.configuration, bundlePolicy: 'max-bundle' });
    this.stops = [playRemoteAudio(this.connection), carryMessages(this.connection, setup.peer)];

    this.connection.addEventListener('connectionstatechange', () =>
      this.inTurn(() => this.noteState()),
    );
    this.connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate || this.candidates.length >= MOST_CANDIDATES) return;
      this.candidates.push(JSON.stringify(candidate));
      this.sendSoon();
    });
  }

  private get isUp(): boolean {
    return this.connection.connectionState === 'connected';
  }

  get hasFailed(): boolean {
    return !this.fingerprints && Date.now() > this.failsAt;
  }

  get picture(): MediaStream | undefined {
    const track = ownLine(this.connection, 'video')?.receiver.track;
    return this.isUp && track ? remotePicture(this.connection, track) : undefined;
  }

  offer(): void {
    this.connection.addTransceiver('audio');
    this.connection.addTransceiver('video');
    this.inTurn(() => this.describeOwnSide());
  }

  /** Takes the other side's latest word, however much of it has been taken before. */
  take({ sdp, candidates }: Signal): void {
    this.inTurn(async () => {
      if (!this.connection.remoteDescription) await this.takeDescription(sdp);
      for (const candidate of candidates.slice(this.takenCandidates)) {
        this.takenCandidates += 1;
        await this.connection.addIceCandidate(JSON.parse(candidate));
      }
    });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.sendTimer);
    this.stops.forEach((stop) => stop());
    this.connection.close();
  }

  /** A step that fails leaves the link down, and the mesh then makes a new attempt. */
  private inTurn(step: () => Promise<void>): void {
    this.work = this.work.then(() => (this.isClosed ? undefined : step())).catch(() => undefined);
  }

  private async takeDescription(sdp: string): Promise<void> {
    const type = this.sdp ? 'answer' : 'offer';
    // The other side may have been slow to answer, with a whole room to reach.
    this.failsAt = Date.now() + CONNECT_WITHIN_MS;
    await this.connection.setRemoteDescription({ type, sdp });
    if (type === 'offer') await this.describeOwnSide();
    if (this.isClosed) return;

    const { visitId } = this.setup;
    this.stops.push(feedSound(visitId, this.connection));
    this.stops.push(feedPicture(visitId, this.connection, 'direct'));
  }

  private async describeOwnSide(): Promise<void> {
    for (const line of this.connection.getTransceivers()) line.direction = 'sendrecv';
    const voice = this.setup.microphone.getAudioTracks()[0] ?? null;
    await ownLine(this.connection, 'audio')?.sender.replaceTrack(voice);
    await this.connection.setLocalDescription();
    this.sdp = this.connection.localDescription?.sdp;
    this.sendSoon();
  }

  private sendSoon(): void {
    const { attemptId, sdp } = this;
    if (!sdp || this.isClosed) return;
    clearTimeout(this.sendTimer);
    const send = (): void => this.setup.send({ attemptId, sdp, candidates: [...this.candidates] });
    this.sendTimer = setTimeout(send, GATHER_MS);
  }

  private async noteState(): Promise<void> {
    const { isUp } = this;
    if (!isUp && this.fingerprints) this.failsAt = Date.now() + RECOVER_WITHIN_MS;
    this.fingerprints = isUp ? fingerprintsIn(await this.connection.getStats()) : undefined;
    if (!this.isClosed) this.setup.changed();
  }
}
