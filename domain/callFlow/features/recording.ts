// ─── Call features: starting and pausing a recording ─────────────────────────

import type { Step } from '../../switchContract/steps';
import { named, recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { announce, hangUp } from '../flow/legs';
import { editDeskCall } from '../flow/otherCalls';
import { say } from '../flow/prompts';
import type { Dialler } from '../ringing/dialler';
import { asRefusal } from '../ringing/outside';
import { recordingStatusOf } from '../state/recorder';
import { notNow, requireOwnPart, requireSteadyLeg } from './controller';
import { addServiceLeg, nothingToTake, type CodeCall } from './takeCall';

type Wanted = 'on' | 'paused';

export async function setRecording(flow: Flow, dialler: Dialler, wanted: Wanted): Promise<void> {
  const { recorder } = flow.call;
  requireSteadyLeg(flow, requireOwnPart(flow, dialler));
  if (!recorder || !recordingStatusOf(flow.call)) throw notNow('This call can’t be recorded.');
  if (recorder.state === wanted || (recorder.state === 'available' && wanted === 'paused')) return;

  recorder.state = wanted;
  if (!recorder.started) return;
  const type = wanted === 'on' ? 'recordingResumed' : 'recordingPaused';
  recordEvent(flow, { type, by: named(dialler.extension) });
}

export async function setRecordingFromDesk(
  flow: Flow,
  code: CodeCall,
  wanted: Wanted,
): Promise<Step> {
  const { dialler } = code;
  const heldFlow = await editDeskCall(flow, dialler.extension);
  if (!heldFlow) return nothingToTake();

  const refusal = await setRecording(heldFlow, dialler, wanted).catch(asRefusal);
  if (refusal) return hangUp('refused');

  return announce(addServiceLeg(flow, code), say('auth-thankyou'), hangUp());
}
