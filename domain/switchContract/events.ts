// ─── Switch contract: what the switch tells the server ───────────────────────

import { z } from 'zod';

import { SWITCH_ID } from '../model/switch';
import { accountOfEndpoint, isLinkEndpoint } from './endpoints';

export const SECRET_HEADER = 'X-Switch-Secret';

/** The `account` of a leg that came from, or went to, the carrier. */
export const TRUNK = 'trunk';

// Events arrive form-encoded, so every value is text, and an empty one may be left out.
const channelId = z.string().regex(/^[\w.-]{1,128}$/);
const text = z.string().max(512).default('');
const account = text.transform(accountOfEndpoint);
const count = z.coerce.number().int().nonnegative();
const flag = z.stringbool().optional();

const leg = z.object({
  /** The first leg's id. Legs that a call rings inherit it, and a step can change it. */
  callId: channelId,
  legId: channelId,
  /** The switch's clock, in milliseconds. */
  at: count,
  /** The first switch gives none. */
  switchId: z.string().regex(SWITCH_ID).optional(),
  /** The leg reaches its phone or its carrier through another switch. */
  isLinked: z.literal(true).optional(),
});

/** The leg waits for a step. A retry repeats `legId` and `seq`, and must get the same step. */
const request = leg.extend({ seq: count });

/** The request that a reply's `followUp` asks for. */
export const followUpSchema = z.object({ followUp: channelId });

const messageSchema = z.discriminatedUnion('type', [
  request.extend({
    type: z.literal('start'),
    account,
    to: text,
    /** Empty when withheld. Meaningful only from the trunk: a device is known by its account. */
    from: text,
    fromName: text,
    /** The app's INTENT_HEADER. */
    intent: text,
    /** The account that sent this leg here with a SIP transfer. */
    referredBy: account,
    /** The switches that did not answer when the leg was passed on, separated by slashes. */
    unreached: z.string().max(512).optional(),
  }),
  request.extend({
    type: z.literal('finished'),
    /** `done` after a ring or a bridge means that the two talked and the other leg left. */
    outcome: z.enum(['done', 'timeout', 'busy', 'unavailable', 'full', 'removed', 'failed']),
    digits: text,
    /** A download was late, so the caller heard its stock sounds. */
    clipSkipped: flag,
    recording: text,
    /** The switch could not write all of the recording, as when its disk is full. */
    recordingFailed: flag,
  }),
  request.extend({
    /** The leg was redirected, or was originated and has answered. */
    type: z.literal('commanded'),
    commandId: channelId,
  }),
  leg.extend({
    /** A leg that `parentLegId` rang was picked up, and confirmed if that was asked. */
    type: z.literal('answered'),
    parentLegId: channelId,
    account,
  }),
  leg.extend({
    /** Sent for every leg that asked for a step, picked up or was originated; kept until taken. */
    type: z.literal('ended'),
    parentLegId: text,
    account,
    /** The Q.850 cause: 16 normal, 17 busy, 19 no answer, 21 declined. */
    cause: count.default(0),
    answeredAt: count.optional(),
    /** Who last picked up this leg's ring, since their own `answered` may come after this. */
    answererId: text,
    answererAccount: account,
    answererAt: count.default(0),
    /** Set when a desk phone left by joining its two calls: who its peer is talking to now. */
    joinedCallId: text,
    joinedLegId: text,
    /** A recording or received fax that the hang-up finished. */
    recording: text,
    recordingFailed: flag,
    faxStatus: z.enum(['success', 'failed']).optional(),
    faxPages: count.default(0),
    faxError: text,
    /**
     * Set when the server could not be reached, so that the switch itself took an outside
     * caller's message or fax (`recording`). The server may never have seen this leg's `start`.
     */
    serverDownSince: count.optional(),
    to: text,
    from: text,
    fromName: text,
  }),
  leg.extend({
    /** A desk phone has held or resumed its peer with its own key. */
    type: z.literal('held'),
    isHeld: flag,
  }),
  leg.extend({
    /** A desk phone has joined its two calls, which may be another switch's; kept until taken. */
    type: z.literal('joined'),
    account,
  }),
  leg.extend({
    /** The leg has dialled an emergency number, with the server's help or without; kept until taken. */
    type: z.literal('emergency'),
    account,
    to: text,
    /** The caller ID that the emergency services were given. */
    from: text,
  }),
]);

/** A message that an earlier version's switch still holds calls `serverDownSince` by another name. */
export const switchEventSchema = z.preprocess(
  (form: Record<string, unknown> | undefined) => ({
    serverDownSince: form?.strandedSince,
    ...(isLinkEndpoint(String(form?.account)) && { isLinked: true }),
    ...form,
  }),
  messageSchema,
);

export type SwitchMessage = z.infer<typeof switchEventSchema>;
export type EmergencyNotification = Extract<SwitchMessage, { type: 'emergency' }>;

/** The messages that move a call on. */
export type SwitchEvent = Exclude<SwitchMessage, { type: 'emergency' | 'joined' }>;
export type EventOf<Type extends SwitchMessage['type']> = Extract<SwitchMessage, { type: Type }>;

export function unreachedSwitchIds({ unreached = '' }: EventOf<'start'>): string[] {
  return unreached.split('/').filter((id) => SWITCH_ID.test(id));
}
