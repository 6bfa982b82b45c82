// ─── Hooks: the lists that make up a company's set-up ────────────────────────

import type { Greeting, MusicOnHold } from '#domain/model/audio';
import type { AutoReceptionist, Queue } from '#domain/model/callHandling';
import type { Change } from '#domain/model/change';
import type { PhoneNumber } from '#domain/model/phoneNumber';
import type { Rota } from '#domain/model/rota';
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
import { rotasByName } from '#domain/queries/rotas';
import { greetingsOwnedBy } from '#domain/queries/voicemail';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useNamedList } from '../data/useNamedList';
import { useSearchedList } from '../data/useSearchedList';

/** A number is found however it is typed: with spaces, without, or with its country code. */
function spellingsOf({ e164, country, label }: PhoneNumber): string {
  return `${label} ${e164} ${displayNumber(e164, country).replace(/\D/g, '')}`;
}

export function useCompanyNumbers(search: string = ''): LiveRows<PhoneNumber> {
  return useSearchedList(
    { all: companyNumbers(useAccount().company.id), textOf: spellingsOf },
    search,
  );
}

export function useReceptionists(search: string = ''): LiveRows<AutoReceptionist> {
  return useNamedList(receptionistsByName(useAccount().company.id), search);
}

export function useQueues(search: string = ''): LiveRows<Queue> {
  return useNamedList(queuesByName(useAccount().company.id), search);
}

export function useRotas(search: string = ''): LiveRows<Rota> {
  return useNamedList(rotasByName(useAccount().company.id), search);
}

export function useSharedBoxes(search: string = ''): LiveRows<VoicemailBox> {
  return useNamedList(sharedBoxesByName(useAccount().company.id), search);
}

export function useCompanyGreetings(search: string = ''): LiveRows<Greeting> {
  const { company } = useAccount();
  return useNamedList(greetingsOwnedBy(company.id, company.id), search);
}

export function useHoldMusic(search: string = ''): LiveRows<MusicOnHold> {
  return useNamedList(holdMusicByName(useAccount().company.id), search);
}

export function useChanges(): LiveRows<Change> {
  return useLiveList(latestChanges(useAccount().company.id));
}
