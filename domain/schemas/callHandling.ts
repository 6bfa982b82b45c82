// ─── Schemas: receptionists and queues ───────────────────────────────────────

import { z } from 'zod';

import { MAX_HOLIDAYS, MAX_OPENING_PERIODS, MAX_QUEUE_MEMBERS } from '../model/callHandling';
import { e164Field, idField, nameField, scheduleField } from './fields';

/** How soon a missed caller is to be rung back, in minutes of opening hours. */
export const ringBackMinutesField = z.number().int().min(5).max(2400).nullish();

/** A place inside the company. It is never an outside number, so no caller can dial out. */
export const destinationSchema = z.object({
  kind: z.enum(['extension', 'queue', 'voicemailBox', 'receptionist']),
  target: idField,
});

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
  /** Waiting callers may press a key to hang up and be rung back. */
  offersRingBack: z.boolean().nullish(),
  ringBackMinutes: ringBackMinutesField,
});
