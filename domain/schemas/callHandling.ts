// ─── Schemas: receptionists and queues ───────────────────────────────────────

import { z } from 'zod';

import { DIRECTORY, MAX_QUEUE_MEMBERS, PLACE_KINDS } from '../model/callHandling';
import { calendarSchema } from './calendar';
import { e164Field, idField, nameField } from './fields';

/** How soon a missed caller is to be rung back, in minutes of opening hours. */
export const ringBackMinutesField = z.number().int().min(5).max(2400).nullish();

export const placeSchema = z.object({ kind: z.enum(PLACE_KINDS), target: idField });

/** Wherever an admin can send a call. A caller only ever chooses among these, so none can dial out. */
export const destinationSchema = z.discriminatedUnion('kind', [
  placeSchema,
  z.object({ kind: z.literal('number'), target: e164Field }),
  z.object({ kind: z.literal(DIRECTORY.kind), target: z.literal(DIRECTORY.target) }),
]);

/** When a receptionist or a queue is closed, and what its callers get then. */
export const lineHoursSchema = calendarSchema.extend({
  /** Otherwise its own hours and holidays count. */
  followsCompanyHours: z.boolean().optional(),
  closedGreetingId: idField.nullable(),
  whenClosed: destinationSchema.nullable(),
});

export const receptionistSchema = z.object({
  id: idField,
  companyId: idField,
  name: nameField,
  /** Its main number. Calls are routed by `PhoneNumber.assignedTo`. */
  numberId: e164Field.nullable(),
  greetingId: idField.nullable(),
  menu: z.array(destinationSchema.and(z.object({ digit: z.string().regex(/^\d$/) }))).max(10),
  /** Offered on the star key. */
  dialByName: z.boolean(),
  ...lineHoursSchema.shape,
  /** Where silence or repeated wrong keys end up. */
  whenNoChoice: destinationSchema.nullable(),
});

export const queueSchema = z.object({
  id: idField,
  companyId: idField,
  name: nameField,
  greetingId: idField.nullable(),
  memberExtensionIds: z.array(idField).max(MAX_QUEUE_MEMBERS),
  strategy: z.enum(['simultaneous', 'rotating']),
  maxWaitSec: z.number().int().min(5).max(3600),
  /** Null takes a message. */
  overflowTo: destinationSchema.nullable(),
  /** Also takes the message when forwarding is refused or fails. */
  overflowBoxId: idField,
  /** Waiting callers may press a key to hang up and be rung back. */
  offersRingBack: z.boolean().nullish(),
  ringBackMinutes: ringBackMinutesField,
  ...lineHoursSchema.partial().shape,
});
