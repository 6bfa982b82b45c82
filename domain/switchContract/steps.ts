// ─── Switch contract: what the server tells a leg to do next ─────────────────

import type { ToneZone } from './toneZones';

export const MAX_REPLY_BYTES = 3900;

/** How long a leg waits for a step, over all its tries. SERVER_SECONDS in the dialplan. */
export const REPLY_DEADLINE_SECONDS = 15;

/** How long a caller waits for a download. SOUND_SECONDS in the dialplan. */
export const SOUND_WAIT_SECONDS = 2;

/** How long the switch holds a follow-up open. It has the same name in the dialplan. */
export const FOLLOW_UP_SECONDS = 60;

/**
 * A stock Asterisk prompt ("vm-intro", "digits/1"), or "recording:" and the name of a recording
 * that is still on the switch.
 */
export type LocalSound = string;

/** A WAV file at a signed URL. The switch caches it by the URL's path, so the file must not change. */
export interface RemoteSound {
  url: string;
  /** Played instead if the download is late. Never empty. */
  stock: LocalSound[];
}

export type Sound = LocalSound | RemoteSound;

/** The signed URL of a company's track, cached in the same way, or STOCK_MUSIC. */
export type Music = string;

export const STOCK_MUSIC: Music = 'default';

export interface RingStep {
  do: 'ring';
  /** SIP accounts, rung together. An app's account also rings if it registers meanwhile. */
  accounts: string[];
  /** A letter for each account, from `ownerLetters`. When one declines, all with its letter stop. */
  owners?: string;
  /** Lets the server add accounts while the ring lasts. See RingAddition. */
  ringId?: string;
  /** An account that is not registered here is rung through this switch. */
  otherSwitchId?: string;
  /** An E.164, emergency or service number to ring through the trunk. */
  number?: string;
  /** Empty for a withheld number, which phones are shown as "anonymous". */
  callerNumber: string;
  callerName: string;
  /** The time to pick up. Whoever does so may take longer to `confirm`. */
  seconds: number;
  /** An emergency call is never anonymous: with no `callerNumber`, the switch shows its own. */
  emergency?: true;
  /** Whose ringback the caller hears. An app gets it as early media, and makes none itself. */
  tones?: ToneZone;
  /** What either side hears when the other presses a desk phone's own hold key. */
  holdMusic?: Music;
  /** The caller hears `holdMusic` in place of ringback. */
  playsMusic?: true;
  /** Played to whoever picks up: 1 takes the call, and any other key ends the ring as `busy`. */
  confirm?: LocalSound[];
}

const LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** One letter for each person, because a full queue's ring leaves little room in a reply. */
export function ownerLetters(owners: unknown[]): string {
  const people = [...new Set(owners)];
  return owners.map((owner) => LETTERS[people.indexOf(owner)]).join('');
}

export type Action =
  | RingStep
  | { do: 'play'; sounds: Sound[] }
  | { do: 'gather'; sounds: Sound[]; maxDigits: number; seconds: number }
  | { do: 'record'; sounds: Sound[]; seconds: number }
  /** With `awaitsAudio`, the other leg is taken only once this one's audio arrives. */
  | { do: 'bridge'; legId: string; awaitsAudio?: true }
  | { do: 'conference'; room: string; video: boolean; muted?: true; passesKeys?: true }
  | { do: 'music'; music: Music; seconds: number }
  | { do: 'wait'; seconds: number }
  | { do: 'sendFax'; url: string; stationId: string }
  | { do: 'receiveFax'; stationId: string }
  /**
   * Dials the same number on another switch, presses `keys` there, and reports nothing more. If that
   * switch is silent, the leg starts again and names it as `unreached`.
   */
  | { do: 'passOn'; switchId: string; keys?: string }
  | { do: 'hangUp'; cause: number };

export type Step = Action & {
  /** The leg belongs to this call from here on. */
  callId?: string;
  /** What is left of a wait in a queue. If no next step comes, the switch plays music and asks again for this long. */
  queueSeconds?: number;
  /**
   * Until its next request, what the leg says and hears while bridged is added to the recording of
   * this name, as bare 16-bit samples at 8 kHz.
   */
  recordTo?: string;
};

/** The reply to `answered`, `ended` and a follow-up, which lets the switch forget them. */
export const ACKNOWLEDGED = { do: 'nothing' } as const;

/**
 * Cloud Functions gives no CPU after a reply, and a caller must not wait for a push or an upload.
 * So a reply that leaves work pending carries `followUp`. The switch posts that field back at once,
 * from a side channel, and the server does the work during that request. Repeating it is harmless.
 */
export type SwitchReply = (Step | typeof ACKNOWLEDGED) & { followUp?: string };
