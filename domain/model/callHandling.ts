// ─── Model: AutoReceptionist and Queue ───────────────────────────────────────

import type { z } from 'zod';

import { companyCollection } from '../collection';
import type { destinationSchema, queueSchema, receptionistSchema } from '../schemas/callHandling';

export const MAX_QUEUE_MEMBERS = 50;
export const MAX_OPENING_PERIODS = 14;
export const MAX_HOLIDAYS = 100;

/** Of receptionists, and of queues, in one company: a deletion reads them all for references. */
export const MAX_CALL_HANDLERS = 200;

export type Destination = z.infer<typeof destinationSchema>;

export type AutoReceptionist = z.infer<typeof receptionistSchema>;

export type MenuChoice = AutoReceptionist['menu'][number];

export function isEverClosed({
  openingHours,
  holidays,
}: Pick<AutoReceptionist, 'openingHours' | 'holidays'>): boolean {
  return openingHours.length > 0 || holidays.length > 0;
}

export const receptionistsOf = companyCollection<AutoReceptionist>('receptionists');

export type Queue = z.infer<typeof queueSchema>;

/** A queue saved before 0.2.0 has neither field. */
export const NO_RING_BACK_TERMS = { offersRingBack: false, ringBackMinutes: null };

export const queuesOf = companyCollection<Queue>('queues');
