// ─── Model: AutoReceptionist and Queue ───────────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { e164Field, idField, nameField, scheduleField } from './fields';

export const MAX_QUEUE_MEMBERS = 50;
export const MAX_OPENING_PERIODS = 14;
export const MAX_HOLIDAYS = 100;

/** Of receptionists, and of queues, in one company: a deletion reads them all for references. */
export const MAX_CALL_HANDLERS = 200;

/** A place inside the company. It is never an outside number, so no caller can dial out. */
export const destinationSchema = z.object({
  kind: z.enum(['extension', 'queue', 'voicemailBox', 'receptionist']),
  target: idField,
});
export type Destination = z.infer<typeof destinationSchema>;

export const receptionistSchema = z.object({
  id: idField,
  companyId: idField,
  name: nameField,
  /** Its main number. Calls are routed by `PhoneNumber.assignedTo`. */
  numberId: e164Field.nullable(),
  greetingId: idField.nullable(),
  menu: z.array(destinationSchema.extend({ digit: z.string().regex(/^\d$/) })).max(10),
  /** Offered on the star key. */
  dialByName: z.boolean(),
  /** Empty means always open. */
  openingHours: z.array(scheduleField).max(MAX_OPENING_PERIODS),
  holidays: z.array(z.iso.date()).max(MAX_HOLIDAYS),
  closedGreetingId: idField.nullable(),
  whenClosed: destinationSchema.nullable(),
  /** Where silence or repeated wrong keys end up. */
  whenNoChoice: destinationSchema.nullable(),
});
export type AutoReceptionist = z.infer<typeof receptionistSchema>;

export type MenuChoice = AutoReceptionist['menu'][number];

export function isEverClosed({
  openingHours,
  holidays,
}: Pick<AutoReceptionist, 'openingHours' | 'holidays'>): boolean {
  return openingHours.length > 0 || holidays.length > 0;
}

export const receptionistsOf = companyCollection<AutoReceptionist>('receptionists');

export const queueSchema = z.object({
  id: idField,
  companyId: idField,
  name: nameField,
  greetingId: idField.nullable(),
  memberExtensionIds: z.array(idField).max(MAX_QUEUE_MEMBERS),
  strategy: z.enum(['simultaneous', 'rotating']),
  maxWaitSec: z.number().int().min(5).max(3600),
  overflowAction: z.enum(['voicemail', 'forward']),
  /** Also takes the message when forwarding is refused or fails. */
  overflowBoxId: idField,
  overflowE164: e164Field.nullable(),
});
export type Queue = z.infer<typeof queueSchema>;

export const queuesOf = companyCollection<Queue>('queues');
