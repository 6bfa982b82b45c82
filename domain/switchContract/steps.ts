// ─── Switch contract: what the server tells a leg to do next ─────────────────

export const MAX_REPLY_BYTES = 3900;

/**
 * A stock Asterisk prompt ("vm-intro", "digits/1"), a signed URL of a WAV file, or
 * "recording:" and the name of a recording that is still on the switch.
 */
export type Sound = string;

/** "default", or a class that the switch looks up from the server: one company's own music. */
export type MusicClass = string;

export interface RingStep {
  do: 'ring';
  /** SIP accounts, rung together. An app's account also rings if it registers meanwhile. */
  accounts: string[];
  /** An E.164 number to ring through the trunk. */
  number?: string;
  /** Empty for a withheld number, which phones are shown as "anonymous". */
  callerNumber: string;
  callerName: string;
  /** The time to pick up. Whoever does so may take longer to `confirm`. */
  seconds: number;
  /** What the caller hears in place of ringback. */
  music?: MusicClass;
  /** What either side hears when the other presses a desk phone's own hold key. */
  holdMusic?: MusicClass;
  /** Played to whoever picks up: 1 takes the call, and any other key ends the ring as `busy`. */
  confirm?: Sound[];
}

export type Action =
  | RingStep
  | { do: 'play'; sounds: Sound[] }
  | { do: 'gather'; sounds: Sound[]; maxDigits: number; seconds: number }
  | { do: 'record'; sounds: Sound[]; seconds: number }
  | { do: 'bridge'; legId: string }
  | { do: 'conference'; room: string; video: boolean }
  | { do: 'music'; music: MusicClass; seconds: number }
  | { do: 'wait'; seconds: number }
  | { do: 'sendFax'; url: string; stationId: string }
  | { do: 'receiveFax'; stationId: string }
  | { do: 'hangUp'; cause: number };

/** With `callId`, the leg belongs to that call from here on. */
export type Step = Action & { callId?: string };

/** The reply to `answered` and `ended`, which lets the switch forget them. */
export const ACKNOWLEDGED = { do: 'nothing' } as const;

export type SwitchReply = Step | typeof ACKNOWLEDGED;
