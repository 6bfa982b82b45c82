// ─── Seed: a second business number, so that there is a caller ID to pick ────

import { putNumber } from '../builders';
import type { Sample } from '../company';

export async function seed({ company, people }: Sample): Promise<void> {
  await putNumber({
    e164: '+441614960200',
    companyId: company.id,
    label: 'Manchester studio',
    route: 'extension',
    assignedTo: people.amara.extension.id,
  });
}
