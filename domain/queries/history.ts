// ─── Queries: what has passed with some numbers, newest first ────────────────

import { narrowed, type Query } from '../collection';
import type { CallLog } from '../model/call';
import type { CallRecord } from '../model/callRecord';
import type { Fax } from '../model/fax';
import { lastContactsOf, notesOf, type LastContact, type Note } from '../model/history';
import type { Voicemail } from '../model/voicemail';
import { recordsOfCompany } from './callRecords';
import { recentCalls } from './calls';
import { faxesOfExtension } from './fax';
import { voicemailsInBoxes } from './voicemail';

export function callLogsWith(
  companyId: string,
  extensionId: string,
  numbers: string[],
): Query<CallLog> {
  return narrowed(recentCalls(companyId, extensionId), ['remoteE164', 'in', numbers]);
}

export function callLogsWithKey(
  companyId: string,
  extensionId: string,
  key: string,
): Query<CallLog> {
  return narrowed(recentCalls(companyId, extensionId), ['searchKeys', 'array-contains', key]);
}

export function voicemailsFrom(
  companyId: string,
  boxIds: string[],
  numbers: string[],
): Query<Voicemail> {
  return narrowed(voicemailsInBoxes(companyId, boxIds), ['fromE164', 'in', numbers]);
}

export function voicemailsWithKey(
  companyId: string,
  boxIds: string[],
  key: string,
): Query<Voicemail> {
  return narrowed(voicemailsInBoxes(companyId, boxIds), ['searchKeys', 'array-contains', key]);
}

export function faxesWith(companyId: string, extensionId: string, numbers: string[]): Query<Fax> {
  return narrowed(faxesOfExtension(companyId, extensionId), ['remoteE164', 'in', numbers]);
}

export function faxesWithKey(companyId: string, extensionId: string, key: string): Query<Fax> {
  return narrowed(faxesOfExtension(companyId, extensionId), ['searchKeys', 'array-contains', key]);
}

/** Only admins may run this one. Others ask for their queues' and boxes' records. */
export function recordsWith(companyId: string, numbers: string[]): Query<CallRecord> {
  return narrowed(
    recordsOfCompany(companyId),
    ['kind', '==', 'voice'],
    ['outsideE164', 'in', numbers],
  );
}

export function queueRecordsWith(
  companyId: string,
  queueIds: string[],
  numbers: string[],
): Query<CallRecord> {
  return narrowed(recordsWith(companyId, numbers), ['queueId', 'in', queueIds]);
}

export function boxRecordsWith(
  companyId: string,
  boxIds: string[],
  numbers: string[],
): Query<CallRecord> {
  return narrowed(recordsWith(companyId, numbers), ['boxId', 'in', boxIds]);
}

export function notesAbout(companyId: string, numbers: string[]): Query<Note> {
  return {
    from: notesOf(companyId),
    where: [['number', 'in', numbers]],
    orderBy: [['writtenAt', 'desc']],
  };
}

export function lastContactsWith(companyId: string, numbers: string[]): Query<LastContact> {
  return {
    from: lastContactsOf(companyId),
    where: [['number', 'in', numbers]],
    orderBy: [['at', 'desc']],
  };
}
