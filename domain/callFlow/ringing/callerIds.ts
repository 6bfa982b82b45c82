// ─── Call flow: the business number that a callee sees ───────────────────────

import { defaultCallerId, fallbackEmergencyNumber, mayShowAsCallerId } from '../../callerId';
import { PHONE_NUMBERS, type PhoneNumber } from '../../model/phoneNumber';
import { directNumbers, sharedNumbers } from '../../queries/directory';
import { Refusal } from '../../refusal';
import { companyOf, type Flow } from '../flow/flow';
import type { Dialler } from './dialler';

const NUMBERS_CONSIDERED = 50;

/** The user's own numbers, then the company's. */
async function allowedNumbers(
  { setup }: Flow,
  { user, extension }: Dialler,
): Promise<PhoneNumber[]> {
  const lists = await Promise.all([
    setup.list(directNumbers(user.companyId, extension.id), NUMBERS_CONSIDERED),
    setup.list(sharedNumbers(user.companyId), NUMBERS_CONSIDERED),
  ]);
  return lists.flat();
}

/** Refuses a number that is not the user's to show. With none asked for, gives their usual one. */
export async function chooseCallerId(
  flow: Flow,
  dialler: Dialler,
  asked: string | null | undefined,
): Promise<string> {
  const { user } = dialler;
  if (asked) {
    const number = await flow.setup.find(PHONE_NUMBERS, asked);
    if (number && mayShowAsCallerId(number, user)) return asked;
    throw new Refusal('permission-denied', 'That caller ID is not one of yours. Choose another.');
  }

  const usual = defaultCallerId(await allowedNumbers(flow, dialler), user.preferences.callerId);
  if (usual) return usual.e164;
  throw new Refusal(
    'failed-precondition',
    'You have no business number to call from. Ask your admin to assign one.',
  );
}

/** For a call that a menu, a queue or a rota sends out. */
export async function companyCallerId({ setup, call }: Flow): Promise<string> {
  const [number] = await setup.list(sharedNumbers(call.companyId), 1);
  if (number) return number.e164;
  throw new Refusal('failed-precondition', 'The company has no shared number to call from.');
}

/** Empty when the company has nothing fit to show, and then the switch shows its own number. */
export async function chooseEmergencyCallerId(flow: Flow, dialler: Dialler): Promise<string> {
  const { emergency } = await companyOf(flow);
  return (emergency ?? fallbackEmergencyNumber(await allowedNumbers(flow, dialler)))?.e164 ?? '';
}
