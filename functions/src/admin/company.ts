// ─── Admin: the company's own settings ───────────────────────────────────────

import { ceilingOf, overCeiling } from '#domain/ceilings';
import { POLICY_CAPS } from '#domain/destinationPolicy';
import { COMPANIES, type Company, type DestinationPolicy } from '#domain/model/company';
import { refTo, requireRow } from '../core/database';
import { makeChange, type Actor } from './changeLog';
import { editText, type FieldNames } from './changeText';
import { companyOf } from './lookups';

type Details = Pick<Company, 'name' | 'timeZone'>;

export async function changeCompany(
  actor: Actor,
  changes: Partial<Company>,
  describe: (before: Company) => string | null,
): Promise<void> {
  await makeChange(actor, 'company', async ({ companyId, transaction }) => {
    const before = await requireRow('company', COMPANIES, companyId, transaction);
    transaction.update(refTo(COMPANIES, companyId), changes);
    return { summary: describe(before) };
  });
}

export function saveCompanyDetails({ name, timeZone }: Details, admin: Actor): Promise<void> {
  return changeCompany(admin, { name, timeZone }, (before) =>
    editText<Details>(
      'the company details',
      before,
      { name, timeZone },
      { name: `now named ${name}`, timeZone: `now on ${timeZone} time` },
    ),
  );
}

export async function saveDestinationPolicy(
  policy: DestinationPolicy,
  admin: Actor,
): Promise<void> {
  const company = await companyOf(admin);
  const tooHigh = POLICY_CAPS.find((cap) => policy[cap] > ceilingOf(company, cap));
  if (tooHigh) throw overCeiling(company, tooHigh, { field: tooHigh });

  const verdict = (allowed: boolean): string => (allowed ? 'allowed' : 'blocked');
  const names: FieldNames<DestinationPolicy> = {
    allowedCountries: `countries (${policy.allowedCountries.join(' ') || 'none'})`,
    allowPremiumRate: `premium-rate numbers ${verdict(policy.allowPremiumRate)}`,
    allowPersonalNumbers: `personal numbers ${verdict(policy.allowPersonalNumbers)}`,
    maxSimultaneousCalls: `${policy.maxSimultaneousCalls} at once`,
    maxDailyUses: `${policy.maxDailyUses} a day`,
  };
  return changeCompany(admin, { destinationPolicy: policy }, (before) =>
    editText('the allowed destinations', before.destinationPolicy, policy, names),
  );
}

export function saveSupportDesk(supportDesk: Company['supportDesk'], admin: Actor): Promise<void> {
  const names = { phone: 'phone number', email: 'e-mail address' };
  return changeCompany(admin, { supportDesk }, (before) =>
    editText('the support desk', before.supportDesk, supportDesk, names),
  );
}
