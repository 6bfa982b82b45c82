// ─── Operator: choosing a company’s home and standby switches ────────────────

import { inGroupsOf } from '#domain/admin/groups';
import { COMPANIES, type Company } from '#domain/model/company';
import type { SipAccount } from '#domain/model/sipAccount';
import { accountsOfCompany } from '#domain/queries/switches';
import { isInService, switchIdsOf } from '#domain/switches';
import { callsOn, findOpenCalls } from '../../src/calls/openCalls';
import { ACCOUNTS_AT_ONCE, provision, refreshStaleAccounts } from '../../src/calls/provisioning';
import { refTo } from '../../src/core/database';
import { findAllRows } from '../../src/core/pages';
import { markStale } from '../../src/switch/accountCopies';
import { listSwitches } from '../../src/switch/directory';
import { controlOf } from '../../src/switch/switchControl';
import { companyWithId } from '../input';
import { switchNamed } from './survey';

interface MoveOptions {
  home: string;
  standby?: string;
  force?: boolean;
}

async function forEachAccount(
  accounts: SipAccount[],
  work: (account: SipAccount) => Promise<void>,
): Promise<void> {
  for (const group of inGroupsOf(ACCOUNTS_AT_ONCE, accounts)) await Promise.all(group.map(work));
}

function missingFrom(accounts: SipAccount[], others: SipAccount[]): SipAccount[] {
  const ids = new Set(accounts.map(({ id }) => id));
  return others.filter(({ id }) => !ids.has(id));
}

async function isRegisteredOn(switchIds: string[], accountId: string): Promise<boolean> {
  const answers = await Promise.all(switchIds.map((id) => controlOf(id).isRegistered(accountId)));
  return answers.includes(true);
}

/** Apps find their new switch by themselves. A desk phone knows only what was typed into it. */
async function requireNothingLeftOn(
  leftId: string,
  moved: Company,
  accounts: SipAccount[],
): Promise<void> {
  const advice = `Keep ${leftId} as the standby until then, or use --force.`;
  if (callsOn(leftId, await findOpenCalls()).some(({ companyId }) => companyId === moved.id)) {
    throw new Error(`its calls on ${leftId} must end first. ${advice}`);
  }
  await forEachAccount(accounts, async ({ id, kind }) => {
    if (kind !== 'desk' || !(await isRegisteredOn([leftId], id))) return;
    if (await isRegisteredOn(switchIdsOf(moved), id)) return;
    throw new Error(`its desk phones on ${leftId} must be given their new server first. ${advice}`);
  });
}

export async function moveCompany(companyId: string, options: MoveOptions): Promise<void> {
  const [company, switches] = await Promise.all([companyWithId(companyId), listSwitches()]);
  const chosen = [options.home, options.standby ?? []]
    .flat()
    .map((name) => switchNamed(name, switches));
  const switchIds = chosen.map(({ id }) => id);
  if (switchIds[0] === switchIds[1]) throw new Error('the standby must be another switch.');
  const unfit = chosen.find((each) => !isInService(each));
  if (unfit) throw new Error(`${unfit.id} is not in service. See 'switches'.`);

  const moved = { ...company, switchIds };
  const left = switches.filter(
    (each) => switchIdsOf(company).includes(each.id) && !chosen.includes(each),
  );
  const accounts = await findAllRows(accountsOfCompany(company.id));
  for (const { id, downSince } of left) {
    if (!downSince && !options.force) await requireNothingLeftOn(id, moved, accounts);
  }

  // The accounts go first, so that the company is never served by a switch that lacks them.
  for (const id of switchIds)
    await forEachAccount(accounts, (account) => provision(id, account, moved));
  await refTo(COMPANIES, company.id).update({ switchIds, switchesChangedAt: Date.now() });

  const latest = await findAllRows(accountsOfCompany(company.id));
  const [added, revoked] = [missingFrom(accounts, latest), missingFrom(latest, accounts)];
  for (const target of [...chosen, ...left]) {
    const stale = [...added, ...(left.includes(target) ? accounts : revoked)];
    await forEachAccount(stale, ({ id }) => markStale(target.id, id));
    if (!target.downSince) await refreshStaleAccounts(target.id);
  }
  const standby = switchIds[1] ? `${switchIds[1]} as its standby` : 'no standby';
  console.log(`${company.name} has ${switchIds[0]} as its home, and ${standby}.`);
}
