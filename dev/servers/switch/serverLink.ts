// ─── Stand-in switch: its requests to the server ─────────────────────────────

import { setTimeout as sleep } from 'node:timers/promises';

import { SECRET_HEADER, type EventOf, type SwitchEvent } from '#domain/switchContract/events';
import type { Step } from '#domain/switchContract/steps';
import { functionUrl } from '../../addresses';
import type { Leg } from './legs/leg';
import type { Shelf } from './shelf';

/** Far longer than Asterisk waits, because an emulated function can be slow to start. */
const REPLY_TIMEOUT_MS = 20_000;
const RETRY_EVERY_MS = 5000;
const MOST_TRIES = 24;

/** An event without what every event says about its leg. */
type Details<Type extends SwitchEvent['type']> = Partial<EventOf<Type>> & { type: Type };

export type Question = Details<'start' | 'finished' | 'commanded'>;
export type News = Details<'answered' | 'ended'>;

function formOf(leg: Leg, details: Question | News): string {
  const fields = Object.entries({ ...details, callId: leg.callId, legId: leg.id, at: Date.now() });
  const filled = fields.filter(([, value]) => value !== undefined && value !== '');
  return new URLSearchParams(filled.map(([name, value]) => [name, String(value)])).toString();
}

export class ServerLink {
  constructor(
    private readonly secret: string,
    readonly keptEvents: Shelf,
  ) {}

  async ask(leg: Leg, question: Question): Promise<Step> {
    leg.questionsAsked += 1;
    const form = formOf(leg, { ...question, seq: leg.questionsAsked });
    return JSON.parse(await this.post(form).catch(() => this.post(form))) as Step;
  }

  /** The event stays on disk until the server has acknowledged or collected it. */
  async tell(leg: Leg, news: News): Promise<void> {
    const name = `${leg.id}-${news.type}`;
    const form = formOf(leg, news);
    this.keptEvents.put(name, form);

    for (let tries = 0; tries < MOST_TRIES && this.keptEvents.has(name); tries++) {
      await this.post(form).then(
        () => this.keptEvents.remove(name),
        () => sleep(RETRY_EVERY_MS, undefined, { ref: false }),
      );
    }
  }

  async post(form: string, path: string = ''): Promise<string> {
    const response = await fetch(functionUrl('switchEvents') + path, {
      method: 'POST',
      headers: {
        [SECRET_HEADER]: this.secret,
        'Content-Type': 'application/x-www-form-urlencoded',
      },
      body: form,
      signal: AbortSignal.timeout(REPLY_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`The server answered with ${response.status}.`);
    return text;
  }
}
