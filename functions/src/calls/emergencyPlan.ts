// ─── Calls: giving the switch a company's emergency numbers ──────────────────

import { emergencyNumbersOf } from '#domain/emergencyNumbers';
import { COMPANIES, type Company } from '#domain/model/company';
import type { SwitchControl } from '#domain/switchContract/commands';
import { switchIdsOf } from '#domain/switches';
import { allOf } from '../core/allOf';
import { findRow } from '../core/database';
import { controlOf } from '../switch/switchControl';

export function putEmergencyPlanOf(company: Company, control: SwitchControl): Promise<void> {
  return control.putEmergencyPlan(company.id, {
    numbers: emergencyNumbersOf(company.country),
    callerId: company.emergency?.e164 ?? '',
  });
}

export async function sendEmergencyPlan(companyId: string): Promise<void> {
  const company = await findRow(COMPANIES, companyId);
  if (!company) return;
  await allOf(switchIdsOf(company).map((id) => putEmergencyPlanOf(company, controlOf(id))));
}
