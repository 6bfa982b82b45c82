// ─── Call features: spending a one-time code at the access number ────────────

import { millisecondsInHour } from 'date-fns/constants';

import { ACCESS_CODES, accessCodeSalt } from '../../model/mobileCodes';
import type { User } from '../../model/user';
import { usersWithMobile } from '../../queries/calls';
import type { Flow } from '../flow/flow';
import { countGuess } from '../flow/guesses';
import type { Leg } from '../state/call';

const GUESSES = { attempts: 5, windowMs: millisecondsInHour };
/** Colleagues can share a mobile, such as one for whoever is on duty. */
const SHARERS_CONSIDERED = 10;

async function spendCode(flow: Flow, leg: Leg, user: User, code: string): Promise<boolean> {
  const [stored, hash] = await Promise.all([
    flow.setup.find(ACCESS_CODES, user.id),
    flow.setup.hashCode(code, accessCodeSalt(user)),
  ]);
  const match = stored?.codes.find(({ codeHash }) => codeHash === hash);
  if (!stored || !match || match.spentBy || match.expiresAt <= flow.at) return false;

  const codes = stored.codes.map((each) => (each === match ? { ...each, spentBy: leg.id } : each));
  flow.writes.push({ collection: ACCESS_CODES, id: user.id, row: { codes } });
  return true;
}

/** Uses the code up, and gives the user whose it was. It works only from their verified mobile. */
export async function redeemAccessCode(
  flow: Flow,
  leg: Leg,
  code: string,
): Promise<User | undefined> {
  const { companyId } = flow.call;
  const mobileNumber = leg.party.number;
  if (!mobileNumber) return undefined;

  const users = await flow.setup.list(usersWithMobile(companyId, mobileNumber), SHARERS_CONSIDERED);
  if (users.length === 0) return undefined;

  const limit = { key: `accessCode:${companyId}:${mobileNumber}`, ...GUESSES };
  const owner = await countGuess(flow, limit, async () => {
    for (const user of users) if (await spendCode(flow, leg, user, code)) return user;
    return undefined;
  });
  return owner === 'locked' ? undefined : owner;
}
