// ─── Admin: the company's emergency number and address ───────────────────────

import type { Edited } from '#domain/admin/edit';
import { mayRegisterForEmergency } from '#domain/callerId';
import type { EmergencyRegistration } from '#domain/model/company';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import type { User } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { Refusal } from '#domain/refusal';
import { findRow } from '../core/database';
import { sendMail } from '../core/mail';
import { settings } from '../core/settings';
import { changeCompany } from './company';
import { EMERGENCY_EDIT } from './editRules';
import { companyOf } from './lookups';
import { mergeEdit } from './mergeEdit';

/** Only the carrier can give an address to the emergency services, so the operator is told first. */
export async function saveEmergencyRegistration(
  input: Edited<EmergencyRegistration>,
  admin: User,
): Promise<void> {
  const company = await companyOf(admin);
  const { e164, address } = mergeEdit(input, company.emergency ?? {}, EMERGENCY_EDIT);
  const number = await findRow(PHONE_NUMBERS, e164);
  if (number?.companyId !== company.id || !mayRegisterForEmergency(number)) {
    const message = 'Choose one of your company’s numbers that a person answers.';
    throw new Refusal('not-found', message, { field: 'e164' });
  }
  if (company.emergency?.e164 === e164 && company.emergency.address === address) return;

  await sendMail({
    to: settings().OPERATOR_EMAIL,
    replyTo: admin.email,
    subject: `Register an emergency address for ${e164}`,
    text: `${company.name} (${company.id}) makes its emergency calls from ${e164}. Register this address for that number with the carrier:\n\n${address}\n`,
  });

  const shown = displayNumber(e164, company.country);
  await changeCompany(
    admin,
    { emergency: { e164, address } },
    () => `Set emergency calls to show ${shown}, at ${address}`,
  );
}
