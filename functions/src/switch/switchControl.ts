// ─── Switch: every command that the server can give ──────────────────────────

import type { SwitchControl } from '../../../domain/switchContract/commands';
import { isRegistered, putAccount, removeAccount } from './accounts';
import { conferenceSize, muteInConference } from './conferences';
import { keptEvents, readRecording, removeKeptEvent, removeRecording } from './keptFiles';
import { hangUp, liveLegIds, originate, redirect } from './legs';

/** Each throws an `unavailable` Refusal while the switch is down. */
export const switchControl: SwitchControl = {
  putAccount,
  removeAccount,
  isRegistered,
  originate,
  redirect,
  hangUp,
  liveLegIds,
  conferenceSize,
  muteInConference,
  readRecording,
  removeRecording,
  keptEvents,
  removeKeptEvent,
};
