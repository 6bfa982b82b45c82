// ─── History: how Recent, voicemail and faxes are each searched ──────────────

import type { Query } from '../collection';
import type { CallLog } from '../model/call';
import type { Fax } from '../model/fax';
import type { User } from '../model/user';
import type { Voicemail } from '../model/voicemail';
import {
  callLogsWith,
  callLogsWithKey,
  faxesWith,
  faxesWithKey,
  voicemailsFrom,
  voicemailsWithKey,
} from '../queries/history';
import { lineGroups } from './sources';
import { voicemailWords } from './voicemailKeys';

export interface SearchedList<Row> {
  withKey(key: string): Query<Row>[];
  withNumbers(numbers: string[]): Query<Row>[];
  /** `text` is the row's own words, such as the name that it was stored with. */
  factsOf(row: Row): { number: string; text: string; at: number };
}

export function searchedCalls({ companyId, extensionId }: User): SearchedList<CallLog> {
  return {
    withKey: (key) => (extensionId ? [callLogsWithKey(companyId, extensionId, key)] : []),
    withNumbers: (numbers) => (extensionId ? [callLogsWith(companyId, extensionId, numbers)] : []),
    factsOf: (call) => ({
      number: call.remoteE164,
      text: call.remoteName ?? '',
      at: call.startedAt,
    }),
  };
}

export function searchedFaxes({ companyId, extensionId }: User): SearchedList<Fax> {
  return {
    withKey: (key) => (extensionId ? [faxesWithKey(companyId, extensionId, key)] : []),
    withNumbers: (numbers) => (extensionId ? [faxesWith(companyId, extensionId, numbers)] : []),
    factsOf: (fax) => ({ number: fax.remoteE164, text: '', at: fax.createdAt }),
  };
}

export function searchedVoicemails(companyId: string, boxIds: string[]): SearchedList<Voicemail> {
  return {
    withKey: (key) => lineGroups(boxIds).map((group) => voicemailsWithKey(companyId, group, key)),
    withNumbers: (numbers) =>
      lineGroups(boxIds, numbers.length).map((group) => voicemailsFrom(companyId, group, numbers)),
    factsOf: (voicemail) => ({
      number: voicemail.fromE164,
      text: voicemailWords(voicemail),
      at: voicemail.receivedAt,
    }),
  };
}
