// ─── Calls: giving one switch all that it keeps for an account ───────────────

import { COMPANIES, type Company } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { SIP_ACCOUNTS, type SipAccount } from '#domain/model/sipAccount';
import { staleAccountsOf } from '#domain/model/switch';
import { USERS } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { hasStandby, switchIdsOf } from '#domain/switches';
import { isConflict } from '../core/conflicts';
import { findRow, toFirestoreQuery } from '../core/database';
import { logFailure } from '../core/log';
import { controlOf } from '../switch/switchControl';
import { lightLamp } from '../voicemail/messageLamp';
import { putEmergencyPlanOf } from './emergencyPlan';

/** A page is sent all at once, and the switch has calls to carry meanwhile. */
export const ACCOUNTS_AT_ONCE = 10;

/** It is safe to repeat. */
export async function provision(
  switchId: string,
  account: SipAccount,
  company: Company,
): Promise<void> {
  const control = controlOf(switchId);
  await control.putAccount({ ...account, isLinked: hasStandby(company) });
  if (account.kind === 'app') return;

  await putEmergencyPlanOf(company, control);
  const extensionId = (await findRow(USERS, account.userId))?.extensionId;
  const extension = extensionId && (await findRow(extensionsOf(company.id), extensionId));
  if (extension) await lightLamp(extension, control);
}

/**
 * False if the account's company is not on this switch. One account that the switch rejects must
 * not hold up the rest. A switch that is down does.
 */
export async function provisionIfHeld(switchId: string, account: SipAccount): Promise<boolean> {
  const company = await findRow(COMPANIES, account.companyId);
  if (!company || !switchIdsOf(company).includes(switchId)) return false;

  await provision(switchId, account, company).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    logFailure('Restoring a SIP account failed', error, { accountId: account.id });
  });
  return true;
}

async function refresh(switchId: string, accountId: string): Promise<void> {
  const account = await findRow(SIP_ACCOUNTS, accountId);
  const isHeld = account && (await provisionIfHeld(switchId, account));
  if (!isHeld) await controlOf(switchId).removeAccount(accountId);
}

export async function refreshStaleAccounts(
  switchId: string,
  deadline: number = Infinity,
): Promise<void> {
  const page = toFirestoreQuery({ from: staleAccountsOf(switchId) }).limit(ACCOUNTS_AT_ONCE);
  while (Date.now() < deadline) {
    const { docs: marks } = await page.get();
    if (marks.length === 0) return;

    await Promise.all(
      marks.map(async ({ id, ref, updateTime }) => {
        await refresh(switchId, id);
        // A mark that was made again meanwhile stays, for the next page.
        await ref.delete({ lastUpdateTime: updateTime }).catch((error: unknown) => {
          if (!isConflict(error)) throw error;
        });
      }),
    );
  }
}
