// ─── Call flow: the business number that a callee sees ───────────────────────

import { defaultCallerId, mayShowAsCallerId } from '../../callerId';
import { PHONE_NUMBERS } from '../../model/phoneNumber';
import { directNumbers, sharedNumbers } from '../../queries/directory';
import { Refusal } from '../../refusal';
import type { Flow } from '../flow';
import type { Dialler } from './dialler';

const NUMBERS_CONSIDERED = 50;

/** Refuses a number that is not the user's to show. With none asked for, gives their usual one. */
export async function chooseCallerId(
  { setup }: Flow,
  { user, extension }: Dialler,
  asked: string | null | undefined,
): Promise<string> {
  if (asked) {
    const number = await setup.find(PHONE_NUMBERS, asked);
    if (number && mayShowAsCallerId(number, user)) return asked;
    throw new Refusal('permission-denied', 'That caller ID is not one of yours. Choose another.');
  }

  const allowed = await Promise.all([
    setup.list(directNumbers(user.companyId, extension.id), NUMBERS_CONSIDERED),
    setup.list(sharedNumbers(user.companyId), NUMBERS_CONSIDERED),
  ]);
  const usual = defaultCallerId(allowed.flat(), user.preferences.callerId);
  if (usual) return usual.e164;
  throw new Refusal(
    'failed-precondition',
    'You have no business number to call from. Ask your admin to assign one.',
  );
}
