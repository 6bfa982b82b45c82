// ─── Meetings: clearing what a sitting leaves behind ─────────────────────────

import { millisecondsInWeek } from 'date-fns/constants';

import { mutedCallersOf, signalsOf, type MeetingPlace } from '#domain/model/meeting';
import { database } from '../core/database';
import { inBatches } from '../core/inBatches';
import type { JobKind } from '../jobs/jobKind';
import { dismissGuestsOfSitting } from './guests/dismissing';
import { deleteRoomMessages } from './roomMessages';

/** A retry may come during the next sitting, which began after `endedAt`. */
type CleanUp = (place: MeetingPlace, endedAt: number) => Promise<unknown>;

const CLEAN_UPS: Record<string, CleanUp> = {
  guests: dismissGuestsOfSitting,
  mutedCallers: (place) =>
    database.recursiveDelete(database.collection(mutedCallersOf(place).path)),
  messages: deleteRoomMessages,
  signals: (place) => database.recursiveDelete(database.collection(signalsOf(place).path)),
};

interface EndedSitting extends MeetingPlace {
  endedAt: number;
  /** The clean-ups that failed, which alone are tried again. */
  failed?: string[];
}

export const CLEAR_SITTING: JobKind<EndedSitting> = {
  name: 'clearSitting',
  giveUpAfterMs: millisecondsInWeek,
  async run({ endedAt, failed: names = Object.keys(CLEAN_UPS), ...place }) {
    const failed = await inBatches('Clearing up after a meeting', names, async (name) =>
      CLEAN_UPS[name]?.(place, endedAt),
    );
    return failed.length > 0 ? { left: { ...place, endedAt, failed } } : undefined;
  },
};
