// ─── Migrations: the step that leads to each format ──────────────────────────

import type { FORMATS } from '#domain/storedFormat';
import { addAccountExtensions } from './accountExtensions';
import { addAppPresence } from './appPresence';
import { addLastContacts, addPartyKeys } from './history';
import { carryOverEmails } from './jobs';
import { indexChats } from './chatIndexes';
import { numberMessages } from './messageNumbers';
import { linkQueueBoxes } from './queueBoxes';
import { renewSearchKeys } from './searchKeys';
import { addSortKeys } from './sortKeys';
import { respellTeamHandles } from './teamHandles';
import { unlistLeavers } from './unlistedLeavers';

/**
 * Runs while the company is in use, and more than once: it must leave migrated rows alone. A step
 * that can outlast one run keeps bookmarks, whose names start with `task`.
 */
type Step = (companyId: string, task: string) => Promise<void>;

export const STEPS: Record<Exclude<keyof typeof FORMATS, 'firstRelease'>, Step> = {
  sortKeys: addSortKeys,
  queueBoxes: linkQueueBoxes,
  unlistedLeavers: unlistLeavers,
  appPresence: addAppPresence,
  jobs: carryOverEmails,
  searchSpellings: renewSearchKeys,
  accountExtensions: addAccountExtensions,
  messageNumbers: numberMessages,
  teamHandles: respellTeamHandles,
  chatIndexes: indexChats,
  partyKeys: addPartyKeys,
  lastContacts: addLastContacts,
};
