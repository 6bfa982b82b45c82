// ─── API: carrier calls and mid-call commands ────────────────────────────────

import { z } from 'zod';

import type { CarrierAccess } from '../carrierAccess';
import { codeIn } from '../pasted';
import { placeSchema } from '../schemas/callHandling';
import { e164Field, extensionNumberField, idField } from '../schemas/fields';
import { returns, type Operations } from './operation';

export const MOBILE_CODE_LENGTH = 6;

const mobileCodeField = z
  .string()
  .overwrite((text) => codeIn(text, MOBILE_CODE_LENGTH))
  .length(MOBILE_CODE_LENGTH, `Enter the ${MOBILE_CODE_LENGTH}-digit code.`);

/** An outside number or a colleague's extension number. */
const destinationField = z.union([e164Field, extensionNumberField]);

const callCommandSchema = z.discriminatedUnion('kind', [
  /** Holding a held call, or resuming an active one, changes nothing and is not refused. */
  z.object({ kind: z.literal('hold') }),
  z.object({ kind: z.literal('resume') }),
  z.object({ kind: z.literal('transfer'), to: destinationField }),
  z.object({ kind: z.literal('transferToVoicemail'), to: extensionNumberField }),
  /** To a queue, a menu or a shared box, by its id. */
  z.object({ kind: z.literal('transferToLine'), to: placeSchema }),
  /** Ends the user's own leg, as a transfer does. The call then has a ParkedCall row. */
  z.object({ kind: z.literal('park') }),
  /** Holds the remote party and rings `to`, who shows in ActiveCall.others as `consulted`. */
  z.object({ kind: z.literal('attendedTransfer'), to: destinationField }),
  z.object({ kind: z.literal('completeTransfer') }),
  z.object({ kind: z.literal('cancelTransfer') }),
  z.object({ kind: z.literal('addParty'), to: destinationField }),
  /** `partyId` is an id in ActiveCall.others. */
  z.object({ kind: z.literal('dropParty'), partyId: idField }),
  /** Rings the verified mobile. Once it answers, `device` is `mobile` and the app's leg ends. */
  z.object({ kind: z.literal('moveToCarrier') }),
  /** The same for the user's desk phone. */
  z.object({ kind: z.literal('moveToDesk') }),
  /** Starts or resumes. ActiveCall.recording says when either of these has taken effect. */
  z.object({ kind: z.literal('record') }),
  z.object({ kind: z.literal('pauseRecording') }),
  z.object({ kind: z.literal('hangUp') }),
]);
export type CallCommand = z.infer<typeof callCommandSchema>;

/** Every `callId` here is an ActiveCall's `providerCallId`. */
export const callControlOperations = {
  sendMobileCode: {
    access: 'member',
    input: z.object({ mobileNumber: e164Field }),
    output: returns<{ resendInSec: number }>(),
  },
  confirmMobileCode: { access: 'member', input: z.object({ code: mobileCodeField }) },
  removeMobileNumber: { access: 'member', input: z.object({}) },

  /** Returns once the mobile is ringing; the rest shows in the ActiveCall with this `dialId`. */
  startCarrierCall: {
    access: 'member',
    input: z.object({ dialId: idField, to: destinationField, callerId: e164Field.nullable() }),
    output: returns<{ callId: string }>(),
  },
  /** Replaces the codes that this device fetched before. Null without an access number. */
  fetchCarrierAccess: {
    access: 'member',
    input: z.object({ deviceId: idField }),
    output: returns<CarrierAccess | null>(),
  },

  /** Lets the app dial SERVICE_CODES.pullCall next, with this id as its intent's `pullCallId`. */
  switchToMobile: { access: 'member', input: z.object({ callId: idField }) },
  controlCall: {
    access: 'member',
    input: z.object({ callId: idField, command: callCommandSchema }),
  },
} satisfies Operations;
