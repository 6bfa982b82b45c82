// ─── Calling: joins the call machine to the session, pushes and the network ───

// Calls and meetings use WebRTC's globals, which a phone has only once this has run.
import './device/webrtc';

import { AppState } from 'react-native';

import { callUuid } from '#domain/callUuid';
import type { WakeUp } from '#domain/push';
import { appServices } from '../../config/appServices';
import { useNetworkStore } from '../../stores/networkStore';
import { useSessionStore } from '../../stores/sessionStore';
import { deviceId } from '../deviceId';
import { perform } from '../server';
import { beforeSignOut } from '../session/session';
import { restockCarrierAccess } from './carrierAccess';
import { systemCalls } from './device/systemCalls';
import {
  alignLine,
  checkLine,
  closeLine,
  reconnectLine,
  renewLine,
  resumeLine,
} from './deviceLine';
import { mirrorCallsOnDevice } from './mirrorOnDevice';
import { addPerformer, dispatch, phoneState } from './phone';
import { performOnServer, watchServerCalls } from './serverCalls';

let stopWatchingServer: (() => void) | undefined;

function restock(): void {
  const user = useSessionStore.getState().account?.user;
  // It is tried again whenever the app comes to the front or back online.
  if (user?.extensionId) restockCarrierAccess(user).catch(() => undefined);
}

function followSession(): void {
  useSessionStore.subscribe(({ phase, account }, before) => {
    const user = account?.user;
    const hasNewExtension = user?.extensionId !== before.account?.user.extensionId;

    if (hasNewExtension) {
      stopWatchingServer?.();
      stopWatchingServer = user?.extensionId
        ? watchServerCalls(user.companyId, user.extensionId)
        : undefined;
    }
    if (hasNewExtension || phase !== before.phase) {
      alignLine();
    } else if (account?.company.switchesChangedAt !== before.account?.company.switchesChangedAt) {
      renewLine();
    }
    if (hasNewExtension || user?.mobileNumber !== before.account?.user.mobileNumber) restock();
  });

  beforeSignOut(async () => {
    closeLine();
    await perform('closeLine', { deviceId: await deviceId() });
  });
}

function followNetwork(): void {
  useNetworkStore.subscribe(({ online, transport }, before) => {
    const moved = before.transport !== null && transport !== before.transport;
    if (!online || (before.online && !moved)) return;
    reconnectLine();
    restock();
  });

  AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    checkLine();
    restock();
  });
}

function wake({ callId, callerNumber, callerName }: WakeUp): void {
  const id = callUuid(callId);
  const arrival = { id, switchCallId: callId, number: callerNumber, name: callerName || null };
  dispatch({ type: 'woken', arrival });
  // An iPhone rings for every wake-up, also one that the machine has no use for.
  if (!phoneState().calls.some((call) => call.id === id)) systemCalls.end(id);
}

export function startCalling(): void {
  // If this fails, the line opens once the user is known.
  resumeLine().catch(() => undefined);
  addPerformer(performOnServer);
  addPerformer((effect) => effect.do === 'checkLine' && checkLine());
  mirrorCallsOnDevice();
  followSession();
  followNetwork();
  appServices().pushService.onReceive((push) => push.kind === 'wakeUp' && wake(push.wakeUp));
}
