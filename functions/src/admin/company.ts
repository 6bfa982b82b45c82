// ─── Admin: the company's own settings ───────────────────────────────────────

import type { Edited } from '#domain/admin/edit';
import type { CompanyDetails, SupportDeskInput } from '#domain/api/admin/company';
import { ceilingOf, overCeiling } from '#domain/ceilings';
import { POLICY_CAPS } from '#domain/destinationPolicy';
import type { ChangeSubject } from '#domain/model/change';
import { COMPANIES, type Company, type DestinationPolicy } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { Refusal } from '#domain/refusal';
import { findRow, refTo, requireRow } from '../core/database';
import { refreshTextLines } from '../texts/lines';
import { makeChange, type Actor, type Logged, type Scope } from './changeLog';
import { editText, type FieldNames } from './changeText';
import { COMPANY_EDIT, DESTINATION_POLICY_EDIT, SUPPORT_DESK_EDIT } from './editRules';
import { extensionNumbered } from './extensionWrites';
import { mergeEdit } from './mergeEdit';

interface Revision extends Logged {
  changes?: Partial<Company>;
}

export async function reviseCompany(
  actor: Actor,
  revise: (before: Company, scope: Scope) => Revision | Promise<Revision>,
  subject: ChangeSubject = 'company',
): Promise<void> {
  await makeChange(actor, subject, async (scope) => {
    const { companyId, transaction } = scope;
    const before = await requireRow('company', COMPANIES, companyId, transaction);
    const revision = await revise(before, scope);
    if (revision.changes) transaction.update(refTo(COMPANIES, companyId), revision.changes);
    return revision;
  });
}

export async function changeCompany(
  actor: Actor,
  changes: Partial<Company>,
  describe: (before: Company) => string | null,
): Promise<void> {
  await reviseCompany(actor, (before) => ({ changes, summary: describe(before) }));
  if ('texting' in changes) await refreshTextLines(actor.companyId);
}

export function saveCompanyDetails(input: Edited<CompanyDetails>, admin: Actor): Promise<void> {
  return reviseCompany(admin, (before) => {
    const changes = mergeEdit(input, before, COMPANY_EDIT);
    const names = {
      name: `now named ${changes.name}`,
      timeZone: `now on ${changes.timeZone} time`,
    };
    return { changes, summary: editText('the company details', before, changes, names) };
  });
}

function policyInWords(policy: DestinationPolicy): FieldNames<DestinationPolicy> {
  const verdict = (allowed: boolean): string => (allowed ? 'allowed' : 'blocked');
  return {
    allowedCountries: `countries (${policy.allowedCountries.join(' ') || 'none'})`,
    allowPremiumRate: `premium-rate numbers ${verdict(policy.allowPremiumRate)}`,
    allowPersonalNumbers: `personal numbers ${verdict(policy.allowPersonalNumbers)}`,
    maxSimultaneousCalls: `${policy.maxSimultaneousCalls} at once`,
    maxDailyUses: `${policy.maxDailyUses} a day`,
  };
}

export function saveDestinationPolicy(
  input: Edited<DestinationPolicy>,
  admin: Actor,
): Promise<void> {
  return reviseCompany(admin, (company) => {
    const before = company.destinationPolicy;
    const after = mergeEdit(input, before, DESTINATION_POLICY_EDIT);
    const tooHigh = POLICY_CAPS.find((cap) => after[cap] > ceilingOf(company, cap));
    if (tooHigh) throw overCeiling(company, tooHigh, { field: tooHigh });

    return {
      changes: { destinationPolicy: after },
      summary: editText('the allowed destinations', before, after, policyInWords(after)),
    };
  });
}

/** An extension is stored by its id, so that the desk follows it when it is renumbered. */
async function deskToStore(
  scope: Scope,
  { phone, email }: SupportDeskInput,
): Promise<Company['supportDesk']> {
  if (!phone || phone.startsWith('+')) return { phone, extensionId: null, email };
  const extension = await extensionNumbered(scope, phone, 'phone');
  if (!extension)
    throw new Refusal('not-found', `There’s no extension ${phone}.`, { field: 'phone' });
  return { phone: null, extensionId: extension.id, email };
}

export function saveSupportDesk(input: Edited<SupportDeskInput>, admin: Actor): Promise<void> {
  return reviseCompany(admin, async ({ id, supportDesk }, scope) => {
    const { extensionId, phone, email } = supportDesk;
    const extension = extensionId
      ? await findRow(extensionsOf(id), extensionId, scope.transaction)
      : undefined;
    const before = { phone: extension?.number ?? phone, email };
    const after = mergeEdit(input, before, SUPPORT_DESK_EDIT);
    return {
      changes: { supportDesk: await deskToStore(scope, after) },
      summary: editText('the support desk', before, after, SUPPORT_DESK_EDIT.names),
    };
  });
}
