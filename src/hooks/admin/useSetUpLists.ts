// ─── Hooks: the lists that make up a company's set-up ────────────────────────

import type { Named } from '#domain/admin/destinationKinds';
import type { Identified, Query } from '#domain/collection';
import type { Greeting, MusicOnHold } from '#domain/model/audio';
import type { AutoReceptionist, Queue } from '#domain/model/callHandling';
import type { Change } from '#domain/model/change';
import type { PhoneNumber } from '#domain/model/phoneNumber';
import type { VoicemailBox } from '#domain/model/voicemail';
import { displayNumber } from '#domain/phoneDisplay';
import {
  companyNumbers,
  holdMusicByName,
  latestChanges,
  queuesByName,
  receptionistsByName,
  sharedBoxesByName,
} from '#domain/queries/admin';
import { greetingsOwnedBy } from '#domain/queries/voicemail';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useSearchedList } from '../data/useSearchedList';

function nameOf({ name }: Named): string {
  return name;
}

/** A number is found however it is typed: with spaces, without, or with its country code. */
function spellingsOf({ e164, country, label }: PhoneNumber): string {
  return `${label} ${e164} ${displayNumber(e164, country).replace(/\D/g, '')}`;
}

function useCompanyList<Row extends Identified>(
  queryOf: (companyId: string) => Query<Row>,
  textOf: (row: NoInfer<Row>) => string,
  search: string,
): LiveRows<Row> {
  return useSearchedList({ all: queryOf(useAccount().company.id), textOf }, search);
}

export function useCompanyNumbers(search: string = ''): LiveRows<PhoneNumber> {
  return useCompanyList(companyNumbers, spellingsOf, search);
}

export function useReceptionists(search: string = ''): LiveRows<AutoReceptionist> {
  return useCompanyList(receptionistsByName, nameOf, search);
}

export function useQueues(search: string = ''): LiveRows<Queue> {
  return useCompanyList(queuesByName, nameOf, search);
}

export function useSharedBoxes(search: string = ''): LiveRows<VoicemailBox> {
  return useCompanyList(sharedBoxesByName, nameOf, search);
}

export function useCompanyGreetings(search: string = ''): LiveRows<Greeting> {
  return useCompanyList((companyId) => greetingsOwnedBy(companyId, companyId), nameOf, search);
}

export function useHoldMusic(search: string = ''): LiveRows<MusicOnHold> {
  return useCompanyList(holdMusicByName, nameOf, search);
}

export function useChanges(): LiveRows<Change> {
  return useLiveList(latestChanges(useAccount().company.id));
}
