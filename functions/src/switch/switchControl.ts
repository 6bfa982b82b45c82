// ─── Switch: every command that the server can give ──────────────────────────

import type { SwitchControl } from '#domain/switchContract/commands';
import { isRegistered, putAccount, removeAccount } from './accounts';
import { conferenceSize, muteInConference } from './conferences';
import { putEmergencyPlan, setMessageLamp } from './deskServices';
import { undeliveredEvents, removeUndeliveredEvent } from './undeliveredEvents';
import { addToRing, hangUp, hangUpAccount, liveLegIds, originate, redirect } from './legs';
import { readRecording, removeRecording, streamRecording } from './recordings';
import { readRestorePoint, writeRestorePoint } from './restorePoints';

/** Each throws an `unavailable` Refusal while the switch is down. */
export const switchControl: SwitchControl = {
  putAccount,
  removeAccount,
  readRestorePoint,
  writeRestorePoint,
  isRegistered,
  setMessageLamp,
  putEmergencyPlan,
  originate,
  redirect,
  addToRing,
  hangUp,
  hangUpAccount,
  liveLegIds,
  conferenceSize,
  muteInConference,
  readRecording,
  streamRecording,
  removeRecording,
  undeliveredEvents,
  removeUndeliveredEvent,
};
