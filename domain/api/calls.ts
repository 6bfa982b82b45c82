// ─── API: SIP accounts and call routing ──────────────────────────────────────

import { z } from 'zod';

import type { CallEvent } from '../model/callEvent';
import type { SipTransport } from '../model/switch';
import { clockTimeField, e164Field, extensionNumberField, idField } from '../schemas/fields';
import { returns, type Operations } from './operation';

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface SipLogin {
  account: string;
  password: string;
  /** The registrar, as "host" or "host:port". */
  sipHost: string;
}

export interface DeskServer extends Pick<SipLogin, 'sipHost'> {
  transport: SipTransport;
}

export interface DeskServers extends DeskServer {
  backup?: DeskServer;
}

export type DeskLogin = SipLogin & DeskServers;

export interface AppLine extends SipLogin {
  /** The switch that serves the company now. */
  socketUrl: string;
  /** The company's other switch, for when that one cannot be reached. */
  otherSocketUrl?: string;
  iceServers: IceServer[];
  /** When the TURN credentials lapse. Opening the line again renews them and keeps the account. */
  expiresAt: number;
}

export type DeskPhoneStatus = 'unlinked' | 'offline' | 'online';

export interface DeskPhone {
  status: DeskPhoneStatus;
  /** Given once the operator has moved the company, since they may have changed after linking. */
  servers?: DeskServers;
}

const deviceSchema = z.object({ deviceId: idField });

export const trialCallSchema = z.object({
  /** One of the company's numbers or extensions. */
  to: z.union([e164Field, extensionNumberField], 'Choose a number or an extension.'),
  /** Null for a withheld number. */
  from: e164Field.nullable(),
  /** In the company's time zone. */
  date: z.iso.date('Choose a date.'),
  time: clockTimeField,
  /** What the caller keys at each menu in turn: "2", "101", "*". */
  keys: z
    .array(z.string().regex(/^[\d*]{1,8}$/, 'Use digits and the star key.'))
    .max(10)
    .default([]),
});
export type TrialCall = z.infer<typeof trialCallSchema>;

export const callsOperations = {
  openLine: { access: 'memberOrGuest', input: deviceSchema, output: returns<AppLine>() },
  closeLine: { access: 'member', input: deviceSchema },
  /** Rings only this device, after a wait, whatever its user's rules say. */
  startTestCall: { access: 'member', input: deviceSchema, output: returns<{ callId: string }>() },
  /** The password is given only this once. Linking again replaces the earlier phone. */
  linkDeskPhone: { access: 'member', input: z.object({}), output: returns<DeskLogin>() },
  unlinkDeskPhone: { access: 'member', input: z.object({}) },
  deskPhoneStatus: {
    access: 'member',
    input: z.object({}),
    output: returns<DeskPhone>(),
  },
  /** The path that a call would take if nobody picked up. It rings nobody and stores nothing. */
  tryCall: { access: 'member', input: trialCallSchema, output: returns<{ events: CallEvent[] }>() },
} satisfies Operations;
