// ─── SIP: this device's line, kept registered while a user is signed in ──────

import type { RTCSession } from 'jssip/lib/RTCSession';
import type { RTCSessionEvent } from 'jssip/lib/UA';

import type { AppLine } from '#domain/api/calls';
import { meetingEndpointOf } from '#domain/switchContract/endpoints';
import { INTENT_HEADER, type DialIntent } from '#domain/switchContract/sipHeaders';
import { unreachable } from '../../../utils/failure';
import { deviceId } from '../../deviceId';
import { perform } from '../../server';
import type { LineStatus } from '../machine/call';
import { storedLogin, storeLogin } from '../storedLogin';
import { register, type Registration, type RegistrationWatcher } from './registration';
import { SwitchChoice } from './switchChoice';

/** A short break mends itself, and is not worth alarming anyone. */
const GRACE_MS = 6000;
const RETRY_MS = { first: 1000, longest: 30_000 };

function isSameAccount(a: AppLine | undefined, b: AppLine): boolean {
  return a?.account === b.account && a.password === b.password;
}

export class Line {
  private readonly userId: string;
  private readonly onInvite: RegistrationWatcher['invited'];
  private readonly listeners = new Set<(status: LineStatus) => void>();
  private readonly choice = new SwitchChoice({
    connect: (socketUrl) => this.connect(socketUrl),
    askServer: () => this.renewLogin(),
  });
  private status: LineStatus = 'starting';
  private login?: AppLine;
  private registration?: Registration;
  private graceTimer?: ReturnType<typeof setTimeout>;
  private renewTimer?: ReturnType<typeof setTimeout>;
  private renewAt = Infinity;
  private retryMs = RETRY_MS.first;

  constructor(userId: string, onInvite: RegistrationWatcher['invited']) {
    this.userId = userId;
    this.onInvite = onInvite;
  }

  get isReady(): boolean {
    return this.status === 'ready';
  }

  /** Returns the function that stops listening. */
  onStatus(listener: (status: LineStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Registers with the stored login, without waiting for the server. */
  async open(): Promise<void> {
    this.noteBreak();
    const stored = await storedLogin(this.userId);
    if (!stored || this.login) return;
    this.use(stored);
    if (stored.expiresAt <= Date.now()) this.renewLogin();
  }

  /** Also renews the TURN credentials, and restores an account that the switch has lost. */
  renewLogin(afterMs: number = 0): void {
    if (this.status === 'closed') return;
    clearTimeout(this.renewTimer);
    this.renewAt = Date.now() + afterMs;
    this.renewTimer = setTimeout(() => this.fetchLogin().catch(() => this.retry()), afterMs);
  }

  check(onAnswer?: () => void): void {
    this.registration?.check(onAnswer);
    // Timers stand still while the app is suspended.
    if (this.renewAt <= Date.now() || this.status === 'down') this.renewLogin();
  }

  reconnect(): void {
    if (this.registration) this.registration.reconnect();
    else this.renewLogin();
  }

  /** Resolves once the move has succeeded or failed. During a call, the line stays where it is. */
  async moveTo(socketUrl: string): Promise<void> {
    const earlier = this.registration;
    if (earlier && this.status !== 'closed') this.choice.moveTo(socketUrl);
    if (this.registration === earlier || this.status !== 'connecting') return;

    await new Promise<void>((resolve) => {
      const stopListening = this.onStatus(() => {
        stopListening();
        resolve();
      });
    });
  }

  dial(target: string, intent: DialIntent, mediaStream: MediaStream): RTCSession {
    if (!this.registration || !this.login || !this.isReady) throw unreachable();
    const extraHeaders = [`${INTENT_HEADER}: ${new URLSearchParams(intent)}`];
    const pcConfig = this.connectionSettings();
    const fromUserName = intent.meetingId && meetingEndpointOf(this.login.account);
    return this.registration.agent.call(target, {
      mediaStream,
      pcConfig,
      extraHeaders,
      fromUserName,
    });
  }

  connectionSettings(): RTCConfiguration {
    return { iceServers: this.login?.iceServers ?? [] };
  }

  close(): void {
    this.listeners.clear();
    this.setStatus('closed');
    clearTimeout(this.renewTimer);
    this.choice.stop();
    this.registration?.stop();
  }

  private async fetchLogin(): Promise<void> {
    const login = await perform('openLine', { deviceId: await deviceId() });
    if (this.status === 'closed') return;
    this.use(login);
    this.renewLogin(Math.max((login.expiresAt - Date.now()) / 2, RETRY_MS.longest));
    await storeLogin(this.userId, login);
  }

  private retry(): void {
    this.renewLogin(this.retryMs);
    this.retryMs = Math.min(this.retryMs * 2, RETRY_MS.longest);
  }

  private use(login: AppLine): void {
    if (this.status === 'closed') return;
    const unchanged = isSameAccount(this.login, login);
    this.login = login;
    if (!unchanged) return this.choice.start(login);

    if (!this.isReady) this.registration?.check();
    this.choice.follow(login);
  }

  private connect(socketUrl: string): void {
    if (!this.login) return;
    const login = { ...this.login, socketUrl };

    this.registration?.stop();
    this.noteBreak();
    this.registration = register(login, {
      invited: this.onInvite,
      disconnected: () => this.noteBreak(),
      registered: () => {
        this.retryMs = RETRY_MS.first;
        this.choice.noteRegistered();
        this.setStatus('ready');
      },
      refused: () => {
        this.noteBreak();
        this.retry();
      },
    });
    this.registration.agent.on('newRTCSession', ({ session }: RTCSessionEvent) =>
      this.choice.stayFor(session),
    );
  }

  private noteBreak(): void {
    if (this.status !== 'ready' && this.status !== 'starting') return;
    this.setStatus('connecting');
    this.choice.noteBreak();
    this.graceTimer = setTimeout(() => this.setStatus('down'), GRACE_MS);
  }

  private setStatus(status: LineStatus): void {
    clearTimeout(this.graceTimer);
    this.status = status;
    [...this.listeners].forEach((listener) => listener(status));
  }
}
