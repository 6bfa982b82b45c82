// ─── Call flow: fax and meeting calls, which keep their own state ────────────

import type { NumberRoute, PhoneNumber } from '../../model/phoneNumber';
import type { User } from '../../model/user';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';

const SERVICE_NAMES = ['fax', 'meeting'] as const;
export type ServiceName = (typeof SERVICE_NAMES)[number];

export const SERVICE_OF_ROUTE: Partial<Record<NumberRoute, ServiceName>> = {
  fax: 'fax',
  conference: 'meeting',
};

/** What the call flow had found out when it saw that a call was a service's. */
export interface Arrival {
  companyId: string;
  /** The number that was called; null when an app dialled a service code. */
  number: PhoneNumber | null;
  /** Known by their SIP account; null for an outside caller. */
  user: User | null;
  /** An E.164 number, an extension number, or empty when withheld. */
  from: string;
}

/** The call flow's reply to the start of such a call, of which it keeps nothing. */
export interface HandOver {
  service: ServiceName;
  event: EventOf<'start'>;
  arrival: Arrival;
}

/** Any event may be repeated, and `ended` may come late or out of turn. */
export interface CallService {
  start(event: EventOf<'start'>, arrival: Arrival): Promise<Step>;
  next(event: EventOf<'finished' | 'commanded'>): Promise<Step>;
  /** If this throws, the switch keeps the event and the reconciler brings it again. */
  ended(event: EventOf<'ended'>): Promise<void>;
  /** Runs every minute, after undelivered events, with the legs that the switch had at `at`. */
  reconcile(liveLegIds: ReadonlySet<string>, at: number): Promise<void>;
}

/** The id says whose call it is, so its events find their service without a read. */
export function serviceCallId(service: ServiceName, key: string): string {
  return `${service}-${key}`;
}

export function readServiceCallId(
  callId: string,
): { service: ServiceName; key: string } | undefined {
  const service = SERVICE_NAMES.find((name) => callId.startsWith(`${name}-`));
  return service && { service, key: callId.slice(service.length + 1) };
}
