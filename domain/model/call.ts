// ─── Model: CallLog and ActiveCall ───────────────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { e164Field, idField, instantField } from './fields';
import { callModeSchema } from './user';

const remotePartySchema = z.object({
  /** An E.164 number, a colleague's extension number, or empty when withheld. */
  remoteE164: z.string(),
  remoteName: z.string().nullable(),
});

export const callLogSchema = remotePartySchema.extend({
  id: idField,
  extensionId: idField,
  direction: z.enum(['in', 'out', 'missed']),
  callerIdUsed: e164Field.nullable(),
  mode: callModeSchema,
  startedAt: instantField,
  durationSec: z.number().int().nonnegative(),
  /** How the call was handled, in plain words: "Main number", "menu 2", "voicemail". */
  path: z.array(z.string()),
});
export type CallLog = z.infer<typeof callLogSchema>;

export const callLogsOf = companyCollection<CallLog>('callLogs');

export const activeCallSchema = remotePartySchema.extend({
  id: idField,
  extensionId: idField,
  /** The switch's call id, which mid-call commands name. */
  providerCallId: idField,
  /** Echoes the id that the app sent when it dialled, so that the app can find its own call. */
  dialId: idField.nullable(),
  direction: z.enum(['in', 'out']),
  device: z.enum(['app', 'desk', 'mobile']),
  state: z.enum(['ringing', 'active', 'held', 'ended']),
  callerIdUsed: e164Field.nullable(),
  startedAt: instantField,
  answeredAt: instantField.nullable(),
  /** People beside the remote party: one being asked about a transfer, or those added. */
  others: z.array(
    remotePartySchema.extend({
      id: idField,
      role: z.enum(['consulted', 'added']),
      state: z.enum(['ringing', 'active']),
    }),
  ),
  /** Why the call or its last command failed, in words for the user. */
  notice: z.string().nullable(),
});
export type ActiveCall = z.infer<typeof activeCallSchema>;

export const activeCallsOf = companyCollection<ActiveCall>('activeCalls');
