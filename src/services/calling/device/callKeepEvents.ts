// ─── Device: what CallKit and ConnectionService report ───────────────────────

import { Platform } from 'react-native';
import CallKeep, { type InitialEvents } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';

import { callService } from './androidCallService';
import type { SystemAction } from './systemCall';

interface CallKeepWatcher {
  acted(action: SystemAction): void;
  displayed(id: string): void;
  /** The system has made the call that the app asked for. Until then it ignored any change to it. */
  created(id: string): void;
  routeChanged(): void;
  /** The system has dropped every call. */
  reset(): void;
}

export function listenToCallKeep(watcher: CallKeepWatcher): void {
  const { acted, created, displayed, routeChanged, reset } = watcher;
  const answer = ({ callUUID }: { callUUID: string }): void =>
    acted({ type: 'answer', id: callUUID });
  const hangUp = ({ callUUID }: { callUUID: string }): void =>
    acted({ type: 'hangUp', id: callUUID });

  function activateAudio(): void {
    RTCAudioSession.audioSessionDidActivate();
    routeChanged();
  }

  function replay(events: InitialEvents): void {
    CallKeep.clearInitialEvents();
    for (const event of events) {
      if (event.name === 'RNCallKeepPerformAnswerCallAction') answer(event.data);
      if (event.name === 'RNCallKeepPerformEndCallAction') hangUp(event.data);
      if (event.name === 'RNCallKeepDidActivateAudioSession') activateAudio();
    }
  }

  // First, because adding any listener sends what happened before this code was running.
  CallKeep.addEventListener('didLoadWithEvents', replay);
  CallKeep.addEventListener('answerCall', answer);
  CallKeep.addEventListener('endCall', hangUp);
  CallKeep.addEventListener('didToggleHoldCallAction', ({ callUUID, hold }) =>
    acted({ type: 'hold', id: callUUID, held: hold }),
  );
  CallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted }) =>
    acted({ type: 'mute', id: callUUID, muted }),
  );
  CallKeep.addEventListener('didPerformDTMFAction', ({ callUUID, digits }) =>
    acted({ type: 'press', id: callUUID, keys: digits }),
  );
  CallKeep.addEventListener('didDisplayIncomingCall', ({ callUUID }) => displayed(callUUID));
  CallKeep.addEventListener('didActivateAudioSession', activateAudio);
  CallKeep.addEventListener('didDeactivateAudioSession', RTCAudioSession.audioSessionDidDeactivate);
  CallKeep.addEventListener('didChangeAudioRoute', routeChanged);
  CallKeep.addEventListener('didResetProvider', reset);
  CallKeep.addEventListener('didReceiveStartCallAction', ({ callUUID }) => {
    if (callUUID) created(callUUID);
  });

  if (Platform.OS !== 'android') return;
  CallKeep.addEventListener('showIncomingCallUi', ({ callUUID }) => created(callUUID));
  CallKeep.addEventListener('silenceIncomingCall', callService.silence);
}
