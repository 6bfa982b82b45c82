// ─── Model: AutoReceptionist and Queue ───────────────────────────────────────

import type { z } from 'zod';

import { companyCollection } from '../collection';
import type {
  destinationSchema,
  lineHoursSchema,
  placeSchema,
  queueSchema,
  receptionistSchema,
} from '../schemas/callHandling';
import { ALWAYS_OPEN, isEverClosed } from './calendar';

export const MAX_QUEUE_MEMBERS = 50;

/** Of receptionists, of queues and of rotas in one company: a deletion reads them all. */
export const MAX_CALL_HANDLERS = 200;

export type Destination = z.infer<typeof destinationSchema>;

export const PLACE_KINDS = ['extension', 'queue', 'voicemailBox', 'receptionist', 'rota'] as const;

/** A destination that is one of the company's documents. */
export type Place = z.infer<typeof placeSchema>;

export function isPlace(destination: Destination): destination is Place {
  return PLACE_KINDS.some((kind) => kind === destination.kind);
}

/** Dial by name. */
export const DIRECTORY = { kind: 'directory', target: 'directory' } as const;

export type LineHours = z.infer<typeof lineHoursSchema>;

/** False for a line that nothing but "Close now" closes. */
export function hasClosedHours(line: Omit<LineHours, 'closedGreetingId' | 'whenClosed'>): boolean {
  return line.followsCompanyHours || isEverClosed(line);
}

export type AutoReceptionist = z.infer<typeof receptionistSchema>;

export type MenuChoice = AutoReceptionist['menu'][number];

/** A receptionist saved by an earlier version keeps its own hours. */
export const RECEPTIONIST_DEFAULTS = { followsCompanyHours: false };

export const receptionistsOf = companyCollection<AutoReceptionist>('receptionists');

export type QueueSettings = z.infer<typeof queueSchema>;

export interface Queue extends Omit<QueueSettings, 'overflowTo'> {
  overflowAction: 'voicemail' | 'forward';
  overflowTo?: Destination | null;
  /** What a queue saved by an earlier version has in place of `overflowTo`. */
  overflowE164?: string | null;
}

/** For the fields that a queue saved by an earlier version lacks. */
export const QUEUE_DEFAULTS = {
  offersRingBack: false,
  ringBackMinutes: null,
  followsCompanyHours: true,
  ...ALWAYS_OPEN,
  closedGreetingId: null,
  whenClosed: null,
};

export function settingsOfQueue({
  overflowAction,
  overflowE164,
  ...queue
}: Queue): QueueSettings & LineHours {
  const overflowTo: Destination | null =
    overflowAction === 'forward' && overflowE164 ? { kind: 'number', target: overflowE164 } : null;
  return { ...QUEUE_DEFAULTS, overflowTo, ...queue };
}

export const queuesOf = companyCollection<Queue>('queues');
