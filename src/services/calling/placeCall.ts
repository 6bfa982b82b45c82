// ─── Calling: the one way to start a call ────────────────────────────────────

import { randomUUID } from 'expo-crypto';

import { readDialString } from '#domain/dialling';
import type { ActiveCall } from '#domain/model/call';
import type { TakeableCall } from '#domain/model/takeableCall';
import type { CallMode } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { Refusal } from '#domain/refusal';
import { SERVICE_CODES } from '#domain/switchContract/sipHeaders';
import { useCallStore } from '../../stores/callStore';
import { useNetworkStore } from '../../stores/networkStore';
import { askUser } from '../../stores/questionStore';
import { currentAccount } from '../../stores/sessionStore';
import { showFailure, showToast } from '../../stores/toastStore';
import { keysText } from '../../utils/postDial';
import { callEmergency } from '../ownDialler';
import { perform } from '../server';
import { dialThroughAccessNumber } from './carrierAccess';
import { canDial } from './machine/call';
import type { Dialled } from './machine/events';
import { dispatch, phoneState } from './phone';
import { callModeOf, requireVerifiedMobile } from './verifiedMobile';

function requireRoom(mode: CallMode): void {
  if (canDial(phoneState(), mode)) return;
  throw new Refusal('failed-precondition', 'Finish your current call first.');
}

function dial(details: Omit<Dialled, 'id'>): void {
  requireRoom(details.mode);
  dispatch({ type: 'dial', dialled: { ...details, id: randomUUID() } });
}

function offerCarrier(): Promise<boolean> {
  return askUser({
    title: 'You’re offline',
    detail:
      'VoIP needs the internet. Carrier mode uses your mobile network, and still shows your business number.',
    confirmLabel: 'Call by Carrier',
  });
}

async function dialOffline(number: string, postDial: string | null): Promise<void> {
  await dialThroughAccessNumber(currentAccount().user, number);
  if (postDial)
    showToast({ icon: 'keypad', title: `When they answer, key in ${keysText(postDial)}` });
}

async function callNumber(
  number: string,
  postDial: string | null,
  mode: CallMode,
): Promise<boolean> {
  const { online } = useNetworkStore.getState();
  if (!online && mode === 'voip' && !(await offerCarrier())) return false;
  if ((!online || mode === 'carrier') && !(await requireVerifiedMobile())) return false;

  if (online) dial({ number, postDial, mode, callerId: useCallStore.getState().callerId });
  else await dialOffline(number, postDial);
  return true;
}

function confirmDigits(e164: string, country: string): Promise<boolean> {
  return askUser({
    title: `Call ${displayNumber(e164, country)}?`,
    detail: 'That is what the letters spell on a keypad.',
    confirmLabel: 'Call',
  });
}

/** Takes a number as typed or stored, and shows its own errors. True once a call is under way. */
export async function placeCall(typedNumber: string, mode?: CallMode): Promise<boolean> {
  try {
    const { user, company } = currentAccount();
    const chosenMode = mode ?? callModeOf(user);
    const read = readDialString(typedNumber, company.country);

    switch (read.kind) {
      case 'invalid':
        throw new Refusal('invalid-argument', read.reason);
      case 'emergency':
        await callEmergency(read.number);
        return true;
      case 'extension':
      case 'service':
        return await callNumber(read.number, null, chosenMode);
      case 'external':
        if (read.isSpelled && !(await confirmDigits(read.e164, company.country))) return false;
        return await callNumber(read.e164, read.postDial ?? null, chosenMode);
    }
  } catch (error) {
    showFailure(error);
    return false;
  }
}

/** The desk leg ends only once the app's leg is up, so any failure here leaves the call as it was. */
export async function switchToMobile(deskCall: ActiveCall): Promise<void> {
  const { providerCallId, remoteE164, remoteName } = deskCall;
  requireRoom('voip');
  await perform('switchToMobile', { callId: providerCallId });
  dial({
    mode: 'voip',
    takeOver: { from: 'desk', code: SERVICE_CODES.pullCall },
    number: remoteE164,
    name: remoteName,
    switchCallId: providerCallId,
    server: deskCall,
  });
}

/** Takes a parked call or a teammate's ringing one. If two people try, the switch gives it to one. */
export async function takeCall(call: TakeableCall, from: 'park' | 'teammate'): Promise<void> {
  await dial({
    mode: 'voip',
    takeOver: { from, code: call.code },
    number: call.remoteE164,
    name: call.remoteName,
    switchCallId: call.callId,
  });
}
