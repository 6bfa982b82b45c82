// ─── Device: CallKit and ConnectionService ───────────────────────────────────

import { Platform } from 'react-native';
import CallKeep, { CONSTANTS } from 'react-native-callkeep';

import { callService } from './androidCallService';
import { refreshAudioRoutes, resetAudioRoutes } from './audioRoutes';
import { listenToCallKeep } from './callKeepEvents';
import type { SystemAction, SystemCall, SystemCalls } from './systemCall';

const APP_NAME = 'Dialfinch';

const OPTIONS: Parameters<typeof CallKeep.setup>[0] = {
  // CallKit is set up natively (plugins/withVoipPush.ts), since a push can come before this code.
  ios: { appName: APP_NAME },
  android: {
    // Self-managed calls stay out of the phone's call log, and need none of the dialog's texts.
    selfManaged: true,
    additionalPermissions: [],
    alertTitle: '',
    alertDescription: '',
    cancelButton: '',
    okButton: '',
  },
};

/** What the system is believed to show. */
const shown = new Map<string, SystemCall>();
const listeners = new Set<(action: SystemAction) => void>();
/** The system reports what the app asked of it just as it reports the user's own doing. */
let echoes: SystemAction[] = [];

function emit(action: SystemAction): void {
  listeners.forEach((listener) => listener(action));
}

function hangUp(id: string): void {
  emit({ type: 'hangUp', id });
}

function hear(action: SystemAction): void {
  const echo = echoes.find((asked) => JSON.stringify(asked) === JSON.stringify(action));
  echoes = echoes.filter((asked) => asked !== echo);
  if (echo) return;

  const call = shown.get(action.id);
  if (call && action.type === 'answer') call.stage = 'connecting';
  if (call && action.type === 'hold') call.held = action.held;
  if (call && action.type === 'mute') call.muted = action.muted;
  emit(action);
}

function introduce(call: SystemCall): SystemCall {
  const { id, number, name, direction, video } = call;
  const report = direction === 'in' ? CallKeep.displayIncomingCall : CallKeep.startCall;
  report(id, number || name, name, number ? 'number' : 'generic', video);
  return {
    ...call,
    held: false,
    muted: false,
    stage: direction === 'in' ? 'ringing' : 'connecting',
  };
}

function markConnected({ id, direction }: SystemCall): void {
  // Each of these does nothing on the other platform.
  CallKeep.setCurrentCallActive(id);
  if (direction === 'out') CallKeep.reportConnectedOutgoingCallWithUUID(id);
  followRoute();
}

function update(before: SystemCall, call: SystemCall): void {
  const { id, name, number, stage, held, muted } = call;
  if (name !== before.name) CallKeep.updateDisplay(id, name, number || name);
  if (before.stage === 'ringing' && stage !== 'ringing') {
    echoes.push({ type: 'answer', id });
    CallKeep.answerIncomingCall(id);
  }
  if (before.stage !== 'connected' && stage === 'connected') markConnected(call);
  if (held !== before.held) {
    echoes.push({ type: 'hold', id, held });
    CallKeep.setOnHold(id, held);
  }
  // On Android this only fakes a state, which the next change of route would report as undone.
  if (muted !== before.muted && Platform.OS === 'ios') {
    echoes.push({ type: 'mute', id, muted });
    CallKeep.setMutedCall(id, muted);
  }
}

function catchUp(id: string): void {
  const call = shown.get(id);
  if (!call) systemCalls.end(id);
  else if (call.stage === 'connected') markConnected(call);
}

function followRoute(): void {
  // On iOS, asking for the routes takes over the audio session, so it waits for a conversation.
  if ([...shown.values()].some((call) => call.stage !== 'ringing')) void refreshAudioRoutes();
}

/** A push is reported with the server's name for the caller; the phone's contacts may know better. */
function rename(id: string): void {
  const call = shown.get(id);
  if (call) CallKeep.updateDisplay(id, call.name, call.number || call.name);
}

export const systemCalls: SystemCalls = {
  start() {
    void CallKeep.setup(OPTIONS);
    callService.start(emit);
    listenToCallKeep({
      acted: hear,
      created: catchUp,
      displayed: rename,
      refused: (id) => emit({ type: 'hangUp', id, isRefusal: true }),
      routeChanged: followRoute,
      reset: () => [...shown.keys()].forEach(hangUp),
    });
  },

  show(call) {
    const before = shown.get(call.id) ?? introduce(call);
    shown.set(call.id, { ...call });
    update(before, call);
    callService.present([...shown.values()]);
  },

  end(id) {
    shown.delete(id);
    echoes = echoes.filter((asked) => asked.id !== id);
    CallKeep.reportEndCallWithUUID(id, CONSTANTS.END_CALL_REASONS.REMOTE_ENDED);
    callService.present([...shown.values()]);
    if (shown.size === 0) resetAudioRoutes();
  },

  onAction(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async chooseRoute(name) {
    const calls = [...shown.values()].filter((call) => call.stage !== 'ringing');
    const call = calls.find(({ held }) => !held) ?? calls[0];
    if (call) await CallKeep.setAudioRoute(call.id, name);
  },

  coverLockScreen: callService.coverLockScreen,
};
