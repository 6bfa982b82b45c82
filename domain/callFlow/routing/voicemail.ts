// ─── Call flow: a box's greeting, and leaving a message ──────────────────────

import { extensionScope } from '../../mediaKeys';
import type { Destination } from '../../model/callHandling';
import { extensionsOf, type Extension } from '../../model/extension';
import { voicemailBoxesOf, type VoicemailBox } from '../../model/voicemail';
import { awayAt } from '../../status';
import type { LocalSound, Sound } from '../../switchContract/steps';
import { named, recordEvent } from '../flow/events';
import { findOwn, type Behaviour, type Flow } from '../flow/flow';
import { record, sayGoodbye } from '../flow/legs';
import { missRung } from '../flow/participants';
import { say, spell } from '../flow/prompts';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';
import { greetingSounds } from './greetings';
import { askForPin } from './mailbox';

const LONGEST_MESSAGE_SECONDS = 300;

export function voicemailOf(extension: Extension): Destination {
  return { kind: 'voicemailBox', target: extension.voicemailBoxId };
}

/** There is nowhere left to try: takes a message for whoever was wanted first, or apologises. */
export function giveUp(leg: Leg): Next {
  if (leg.boxId) return { kind: 'voicemailBox', target: leg.boxId };
  return sayGoodbye(leg, 'vm-nobodyavail', 'please-try-call-later');
}

function stockGreeting(owner: Extension | undefined): LocalSound[] {
  if (!owner) return say('vm-nobodyavail', 'vm-intro');
  return [...say('vm-theperson'), ...spell(owner.number), ...say('vm-isunavail', 'vm-intro')];
}

async function greetingOf(flow: Flow, box: VoicemailBox): Promise<Sound[]> {
  const ownerId = box.kind === 'personal' ? box.memberExtensionIds[0] : undefined;
  const owner = await findOwn(flow, extensionsOf, ownerId);
  const away = owner && awayAt(owner, flow.at);
  const stock = stockGreeting(owner);
  const scopes = box.memberExtensionIds.map((id) => extensionScope(box.companyId, id));
  return (
    (await greetingSounds(flow, away?.greetingId ?? null, stock, scopes)) ??
    (await greetingSounds(flow, box.greetingId, stock, scopes)) ??
    stock
  );
}

export async function reachVoicemail(flow: Flow, leg: Leg, boxId: string): Promise<Next> {
  const box = await findOwn(flow, voicemailBoxesOf, boxId);
  if (!box) {
    if (leg.boxId === boxId) leg.boxId = null;
    return giveUp(leg);
  }

  recordEvent(flow, { type: 'voicemailReached', box: named(box) });
  leg.boxId = boxId;
  leg.activity = { kind: 'hearingGreeting', boxId };

  return { do: 'gather', sounds: await greetingOf(flow, box), maxDigits: 1, seconds: 1 };
}

/** Star opens the box; any other key skips to the tone. */
export const hearingGreeting: Behaviour<'hearingGreeting'> = {
  finished(flow, leg, { boxId }, { digits }) {
    if (digits === '*') return askForPin(leg, boxId, 0);
    // Until now the caller might have been the owner, ringing in for their messages.
    missRung(flow, leg);
    leg.activity = { kind: 'leavingMessage' };
    return record(leg, { kind: 'voicemail', boxId }, [], LONGEST_MESSAGE_SECONDS);
  },
};

/** It does not say that the message was saved, because a silent one is not. */
export const leavingMessage: Behaviour<'leavingMessage'> = {
  finished(_flow, leg, _activity, { recordingFailed }) {
    if (recordingFailed) return sayGoodbye(leg, 'im-sorry', 'please-try-call-later');
    return sayGoodbye(leg, 'auth-thankyou');
  },
};
