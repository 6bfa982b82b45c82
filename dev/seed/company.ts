// ─── Seed: the sample company, its people and their direct lines ─────────────

import type { Company } from '#domain/model/company';
import type { Extension } from '#domain/model/extension';
import type { NumberType } from '#domain/model/phoneNumber';
import type { User } from '#domain/model/user';
import { putCompany, putExtension, putNumber, putUser } from './builders';
import { CAST, emailOf, SAMPLE_COMPANY_ID, TEST_PASSWORD, type CastName } from './cast';

export interface Sample {
  company: Company;
  people: Record<CastName, { user: User; extension: Extension; directNumber: string }>;
}

const STOCK_PREFIXES: Record<NumberType, string> = {
  local: '+44161496010',
  freephone: '+44808157010',
  nongeographic: '+44306999010',
};

async function stockNumbers(): Promise<void> {
  for (const [type, prefix] of Object.entries(STOCK_PREFIXES) as [NumberType, string][]) {
    await Promise.all([1, 2, 3, 4].map((last) => putNumber({ e164: prefix + last, type })));
  }
}

export async function seedCompany(): Promise<Sample> {
  const company = await putCompany({
    id: SAMPLE_COMPANY_ID,
    name: 'Harbour Lane Interiors',
    conferencing: true,
    transcripts: true,
    recording: true,
    supportDesk: { phone: '+443069990999', email: emailOf('helpdesk') },
  });
  const companyId = company.id;

  const people = await Promise.all(
    Object.entries(CAST).map(async ([name, { extension: number, ...details }]) => {
      const user = await putUser({ ...details, companyId, email: emailOf(name) }, TEST_PASSWORD);
      const extension = await putExtension(user, number);
      const { e164 } = await putNumber({
        e164: `+442079460${number}`,
        companyId,
        label: 'Direct line',
        route: 'extension',
        assignedTo: extension.id,
      });
      return [
        name,
        { user: { ...user, extensionId: extension.id }, extension, directNumber: e164 },
      ];
    }),
  );

  await putUser({ companyId, displayName: 'Noor Siddiqui', email: emailOf('noor') }, TEST_PASSWORD);
  await stockNumbers();
  return { company, people: Object.fromEntries(people) };
}
