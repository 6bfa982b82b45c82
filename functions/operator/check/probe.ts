// ─── Check: what the checks of all services share ────────────────────────────

import type { Switch } from '#domain/model/switch';
import { describeFailure } from '../../src/core/failures';

export interface Check {
  service: string;
  /** A check without which this one cannot be tried. */
  needs?: Check;
  /** Uses the service, and says what worked. It must send nobody anything. */
  run(): Promise<string>;
  /** What to change when `run` fails with anything other than a Fault. */
  advice: string;
}

/** One that is made of every switch. */
export interface SwitchCheck extends Pick<Check, 'service' | 'advice'> {
  run(target: Switch, others: Switch[]): Promise<string>;
}

/** A failure whose message says what to change. */
export class Fault extends Error {}

export function insist(holds: unknown, advice: string): asserts holds {
  if (!holds) throw new Fault(advice);
}

/** Never an error's own message, which can quote a secret. */
export function reasonOf(error: unknown): string {
  const { name, code } = describeFailure(error);
  return String(code ?? name);
}

/** For a request whose reply matters only for its status and headers. */
export async function knock(url: string, request?: RequestInit): Promise<Response> {
  const reply = await fetch(url, request);
  await reply.body?.cancel();
  return reply;
}
