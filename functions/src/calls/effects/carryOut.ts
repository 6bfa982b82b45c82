// ─── Call effects: doing each kind ───────────────────────────────────────────

import { applyChange } from '#domain/callFlow/engine/advance';
import type { Effect } from '#domain/callFlow/flow/effects';
import { dispatch } from '#domain/callFlow/routing/queue/dispatch';
import { withdrawMessage } from '#domain/callFlow/routing/recordings';
import { logFailure } from '../../core/log';
import { requeueAttempt } from '../../fax/dialling';
import { finishAttempt } from '../../fax/finishing';
import { fileIncomingFax } from '../../fax/receiving';
import type { JobKind } from '../../jobs/jobKind';
import { startMeeting } from '../../meetings/state';
import { sendAlert } from '../../push/send';
import { withSwitchboard } from '../../queues/switchboard';
import { fileRecording } from '../../recordings/filing';
import { logLostRecording } from '../../recordings/lost';
import { followCall } from '../../ringBacks/followCall';
import { withTrueLengths } from '../../switch/recordings';
import { controlOf } from '../../switch/switchControl';
import { markVoicemail } from '../../voicemail/marks';
import { storeVoicemail } from '../../voicemail/storeVoicemail';
import { transact } from '../store/transact';
import { wakeApps } from './wakeApps';

/** The switch keeps its copy until the box has one. With no copy left, the work was done before. */
async function fileMessage({
  callId,
  switchId,
  recording,
  details,
  onCallUserIds,
}: Extract<Effect, { kind: 'storeVoicemail' }>): Promise<void> {
  const file = await controlOf(switchId).readRecording(recording);
  if (!file) return;

  const wav = withTrueLengths(file);
  const voicemail = wav && (await storeVoicemail({ ...details, wav }, onCallUserIds));
  if (!voicemail && callId) {
    await transact(callId, (reader, call) =>
      applyChange(reader, call, Date.now(), (flow) => withdrawMessage(flow, details.id)),
    );
  }
  // The call may have been returned while its message was waiting to be stored.
  if (callId) await followCall(details.companyId, callId);
  await controlOf(switchId).removeRecording(recording);
}

function alertMissedCall(effect: Extract<Effect, { kind: 'alertMissedCall' }>): Promise<unknown> {
  const { userId, alert, callLogId, earlierAlerts, isOnCall } = effect;
  const occasion = earlierAlerts ? `call/${callLogId}/${earlierAlerts}` : `call/${callLogId}`;
  return sendAlert([userId], isOnCall ? null : 'missedCall', alert, occasion);
}

/** The modem's own words, for an operator whose trunk spoils faxes. */
async function logFaxError(callId: string, code: string): Promise<void> {
  logFailure('A fax failed', { code }, { callId });
}

/** `effectJob` carries out the effects that this one leads to. */
export async function carryOut(effect: Effect, effectJob: JobKind<Effect>): Promise<unknown> {
  switch (effect.kind) {
    case 'wakeUp':
      return wakeApps(effect.userIds, effect.wakeUp, effect.deviceId);
    case 'alertMissedCall':
      return alertMissedCall(effect);
    case 'storeVoicemail':
      return fileMessage(effect);
    case 'markVoicemail':
      return markVoicemail(effect.companyId, effect.voicemailId, effect.marks, effect.listener);
    case 'removeRecording':
      return controlOf(effect.switchId).removeRecording(effect.recording);
    case 'logLostRecording':
      return logLostRecording(effect.callId);
    case 'logFaxError':
      return logFaxError(effect.callId, effect.faxError);
    case 'fileRecording':
      return fileRecording(effect.recording);
    case 'fileFax':
      return fileIncomingFax(effect.fax);
    case 'finishFax':
      return finishAttempt(effect);
    case 'requeueFax':
      return requeueAttempt(effect.attempt);
    case 'startMeeting':
      return startMeeting(effect);
    case 'redirect':
      return controlOf(effect.switchId).redirect(effect.first, effect.second ?? undefined);
    case 'addToRing':
      return controlOf(effect.switchId).addToRing(effect.addition);
    case 'dispatch':
      return withSwitchboard(effectJob, (board) =>
        dispatch(board, effect.companyId, effect.agentIds),
      );
    case 'updateRingBack':
      return followCall(effect.companyId, effect.callId);
    case 'originate':
      return controlOf(effect.switchId).originate(effect.origination);
    case 'hangUp':
      return controlOf(effect.switchId).hangUp(effect.legId);
  }
}
