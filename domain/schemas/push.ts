// ─── Schemas: what a push carries ────────────────────────────────────────────

import { z } from 'zod';

import { e164Field, idField } from './fields';

/** What opens when the push is tapped. */
export const pushTargetSchema = z.discriminatedUnion('opens', [
  z.object({ opens: z.literal('call'), callLogId: idField }),
  z.object({ opens: z.literal('ringBack'), number: e164Field }),
  z.object({ opens: z.literal('voicemail'), voicemailId: idField }),
  z.object({ opens: z.literal('fax'), faxId: idField }),
  z.object({ opens: z.literal('texts'), number: z.string(), from: z.string() }),
  z.object({ opens: z.literal('conversation'), conversationId: idField }),
  z.object({ opens: z.literal('task'), conversationId: idField, taskId: idField }),
  z.object({ opens: z.literal('directChat'), userId: idField }),
  z.object({ opens: z.literal('meeting'), meetingId: idField }),
]);

/** Wakes a sleeping app, which then registers and is rung. */
export const wakeUpSchema = z.object({
  callId: idField,
  callerNumber: z.string(),
  callerName: z.string(),
});

export const pushTokenField = z.string().min(1).max(1024);
