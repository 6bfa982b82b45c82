// ─── Functions: keeping a meeting’s guests up to date ────────────────────────

import { isDeepStrictEqual } from 'node:util';

import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { outlineOf } from '#domain/meetings/guests';
import { rowOf } from '../../core/database';
import { dismissAbsentGuests } from './dismissing';
import { copyOutlineToGuests } from './outlines';

export const meetingUpdated = onDocumentUpdated(
  { document: 'companies/{companyId}/meetings/{meetingId}', retry: true },
  async ({ params: place, data }) => {
    const isSame =
      data && isDeepStrictEqual(outlineOf(rowOf(data.before)), outlineOf(rowOf(data.after)));
    if (!isSame) await copyOutlineToGuests(place);
  },
);

export const tidyWaitingLists = onSchedule({ schedule: 'every 1 minutes', maxInstances: 1 }, () =>
  dismissAbsentGuests(Date.now()),
);
