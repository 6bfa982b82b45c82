// ─── Device: what CallKit and ConnectionService report ───────────────────────

import { DeviceEventEmitter, Platform } from 'react-native';
import CallKeep from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';

import { callService } from './androidCallService';
import type { SystemAction } from './systemCall';

interface CallKeepWatcher {
  acted(action: SystemAction): void;
  displayed(id: string): void;
  /** The system will not let it ring: Do Not Disturb, a blocked number, or an emergency call. */
  refused(id: string): void;
  /** The system has made the call that the app asked for. Until then it ignored any change to it. */
  created(id: string): void;
  routeChanged(): void;
  /** The system has dropped every call. */
  reset(): void;
}

export function listenToCallKeep(watcher: CallKeepWatcher): void {
  const { acted, created, displayed, refused, routeChanged, reset } = watcher;

  // First, because adding any listener sends what happened before this code was running.
  CallKeep.addEventListener('didLoadWithEvents', (events) => {
    CallKeep.clearInitialEvents();
    events.forEach(({ name, data }) => DeviceEventEmitter.emit(name, data));
  });
  CallKeep.addEventListener('answerCall', ({ callUUID }) =>
    acted({ type: 'answer', id: callUUID }),
  );
  CallKeep.addEventListener('endCall', ({ callUUID }) => acted({ type: 'hangUp', id: callUUID }));
  CallKeep.addEventListener('didToggleHoldCallAction', ({ callUUID, hold }) =>
    acted({ type: 'hold', id: callUUID, held: hold }),
  );
  CallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted }) =>
    acted({ type: 'mute', id: callUUID, muted }),
  );
  CallKeep.addEventListener('didPerformDTMFAction', ({ callUUID, digits }) =>
    acted({ type: 'press', id: callUUID, keys: digits }),
  );
  CallKeep.addEventListener('didDisplayIncomingCall', ({ callUUID, errorCode }) => {
    // Both the push and the INVITE report a call, so one of them finds it there already.
    if (errorCode && errorCode !== 'CallUUIDAlreadyExists') refused(callUUID);
    else displayed(callUUID);
  });
  CallKeep.addEventListener('didActivateAudioSession', () => {
    RTCAudioSession.audioSessionDidActivate();
    routeChanged();
  });
  CallKeep.addEventListener('didDeactivateAudioSession', RTCAudioSession.audioSessionDidDeactivate);
  CallKeep.addEventListener('didChangeAudioRoute', routeChanged);
  CallKeep.addEventListener('didResetProvider', reset);
  CallKeep.addEventListener('didReceiveStartCallAction', ({ callUUID }) => {
    if (callUUID) created(callUUID);
  });

  if (Platform.OS !== 'android') return;
  CallKeep.addEventListener('showIncomingCallUi', ({ callUUID }) => created(callUUID));
  CallKeep.addEventListener('createIncomingConnectionFailed', ({ callUUID }) => refused(callUUID));
  CallKeep.addEventListener('silenceIncomingCall', callService.silence);
}
