// ─── Account: taking ended sign-ins off the switch ───────────────────────────

import { millisecondsInWeek } from 'date-fns/constants';

import type { EndedSignIns } from '#domain/model/signIn';
import { hasEnded } from '#domain/signIns';
import { recordAppPresence } from '../calls/sipAccounts';
import type { JobKind } from '../jobs/jobKind';
import { dropFromMeetings } from '../meetings/leaving';
import { listSwitches } from '../switch/directory';
import { controlOf } from '../switch/switchControl';

interface Disconnection {
  userId: string;
  ended: EndedSignIns;
  accountIds: string[];
}

export const DISCONNECT_SIGN_INS: JobKind<Disconnection> = {
  name: 'disconnectSignIns',
  giveUpAfterMs: millisecondsInWeek,
  async run({ userId, ended, accountIds }) {
    const controls = (await listSwitches()).map(({ id }) => controlOf(id));
    const results = await Promise.allSettled([
      ...controls.flatMap((control) =>
        accountIds.flatMap((id) => [control.hangUpAccount(id), control.removeAccount(id)]),
      ),
      recordAppPresence(userId),
      dropFromMeetings(
        userId,
        ({ way, signedInAt, joinedAt }) =>
          way !== 'phone' && hasEnded(ended, signedInAt ?? joinedAt),
      ),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  },
};
