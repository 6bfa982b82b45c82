// ─── Call flow: opening a voicemail box by its PIN, from any phone ───────────

import { boxScope, isInScope } from '../../mediaKeys';
import type { Named } from '../../model/callEvent';
import {
  PIN_DIGITS,
  voicemailsOf,
  type Voicemail,
  type VoicemailMarks,
} from '../../model/voicemail';
import { voicemailsInBox } from '../../queries/voicemail';
import type { Sound, Step } from '../../switchContract/steps';
import { recordEvent } from '../flow/events';
import { findOwn, type Behaviour, type Flow } from '../flow/flow';
import { announce, hangUp, sayGoodbye } from '../flow/legs';
import { forgetRung } from '../flow/participants';
import { say, spell } from '../flow/prompts';
import type { ActivityOf } from '../state/activity';
import type { Leg } from '../state/call';
import { colleagueOn } from '../state/selectors';
import { checkBoxPin } from './boxPin';

const TRIES_PER_CALL = 3;
const KEY_SECONDS = 5;
const MESSAGES_OFFERED = 50;
const KEYS = { repeat: '5', delete: '7' };
/** A message's length is stored to the nearest second. */
const ROUNDING_MS = 500;
/** A PIN does not say whose it is. */
const PIN_LISTENER: Named = { id: 'pin', name: 'Someone with the PIN' };

type Playlist = Pick<ActivityOf<'hearingMessages'>, 'boxId' | 'voicemailIds'>;

export function askForPin(leg: Leg, boxId: string, misses: number): Step {
  leg.activity = { kind: 'enteringPin', boxId, misses };
  const sounds = misses > 0 ? say('vm-incorrect', 'vm-password') : say('vm-password');
  return { do: 'gather', sounds, maxDigits: PIN_DIGITS.most, seconds: KEY_SECONDS };
}

function introduce({ fromE164 }: Voicemail): Sound[] {
  if (!fromE164) return say('vm-message', 'vm-unknown-caller');
  const source = fromE164.startsWith('+') ? 'vm-from-phonenumber' : 'vm-from-extension';
  return [...say(source), ...spell(fromE164)];
}

async function findCurrent(
  flow: Flow,
  { boxId, voicemailIds }: Playlist,
): Promise<Voicemail | undefined> {
  const message = await findOwn(flow, voicemailsOf, voicemailIds[0]);
  const isPlayable = message && isInScope(message.mediaKey, boxScope(flow.call.companyId, boxId));
  return isPlayable && !message.deleted ? message : undefined;
}

function withoutCurrent({ boxId, voicemailIds }: Playlist): Playlist {
  return { boxId, voicemailIds: voicemailIds.slice(1) };
}

/** Says who left the first of the messages that is still there. */
async function introduceNext(
  flow: Flow,
  leg: Leg,
  playlist: Playlist,
  before: Sound[] = [],
): Promise<Step> {
  if (playlist.voicemailIds.length === 0) {
    return announce(leg, [...before, ...say('vm-nomore', 'vm-goodbye')], hangUp());
  }
  const message = await findCurrent(flow, playlist);
  if (!message) return introduceNext(flow, leg, withoutCurrent(playlist), before);

  leg.activity = { ...playlist, kind: 'hearingMessages', endsAt: null };
  return { do: 'gather', sounds: [...before, ...introduce(message)], maxDigits: 1, seconds: 1 };
}

/** The message starts a step of its own, so that the clock tells whether it was heard out. */
async function playCurrent(flow: Flow, leg: Leg, playlist: Playlist): Promise<Step> {
  const message = await findCurrent(flow, playlist);
  if (!message) return introduceNext(flow, leg, withoutCurrent(playlist));

  const endsAt = flow.at + message.durationSec * 1000;
  leg.activity = { ...playlist, kind: 'hearingMessages', endsAt };
  const url = await flow.setup.urlOf(message.mediaKey, flow.call.companyId);
  const sounds = [
    { url, stock: say('im-sorry', 'please-try-call-later') },
    ...say('vm-repeat', 'vm-next', 'vm-delete'),
  ];
  return { do: 'gather', sounds, maxDigits: 1, seconds: KEY_SECONDS };
}

function markCurrent(
  { call, effects }: Flow,
  playlist: Playlist,
  marks: VoicemailMarks,
  listener?: Named,
): void {
  const [voicemailId] = playlist.voicemailIds;
  if (!voicemailId) return;
  effects.push({
    kind: 'markVoicemail',
    companyId: call.companyId,
    voicemailId,
    marks,
    ...(listener && { listener }),
  });
}

function markIfHeard(
  flow: Flow,
  leg: Leg,
  activity: ActivityOf<'hearingMessages'>,
  stoppedAt: number,
): void {
  const isHeard = activity.endsAt && stoppedAt >= activity.endsAt - ROUNDING_MS;
  if (isHeard) markCurrent(flow, activity, { read: true }, colleagueOn(leg) ?? PIN_LISTENER);
}

/** Plays a box's messages to a caller who has shown that they may hear them. */
export async function openBox(flow: Flow, leg: Leg, boxId: string): Promise<Step> {
  const query = voicemailsInBox(flow.call.companyId, boxId);
  const messages = await flow.setup.list(query, MESSAGES_OFFERED);
  if (messages.length === 0) return sayGoodbye(leg, 'vm-youhave', 'vm-no', 'vm-messages');

  const unreadFirst = [...messages].sort((a, b) => Number(a.read) - Number(b.read));
  const voicemailIds = unreadFirst.map(({ id }) => id);
  return introduceNext(flow, leg, { boxId, voicemailIds });
}

/** A locked box and one with no PIN sound just like a wrong PIN. */
export const enteringPin: Behaviour<'enteringPin'> = {
  async finished(flow, leg, { boxId, misses }, { digits }) {
    if (digits && (await checkBoxPin(flow, boxId, digits)) === 'correct') {
      recordEvent(flow, { type: 'boxOpened' });
      forgetRung(flow, leg);
      return openBox(flow, leg, boxId);
    }
    if (misses + 1 < TRIES_PER_CALL) return askForPin(leg, boxId, misses + 1);
    recordEvent(flow, { type: 'wrongPin' });
    return sayGoodbye(leg, 'vm-incorrect');
  },
};

export const hearingMessages: Behaviour<'hearingMessages'> = {
  finished(flow, leg, activity, { digits, clipSkipped }) {
    if (digits === KEYS.delete) {
      markCurrent(flow, activity, { read: true, deleted: true });
      return introduceNext(flow, leg, withoutCurrent(activity), say('vm-deleted'));
    }
    // With no key, the sounds stopped before the wait for one: early, if they could not be played.
    const stoppedAt = digits ? flow.at : flow.at - KEY_SECONDS * 1000;
    if (!clipSkipped) markIfHeard(flow, leg, activity, stoppedAt);

    const wasIntroduced = !digits && !activity.endsAt;
    if (wasIntroduced || digits === KEYS.repeat) return playCurrent(flow, leg, activity);
    return introduceNext(flow, leg, withoutCurrent(activity));
  },
  ended: (flow, leg, activity, { at }) => markIfHeard(flow, leg, activity, at),
};
