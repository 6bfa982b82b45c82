// ─── Call flow: what becomes of a recording that the switch reports ──────────

import { extensionsOf } from '../../model/extension';
import { voicemailBoxesOf } from '../../model/voicemail';
import type { EventOf } from '../../switchContract/events';
import { hasEvent, recordEvent } from '../flow/events';
import { findOwn, type Flow } from '../flow/flow';
import { missRung, markRung } from '../flow/participants';
import type { Leg } from '../state/call';

function keepRecording(flow: Flow, leg: Leg, recording: string): void {
  const { call, at, effects } = flow;
  if (!recording || call.recordings.includes(recording)) return;
  call.recordings.push(recording);

  const purpose = leg.recordingFor;
  leg.recordingFor = null;
  if (purpose?.kind === 'spokenName') {
    leg.spokenName = recording;
  } else if (purpose?.kind === 'voicemail') {
    const details = {
      id: `${call.id}-${call.recordings.length}`,
      companyId: call.companyId,
      boxId: purpose.boxId,
      fromE164: leg.party.number,
      fromName: leg.party.name,
      receivedAt: at,
    };
    const onCallUserIds = call.participants
      .filter(({ onCallFor, missed }) => onCallFor && missed)
      .flatMap(({ userId }) => userId ?? []);
    effects.push({ kind: 'storeVoicemail', callId: call.id, recording, details, onCallUserIds });
    recordEvent(flow, { type: 'messageLeft', voicemailId: details.id, boxId: details.boxId });
  } else {
    effects.push({ kind: 'removeRecording', recording });
  }
}

/** With no message to tell them, the box's members get a missed call that says what happened. */
async function tellOfLostMessage(flow: Flow, leg: Leg, boxId: string): Promise<void> {
  const box = await findOwn(flow, voicemailBoxesOf, boxId);
  const members = await Promise.all(
    (box?.memberExtensionIds ?? []).map((id) => findOwn(flow, extensionsOf, id)),
  );
  for (const member of members) {
    if (member && member.id !== leg.extensionId) markRung(flow, leg, member);
  }
  missRung(flow, leg);
  recordEvent(flow, { type: 'messageLost' });
}

/** It may come with the step's end or the leg's, and so also when the caller hangs up mid-word. */
export async function takeRecording(
  flow: Flow,
  leg: Leg,
  { recording, recordingFailed }: EventOf<'finished' | 'ended'>,
): Promise<void> {
  const purpose = leg.recordingFor;
  keepRecording(flow, leg, recording);
  if (!recordingFailed || hasEvent(flow.call, 'messageLost')) return;

  flow.effects.push({ kind: 'logLostRecording', callId: flow.call.id });
  if (purpose?.kind === 'voicemail') await tellOfLostMessage(flow, leg, purpose.boxId);
}

/** The recording turned out to be silence, so the call left no message after all. */
export function withdrawMessage({ call }: Flow, voicemailId: string): void {
  call.events = call.events.filter(
    (event) => event.type !== 'messageLeft' || event.voicemailId !== voicemailId,
  );
}
