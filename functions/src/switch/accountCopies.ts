// ─── Switch: keeping an account alike on both of its company’s switches ──────

import type { SipAccount } from '#domain/model/sipAccount';
import { staleAccountsOf, type SwitchState } from '#domain/model/switch';
import type { SwitchControl } from '#domain/switchContract/commands';
import { allOf } from '../core/allOf';
import { refTo } from '../core/database';
import { listSwitches, switchesOf } from './directory';
import { controlOf } from './switchControl';

type Account = Pick<SipAccount, 'id' | 'companyId'>;

/** The switch is sent the account afresh within a minute, or before it serves again. */
export async function markStale(switchId: string, accountId: string): Promise<void> {
  await refTo(staleAccountsOf(switchId), accountId).set({ id: accountId, at: Date.now() });
}

/** It fails only if no switch takes the change. */
export async function changeCopies(
  { id, companyId }: Account,
  change: (control: SwitchControl, isLinked: boolean) => Promise<void>,
): Promise<void> {
  const [serving, other] = await switchesOf(companyId);
  if (!other) return change(controlOf(serving.id), false);

  const tryOn = ({ id: switchId }: SwitchState): Promise<void> =>
    change(controlOf(switchId), true).catch(async (error: unknown) => {
      await markStale(switchId, id);
      throw error;
    });
  if (other.downSince) await markStale(other.id, id);
  const tries = (other.downSince ? [serving] : [serving, other]).map(tryOn);
  await Promise.allSettled(tries);
  await Promise.any(tries).catch(({ errors }: AggregateError) => Promise.reject(errors[0]));
}

export async function isRegisteredAnywhere({ id, companyId }: Account): Promise<boolean> {
  const [serving, other] = await switchesOf(companyId);
  if (await controlOf(serving.id).isRegistered(id)) return true;
  if (!other || other.downSince) return false;
  return controlOf(other.id)
    .isRegistered(id)
    .catch(() => false);
}

/** Hangs the accounts up and removes them. It fails while any switch is down, so a job can retry. */
export async function expelAccounts(accountIds: string[]): Promise<void> {
  const controls = (await listSwitches()).map(({ id }) => controlOf(id));
  const commands = controls.flatMap((control) =>
    accountIds.flatMap((id) => [control.hangUpAccount(id), control.removeAccount(id)]),
  );
  await allOf(commands);
}
