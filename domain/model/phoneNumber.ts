// ─── Model: PhoneNumber ──────────────────────────────────────────────────────

import type { Collection } from '../collection';
import type { Place } from './callHandling';

export const NUMBER_TYPES = ['local', 'freephone', 'nongeographic'] as const;
export type NumberType = (typeof NUMBER_TYPES)[number];

export const NUMBER_ROUTES = [
  'none',
  'extension',
  'receptionist',
  'queue',
  'rota',
  'fax',
  'conference',
  'carrierAccess',
] as const;
export type NumberRoute = (typeof NUMBER_ROUTES)[number];

/** What `assignedTo` names, for the routes that need it. */
export const TARGET_OF_ROUTE: Partial<Record<NumberRoute, Place['kind']>> = {
  extension: 'extension',
  receptionist: 'receptionist',
  queue: 'queue',
  rota: 'rota',
  fax: 'extension',
};

export function leadsToPeople(route: NumberRoute): boolean {
  return TARGET_OF_ROUTE[route] === route;
}

export interface PhoneNumber {
  /** The number itself, so that two companies cannot hold it and a call finds it in one read. */
  id: string;
  /** Null while the number is in the operator's stock. */
  companyId: string | null;
  e164: string;
  country: string;
  type: NumberType;
  label: string;
  route: NumberRoute;
  /** The place that `route` names. For fax, the receiving extension. */
  assignedTo: string | null;
  /** How soon a missed caller is to be rung back. A queue's own deadline comes first. */
  ringBackMinutes?: number | null;
  /** What a missed mobile caller is texted. Absent or null, they are not. */
  missedCallText?: string | null;
}

export function destinationOf({
  route,
  assignedTo,
}: Pick<PhoneNumber, 'route' | 'assignedTo'>): Place | null {
  const kind = TARGET_OF_ROUTE[route];
  return kind && assignedTo ? { kind, target: assignedTo } : null;
}

/** How a number looks in the operator's stock. */
export const UNCLAIMED = {
  companyId: null,
  label: '',
  route: 'none',
  assignedTo: null,
  ringBackMinutes: null,
  missedCallText: null,
} as const;

export const PHONE_NUMBERS: Collection<PhoneNumber> = { path: 'phoneNumbers' };
