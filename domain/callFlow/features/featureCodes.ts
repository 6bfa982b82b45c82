// ─── Call features: what each feature code does ──────────────────────────────

import { readFeatureCode, type FeatureName } from '../../featureCodes';
import type { DeviceKind } from '../../model/sipAccount';
import type { SwitchEvent } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import type { Flow } from '../flow/flow';
import { hangUp } from '../flow/legs';
import type { Relay } from '../flow/otherCalls';
import { readIntent } from '../ringing/dialler';
import { joinMeeting } from './joinMeeting';
import { callOwnVoicemail } from './ownVoicemail';
import { findParkedCall, parkHeldCall, unpark } from './park';
import { findRingingCall, pickUp } from './pickUp';
import { pullCall } from './pull';
import { setRecordingFromDesk } from './recording';
import { nothingToTake, type CodeCall } from './takeCall';

interface Feature {
  devices: DeviceKind[];
  /** For a code that joins a call in progress: which one, when the phone does not say. */
  findCall?(flow: Flow, code: CodeCall): Promise<string | undefined>;
  start(flow: Flow, code: CodeCall): Step | Promise<Step>;
}

const FEATURES: Record<FeatureName, Feature> = {
  voicemail: { devices: ['app', 'desk'], start: callOwnVoicemail },
  park: { devices: ['desk'], start: parkHeldCall },
  parkSlot: { devices: ['app', 'desk'], findCall: findParkedCall, start: unpark },
  pickUp: { devices: ['app', 'desk'], findCall: findRingingCall, start: pickUp },
  record: { devices: ['desk'], start: (flow, code) => setRecordingFromDesk(flow, code, 'on') },
  pauseRecording: {
    devices: ['desk'],
    start: (flow, code) => setRecordingFromDesk(flow, code, 'paused'),
  },
  // The app always names the call.
  pullCall: { devices: ['app'], findCall: async () => undefined, start: pullCall },
  meeting: { devices: ['app'], start: joinMeeting },
};

/** An app that names the call that it joins starts there, which saves a relay. */
export function callIdOf(event: SwitchEvent): string {
  if (event.type !== 'start' || event.referredBy) return event.callId;
  const name = readFeatureCode(event.to)?.name;
  const joinsCall = name && FEATURES[name].findCall;
  return (joinsCall && readIntent(event.intent)?.pullCallId) || event.callId;
}

export async function startFeature(
  flow: Flow,
  name: FeatureName,
  code: CodeCall,
): Promise<Step | Relay> {
  const feature = FEATURES[name];
  if (!feature.devices.includes(code.dialler.device)) return hangUp('refused');

  const isNewCall = flow.call.id === code.event.callId && flow.call.legs.length === 0;
  if (!feature.findCall || !isNewCall) return feature.start(flow, code);

  const relayTo = await feature.findCall(flow, code);
  return relayTo ? { relayTo } : nothingToTake();
}
