// ─── SIP: which of its company’s two switches the line is on ─────────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

import type { AppLine } from '#domain/api/calls';

interface Mover {
  connect(socketUrl: string): void;
  /** The server probes the switches before it answers, so this is also how it learns of a death. */
  askServer(): void;
}

/** It doubles with each move, so that a slow network has time to connect to one of them. */
const PATIENCE_MS = { first: 2500, longest: 20_000 };
/** Lets a session's last messages through, and a second ring that follows at once. */
const AFTER_SESSION_MS = 1000;
const RETRY_SERVING_MS = 5 * 60_000;

function socketUrlsOf({ socketUrl, otherSocketUrl }: AppLine): string[] {
  return otherSocketUrl ? [socketUrl, otherSocketUrl] : [socketUrl];
}

/** A session lives on its switch, so the line moves only while it has none. */
export class SwitchChoice {
  private readonly mover: Mover;
  private readonly sessions = new Set<RTCSession>();
  /** The serving switch comes first. */
  private socketUrls: string[] = [];
  private current?: string;
  private patienceMs = PATIENCE_MS.first;
  private giveUpTimer?: ReturnType<typeof setTimeout>;
  private returnTimer?: ReturnType<typeof setTimeout>;

  constructor(mover: Mover) {
    this.mover = mover;
  }

  /** For a login with a new account. */
  start(login: AppLine): void {
    this.socketUrls = socketUrlsOf(login);
    this.connect(login.socketUrl);
  }

  /** A line that could not reach the serving switch stays away, unless another serves now. */
  follow(login: AppLine): void {
    const isNews = login.socketUrl !== this.socketUrls[0];
    this.socketUrls = socketUrlsOf(login);
    const isListed = this.socketUrls.some((url) => url === this.current);
    if (isNews || !isListed) this.moveTo(login.socketUrl);
  }

  moveTo(socketUrl: string | undefined): void {
    if (!socketUrl || this.sessions.size > 0) return;
    if (socketUrl === this.current) this.returnAfter(RETRY_SERVING_MS);
    else this.connect(socketUrl);
  }

  stayFor(session: RTCSession): void {
    if (session.isEnded()) return;
    const release = (): void => {
      if (this.sessions.delete(session)) this.returnAfter(AFTER_SESSION_MS);
    };
    this.sessions.add(session);
    session.once('ended', release);
    session.once('failed', release);
  }

  noteBreak(): void {
    if (this.socketUrls.length < 2) return;
    this.giveUpTimer ??= setTimeout(() => this.tryOther(), this.patienceMs);
  }

  noteRegistered(): void {
    this.stopWaiting();
    this.patienceMs = PATIENCE_MS.first;
  }

  stop(): void {
    this.sessions.clear();
    this.stopWaiting();
    clearTimeout(this.returnTimer);
  }

  private tryOther(): void {
    if (this.patienceMs === PATIENCE_MS.first) this.mover.askServer();
    this.patienceMs = Math.min(this.patienceMs * 2, PATIENCE_MS.longest);
    this.stopWaiting();
    this.moveTo(this.socketUrls.find((url) => url !== this.current));
    this.noteBreak();
  }

  private connect(socketUrl: string): void {
    this.current = socketUrl;
    this.stopWaiting();
    this.mover.connect(socketUrl);
    this.noteBreak();
    this.returnAfter(RETRY_SERVING_MS);
  }

  private returnAfter(delayMs: number): void {
    clearTimeout(this.returnTimer);
    if (this.current === this.socketUrls[0]) return;
    this.returnTimer = setTimeout(() => this.moveTo(this.socketUrls[0]), delayMs);
  }

  private stopWaiting(): void {
    clearTimeout(this.giveUpTimer);
    this.giveUpTimer = undefined;
  }
}
