// ─── Stand-in switch: its requests to the server ─────────────────────────────

import { setTimeout as sleep } from 'node:timers/promises';

import { SECRET_HEADER, type EventOf, type SwitchMessage } from '#domain/switchContract/events';
import {
  FOLLOW_UP_SECONDS,
  REPLY_DEADLINE_SECONDS,
  type Step,
  type SwitchReply,
} from '#domain/switchContract/steps';
import { functionUrl } from '../../addresses';
import { logFault } from './faults';
import type { Leg } from './legs/leg';
import type { Shelf } from './shelf';

const TRIES_PER_REQUEST = 3;
const PAUSE_BETWEEN_TRIES_MS = 500;
const RETRY_EVERY_MS = 5000;
const MOST_TRIES = 24;

/** An event without what every event says about its leg. */
type Details<Type extends SwitchMessage['type']> = Partial<EventOf<Type>> & { type: Type };

export type Request = Details<'start' | 'finished' | 'commanded'>;
export type News = Details<'answered' | 'held' | 'ended' | 'emergency'>;

function formOf(leg: Leg, details: Request | News): string {
  const fields = Object.entries({ ...details, callId: leg.callId, legId: leg.id, at: Date.now() });
  const filled = fields.filter(([, value]) => value !== undefined && value !== '');
  return new URLSearchParams(filled.map(([name, value]) => [name, String(value)])).toString();
}

export class ServerLink {
  constructor(
    private readonly secret: string,
    readonly undeliveredEvents: Shelf,
  ) {}

  async ask(leg: Leg, request: Request): Promise<Step> {
    leg.requestsAsked += 1;
    const form = formOf(leg, { ...request, seq: leg.requestsAsked });
    return (await this.request(form, REPLY_DEADLINE_SECONDS)) as Step;
  }

  /** The event stays on disk until the server has acknowledged or collected it. */
  async tell(leg: Leg, news: News): Promise<void> {
    const name = `${leg.id}-${news.type}${news.type === 'held' ? Date.now() : ''}`;
    const form = formOf(leg, news);
    this.undeliveredEvents.put(name, form);

    for (let tries = 0; tries < MOST_TRIES && this.undeliveredEvents.has(name); tries++) {
      await this.request(form, REPLY_DEADLINE_SECONDS).then(
        () => this.undeliveredEvents.remove(name),
        () => sleep(RETRY_EVERY_MS, undefined, { ref: false }),
      );
    }
  }

  /** All tries share one deadline, so a slow reply is obeyed and only a failure is retried. */
  private async request(form: string, seconds: number): Promise<SwitchReply> {
    const deadline = AbortSignal.timeout(seconds * 1000);
    for (let tries = 1; ; tries++) {
      try {
        const { followUp, ...reply } = await this.post(form, deadline);
        if (followUp) this.request(`followUp=${followUp}`, FOLLOW_UP_SECONDS).catch(logFault);
        return reply;
      } catch (error) {
        if (deadline.aborted || tries === TRIES_PER_REQUEST) throw error;
        await sleep(PAUSE_BETWEEN_TRIES_MS, undefined, { ref: false });
      }
    }
  }

  private async post(form: string, signal: AbortSignal): Promise<SwitchReply> {
    const response = await fetch(functionUrl('switchEvents'), {
      method: 'POST',
      headers: {
        [SECRET_HEADER]: this.secret,
        'Content-Type': 'application/x-www-form-urlencoded',
      },
      body: form,
      signal,
    });
    if (!response.ok) throw new Error(`The server answered with ${response.status}.`);
    return (await response.json()) as SwitchReply;
  }
}
