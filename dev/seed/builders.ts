// ─── Seed: puts companies, people and numbers straight into the emulators ────

import { randomUUID } from 'node:crypto';

import { COMPANIES, newCompany, type Company } from '#domain/model/company';
import { extensionClaimsOf, extensionsOf, type Extension } from '#domain/model/extension';
import { PHONE_NUMBERS, UNCLAIMED, type PhoneNumber } from '#domain/model/phoneNumber';
import { USERS, type User } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { newExtension, newUser, personalBoxFor } from '#domain/people';
import { auth, database, refTo } from '#functions/src/core/database';

export async function putCompany(details: Partial<Company> & { name: string }): Promise<Company> {
  const basics = { id: randomUUID(), country: 'GB', timeZone: 'Europe/London', ...details };
  const company = { ...newCompany(basics), ...details };
  await refTo(COMPANIES, company.id).set(company);
  return company;
}

export async function putUser(
  details: Partial<User> & Pick<User, 'companyId' | 'email' | 'displayName'>,
  password: string,
): Promise<User> {
  const { uid } = await auth.createUser({
    uid: details.id,
    email: details.email,
    password,
    emailVerified: true,
  });
  const user = {
    ...newUser({ id: uid, role: 'employee', invitedAt: null, ...details }),
    ...details,
  };
  await refTo(USERS, uid).set(user);
  return user;
}

export async function putExtension(user: User, number: string): Promise<Extension> {
  const { companyId } = user;
  const extension = newExtension({
    id: randomUUID(),
    companyId,
    number,
    name: user.displayName,
    userId: user.id,
    voicemailBoxId: randomUUID(),
  });
  await database
    .batch()
    .set(refTo(extensionsOf(companyId), extension.id), extension)
    .create(refTo(extensionClaimsOf(companyId), number), { id: number, extensionId: extension.id })
    .set(refTo(voicemailBoxesOf(companyId), extension.voicemailBoxId), personalBoxFor(extension))
    .update(refTo(USERS, user.id), { extensionId: extension.id })
    .commit();
  return extension;
}

/** With no company, the number goes into the operator's stock. Fails if it exists already. */
export async function putNumber(
  details: Partial<PhoneNumber> & { e164: string },
): Promise<PhoneNumber> {
  const number: PhoneNumber = {
    id: details.e164,
    country: 'GB',
    type: 'local',
    ...UNCLAIMED,
    ...details,
  };
  await refTo(PHONE_NUMBERS, number.id).create(number);
  return number;
}
