// ─── Native fakes: callkeep and PushKit, after their sources ─────────────────

import { device, host, isIos, nativeModule } from './device';

/** Both libraries keep what happens before JavaScript listens, and hand it over as one event. */
function earlyEvents(batchName: string) {
  let kept: { name: string; data: unknown }[] = [];
  let hasListeners = false;
  return {
    send(name: string, data?: unknown) {
      if (hasListeners) host.send(name, data);
      else kept.push({ name, data });
    },
    startObserving() {
      if (hasListeners) return;
      hasListeners = true;
      host.once('destroy', () => (hasListeners = false));
      if (kept.length > 0) host.send(batchName, kept);
      kept = [];
    },
  };
}

const callEvents = earlyEvents('RNCallKeepDidLoadWithEvents');
const pushEvents = earlyEvents('RNVoipPushDidLoadWithEvents');

/** CallKit or Android's Telecom, and what the user can do on its screen. */
export const system = {
  calls: new Map<string, { name: string; state: 'ringing' | 'dialling' | 'active' }>(),
  refusesCalls: false,

  answer(callUUID: string) {
    if (system.calls.get(callUUID)?.state !== 'ringing') return;
    markActive(callUUID);
    callEvents.send('RNCallKeepPerformAnswerCallAction', { callUUID });
    if (isIos) callEvents.send('RNCallKeepDidActivateAudioSession');
  },

  hangUp(callUUID: string) {
    system.calls.delete(callUUID);
    callEvents.send('RNCallKeepPerformEndCallAction', { callUUID });
  },
};

function markActive(callUUID: string) {
  Object.assign(system.calls.get(callUUID) ?? {}, { state: 'active' });
}

function reportToCallKit(callUUID: string, name: string) {
  let errorCode = '';
  if (system.refusesCalls) errorCode = 'FilteredByDoNotDisturb';
  else if (system.calls.has(callUUID)) errorCode = 'CallUUIDAlreadyExists';
  else system.calls.set(callUUID, { name, state: 'ringing' });
  callEvents.send('RNCallKeepDidDisplayIncomingCall', { callUUID, errorCode });
}

function reportToTelecom(callUUID: string, name: string) {
  if (system.refusesCalls)
    return callEvents.send('RNCallKeepOnIncomingConnectionFailed', { callUUID });
  system.calls.set(callUUID, { name, state: 'ringing' });
  callEvents.send('RNCallKeepShowIncomingCallUi', { callUUID });
}

const onIos = {
  addListener: callEvents.startObserving,
  displayIncomingCall: (id, _handle, _type, _video, name) => reportToCallKit(id, name),
  reportConnectedOutgoingCallWithUUID: markActive,
};
const onAndroid = {
  setup: callEvents.startObserving,
  displayIncomingCall: (id, _handle, name) => reportToTelecom(id, name),
  setCurrentCallActive: markActive,
};

export const callKeep = nativeModule({
  ...(isIos ? onIos : onAndroid),
  answerIncomingCall: system.answer,
  reportEndCallWithUUID: (id: string) => system.calls.delete(id),
  updateDisplay: (id: string, name: string) => Object.assign(system.calls.get(id) ?? {}, { name }),
  startCall(callUUID: string, handle: string, name: string) {
    system.calls.set(callUUID, { name, state: 'dialling' });
    callEvents.send('RNCallKeepDidReceiveStartCallAction', { callUUID, handle });
  },
  getAudioRoutes: async () => [
    { name: 'Phone', type: 'Phone', selected: true },
    { name: 'Speaker', type: 'Speaker' },
  ],
});

export const voipPush = nativeModule({
  addListener: pushEvents.startObserving,
  registerVoipToken: () =>
    pushEvents.send('RNVoipPushRemoteNotificationsRegisteredEvent', device.pushToken),
});

/** What plugins/VoipPush.swift does with a push, before JavaScript has started. */
export function takeVoipPush(payload: Record<string, string>) {
  reportToCallKit(payload.uuid, payload.callerName);
  pushEvents.send('RNVoipPushRemoteNotificationReceivedEvent', payload);
}
