// ─── Jobs: every kind that the schedule can run ──────────────────────────────

import { DISCONNECT_SIGN_INS } from '../account/disconnectJob';
import { CLEAR_BOX, CLEAR_EXTENSION, DISCONNECT_HOLDER, REMOVE_FILE } from '../admin/cleanUps';
import { CALL_EFFECT } from '../calls/effects/effectJob';
import { MAIL_EMERGENCY } from '../calls/emergencyAlert';
import { FOLLOW_SWITCH } from '../calls/followSwitch';
import { DIAL_FAX } from '../fax/dialJob';
import { FILE_FAX } from '../fax/receiving';
import { ANNOUNCE_MEETING } from '../meetings/announceJob';
import { CLEAR_SITTING } from '../meetings/clearSitting';
import { SIGN_OUT_GUEST } from '../meetings/guests/dismissing';
import { RELEASE_MEETINGS } from '../meetings/leavers';
import { ALERT } from '../push/alertJob';
import { FILE_RECORDING } from '../recordings/filing';
import { MAIL_WEEKLY_REPORT } from '../reports/weeklyMail';
import { REVIEW_RING_BACKS } from '../ringBacks/review';
import { HAND_OVER_TEXT } from '../texts/handOver';
import { REFRESH_TEXT_LINES } from '../texts/lines';
import { MAIL_VOICEMAIL } from '../voicemail/email';
import type { JobKind } from './jobKind';

export const JOB_KINDS: JobKind<unknown>[] = [
  ALERT,
  ANNOUNCE_MEETING,
  CALL_EFFECT,
  CLEAR_BOX,
  CLEAR_EXTENSION,
  CLEAR_SITTING,
  DIAL_FAX,
  DISCONNECT_HOLDER,
  DISCONNECT_SIGN_INS,
  FILE_FAX,
  FILE_RECORDING,
  FOLLOW_SWITCH,
  HAND_OVER_TEXT,
  MAIL_EMERGENCY,
  MAIL_VOICEMAIL,
  MAIL_WEEKLY_REPORT,
  REFRESH_TEXT_LINES,
  RELEASE_MEETINGS,
  REMOVE_FILE,
  REVIEW_RING_BACKS,
  SIGN_OUT_GUEST,
];
