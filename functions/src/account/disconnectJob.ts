// ─── Account: taking ended sign-ins off the switch ───────────────────────────

import { millisecondsInWeek } from 'date-fns/constants';

import type { EndedSignIns } from '#domain/model/signIn';
import { hasEnded } from '#domain/signIns';
import { recordAppPresence } from '../calls/sipAccounts';
import { allOf } from '../core/allOf';
import type { JobKind } from '../jobs/jobKind';
import { dropFromMeetings } from '../meetings/leaving';
import { expelAccounts } from '../switch/accountCopies';

interface Disconnection {
  userId: string;
  ended: EndedSignIns;
  accountIds: string[];
}

export const DISCONNECT_SIGN_INS: JobKind<Disconnection> = {
  name: 'disconnectSignIns',
  giveUpAfterMs: millisecondsInWeek,
  async run({ userId, ended, accountIds }) {
    await allOf([
      expelAccounts(accountIds),
      recordAppPresence(userId),
      dropFromMeetings(
        userId,
        ({ way, signedInAt, joinedAt }) =>
          way !== 'phone' && hasEnded(ended, signedInAt ?? joinedAt),
      ),
    ]);
  },
};
