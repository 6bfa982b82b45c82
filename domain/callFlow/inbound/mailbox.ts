// ─── Call flow: opening a voicemail box by its PIN, from any phone ───────────

import { boxScope, isInScope } from '../../mediaKeys';
import { PIN_DIGITS, voicemailsOf, type Voicemail } from '../../model/voicemail';
import { voicemailsInBox } from '../../queries/voicemail';
import type { Sound, Step } from '../../switchContract/steps';
import type { ActivityOf } from '../activity';
import { findOwn, note, type Behaviour, type Flow } from '../flow';
import { announce, hangUp, sayGoodbye } from '../legs';
import { say, spell } from '../prompts';
import type { Leg } from '../state';

const TRIES_PER_CALL = 3;
const KEY_SECONDS = 5;
const MESSAGES_OFFERED = 50;
const KEYS = { repeat: '5', delete: '7' };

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

/** Plays the first of the messages that is still there. */
async function playMessages(
  flow: Flow,
  leg: Leg,
  activity: ActivityOf<'hearingMessages'>,
  before: Sound[] = [],
): Promise<Step> {
  const [id, ...later] = activity.voicemailIds;
  if (!id) return announce(leg, [...before, ...say('vm-nomore', 'vm-goodbye')], hangUp());

  const { companyId } = flow.call;
  const message = await findOwn(flow, voicemailsOf, id);
  const isPlayable = message && isInScope(message.mediaKey, boxScope(companyId, activity.boxId));
  if (!isPlayable || message.deleted) {
    return playMessages(flow, leg, { ...activity, voicemailIds: later }, before);
  }

  leg.activity = activity;
  const sounds = [
    ...before,
    ...introduce(message),
    await flow.setup.soundOf(message.mediaKey, companyId),
    ...say('vm-repeat', 'vm-next', 'vm-delete'),
  ];
  return { do: 'gather', sounds, maxDigits: 1, seconds: KEY_SECONDS };
}

async function openBox(flow: Flow, leg: Leg, boxId: string): Promise<Step> {
  note(flow, 'opened with the PIN');
  const query = voicemailsInBox(flow.call.companyId, boxId);
  const messages = await flow.setup.list(query, MESSAGES_OFFERED);
  if (messages.length === 0) return sayGoodbye(leg, 'vm-youhave', 'vm-no', 'vm-messages');

  const unreadFirst = [...messages].sort((a, b) => Number(a.read) - Number(b.read));
  const voicemailIds = unreadFirst.map(({ id }) => id);
  return playMessages(flow, leg, { kind: 'hearingMessages', boxId, voicemailIds });
}

/** A locked box and one with no PIN sound just like a wrong PIN. */
export const enteringPin: Behaviour<'enteringPin'> = {
  async finished(flow, leg, { boxId, misses }, { digits }) {
    if (digits && (await flow.setup.opensBox(flow.call.companyId, boxId, digits))) {
      return openBox(flow, leg, boxId);
    }
    if (misses + 1 < TRIES_PER_CALL) return askForPin(leg, boxId, misses + 1);
    note(flow, 'wrong PIN');
    return sayGoodbye(leg, 'vm-incorrect');
  },
};

export const hearingMessages: Behaviour<'hearingMessages'> = {
  finished(flow, leg, activity, { digits }) {
    const [voicemailId, ...later] = activity.voicemailIds;
    if (!voicemailId || digits === KEYS.repeat) return playMessages(flow, leg, activity);

    const isDeleted = digits === KEYS.delete;
    const marks = isDeleted ? { read: true, deleted: true } : { read: true };
    flow.effects.push({
      kind: 'markVoicemail',
      companyId: flow.call.companyId,
      voicemailId,
      marks,
    });

    const before = isDeleted ? say('vm-deleted') : [];
    return playMessages(flow, leg, { ...activity, voicemailIds: later }, before);
  },
};
