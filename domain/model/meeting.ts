// ─── Model: Meeting ──────────────────────────────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { idField, instantField, nameField } from './fields';

export const meetingSchema = z.object({
  id: idField,
  hostId: idField,
  title: nameField,
  startsAt: instantField.nullable(),
  roomName: idField,
  e2eeOn: z.boolean(),
  audioBridgeCode: z.string().regex(/^\d{8}$/),
  state: z.enum(['scheduled', 'live', 'ended']),
});
export type Meeting = z.infer<typeof meetingSchema>;

export const meetingsOf = companyCollection<Meeting>('meetings');
