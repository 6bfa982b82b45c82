// ─── API: which callable function carries an operation ───────────────────────

import type { OperationName } from './catalogue';

/** Operations that are deployed as callables of their own name. */
const DEDICATED_CALLABLES = [
  'startCarrierCall',
  'switchToMobile',
  'sendFax',
  'previewFax',
  'joinConference',
  'setMeetingE2ee',
] as const satisfies OperationName[];

/** Somebody in a call or a meeting is waiting for these. */
const IN_CALL: OperationName[] = [
  'openLine',
  'controlCall',
  'findMeeting',
  'leaveMeeting',
  'muteAttendee',
  'muteEverybody',
  'removeAttendee',
  'answerGuests',
];

/** These keep a processor busy for seconds. */
const HEAVY: OperationName[] = [
  'convertAudio',
  'convertVoiceNote',
  'copyFile',
  'readSpreadsheet',
  'previewImport',
  'importPeople',
  'previewCustomerImport',
  'importCustomers',
  'exportCustomers',
];

export type DedicatedCallable = (typeof DEDICATED_CALLABLES)[number];
export type SharedCallable = 'perform' | 'performInCall' | 'performHeavy';

/** Whatever is not listed shares `perform`, so that a rarely used screen meets a warm instance. */
export function callableFor(name: string): DedicatedCallable | SharedCallable {
  const isNamed = (listed: OperationName): boolean => listed === name;
  if (IN_CALL.some(isNamed)) return 'performInCall';
  if (HEAVY.some(isNamed)) return 'performHeavy';
  return DEDICATED_CALLABLES.find(isNamed) ?? 'perform';
}

/** A shared callable is also told which operation is meant. */
export function callableData(name: OperationName, input: unknown): unknown {
  return callableFor(name) === name ? input : { name, input };
}
