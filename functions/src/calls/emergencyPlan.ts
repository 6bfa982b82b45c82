// ─── Calls: giving the switch a company's emergency numbers ──────────────────

import { emergencyNumbersOf } from '#domain/emergencyNumbers';
import { COMPANIES } from '#domain/model/company';
import { findRow } from '../core/database';
import { switchControl } from '../switch/switchControl';

export async function sendEmergencyPlan(companyId: string): Promise<void> {
  const company = await findRow(COMPANIES, companyId);
  if (!company) return;
  await switchControl.putEmergencyPlan(companyId, {
    numbers: emergencyNumbersOf(company.country),
    callerId: company.emergency?.e164 ?? '',
  });
}
