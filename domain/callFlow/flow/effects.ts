// ─── Call flow: work that follows once a change is stored ────────────────────

import type { AttemptResult, FaxAttempt, IncomingFax } from '../../fax/transmission';
import type { FinishedRecording } from '../../model/callRecording';
import type { Named } from '../../model/callEvent';
import type { Voicemail, VoicemailMarks } from '../../model/voicemail';
import type { Alert, WakeUp } from '../../push';
import type { Origination, Redirect, RingAddition } from '../../switchContract/commands';

type MessageDetails = Pick<
  Voicemail,
  'id' | 'companyId' | 'boxId' | 'fromE164' | 'fromName' | 'receivedAt'
>;

type Work =
  /** With `deviceId`, the users' other devices sleep on. */
  | { kind: 'wakeUp'; userIds: string[]; deviceId?: string; wakeUp: WakeUp }
  | {
      kind: 'alertMissedCall';
      userId: string;
      alert: Alert;
      callLogId: string;
      earlierAlerts?: number;
      isOnCall?: boolean;
    }
  /** One that was stored before 0.2.0 has no `callId`. */
  | {
      kind: 'storeVoicemail';
      callId?: string;
      recording: string;
      details: MessageDetails;
      onCallUserIds?: string[];
    }
  | {
      kind: 'markVoicemail';
      companyId: string;
      voicemailId: string;
      marks: VoicemailMarks;
      listener?: Named;
    }
  | { kind: 'removeRecording'; recording: string }
  | { kind: 'logLostRecording'; callId: string }
  | { kind: 'logFaxError'; callId: string; faxError: string }
  | { kind: 'fileRecording'; recording: FinishedRecording }
  | { kind: 'fileFax'; fax: IncomingFax }
  | ({ kind: 'finishFax' } & AttemptResult)
  | { kind: 'requeueFax'; attempt: FaxAttempt }
  | { kind: 'startMeeting'; companyId: string; meetingId: string }
  | { kind: 'redirect'; callId: string; first: Redirect; second: Redirect | null }
  | { kind: 'addToRing'; addition: RingAddition }
  /** Offers waiting callers to those of these queue agents who are free. */
  | { kind: 'dispatch'; companyId: string; agentIds: string[] }
  | { kind: 'updateRingBack'; companyId: string; callId: string }
  | { kind: 'originate'; origination: Origination }
  | { kind: 'hangUp'; legId: string };

/**
 * Each is tried until it succeeds (a wake-up, until the ring ends), so it must be safe to repeat.
 * It is given its call's `switchId` as it is stored.
 */
export type Effect = Work & { switchId?: string };
