// ─── Queries: what has passed with some numbers, newest first ────────────────

import type { Filter, Query } from '../collection';
import type { CallLog } from '../model/call';
import type { CallRecord } from '../model/callRecord';
import type { Fax } from '../model/fax';
import { lastContactsOf, notesOf, type LastContact, type Note } from '../model/history';
import type { Voicemail } from '../model/voicemail';
import { recordsOfCompany } from './callRecords';
import { recentCalls } from './calls';
import { faxesOfExtension } from './fax';
import { voicemailsInBoxes } from './voicemail';

/** Neither end is included. */
export type NumberRange = [after: string, before: string];

function narrowed<Row>(query: Query<Row>, ...filters: Filter<Row>[]): Query<Row> {
  return { ...query, where: [...(query.where ?? []), ...filters] };
}

function byNumber<Row>(
  query: Query<Row>,
  field: keyof Row & string,
  [after, before]: NumberRange,
): Query<Row> {
  return {
    ...narrowed(query, [field, '>', after], [field, '<', before]),
    orderBy: [[field, 'asc']],
  };
}

export function callLogsWith(
  companyId: string,
  extensionId: string,
  numbers: string[],
): Query<CallLog> {
  return narrowed(recentCalls(companyId, extensionId), ['remoteE164', 'in', numbers]);
}

export function callLogsInRange(
  companyId: string,
  extensionId: string,
  range: NumberRange,
): Query<CallLog> {
  return byNumber(recentCalls(companyId, extensionId), 'remoteE164', range);
}

export function voicemailsFrom(
  companyId: string,
  boxIds: string[],
  numbers: string[],
): Query<Voicemail> {
  return narrowed(voicemailsInBoxes(companyId, boxIds), ['fromE164', 'in', numbers]);
}

export function voicemailsInRange(
  companyId: string,
  boxIds: string[],
  range: NumberRange,
): Query<Voicemail> {
  return byNumber(voicemailsInBoxes(companyId, boxIds), 'fromE164', range);
}

export function faxesWith(companyId: string, extensionId: string, numbers: string[]): Query<Fax> {
  return narrowed(faxesOfExtension(companyId, extensionId), ['remoteE164', 'in', numbers]);
}

export function faxesInRange(
  companyId: string,
  extensionId: string,
  range: NumberRange,
): Query<Fax> {
  return byNumber(faxesOfExtension(companyId, extensionId), 'remoteE164', range);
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
