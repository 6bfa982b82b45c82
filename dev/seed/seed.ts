// ─── Seed: fills empty emulators, and says how to try the app ────────────────

import { readdirSync } from 'node:fs';

import { COMPANIES } from '#domain/model/company';
import { displayNumber } from '#domain/phoneDisplay';
import { findRow } from '#functions/src/core/database';
import { migrateEveryCompany } from '#functions/src/migrations/migrate';
import { fromRoot } from '#scripts/paths';
import { localUrl } from '../addresses';
import type { StackContext } from '../stack/context';
import { COMPANY_NUMBERS, TEST_NUMBERS } from '../testNumbers';
import { emailOf, SAMPLE_COMPANY_ID, TEST_PASSWORD } from './cast';
import { seedCompany, type Sample } from './company';

/** Each file in areas/ exports `seed`, which adds one area's content. */
export async function seedOnce(): Promise<void> {
  // Data that an earlier release left here is migrated now, without waiting for the schedule.
  if (await findRow(COMPANIES, SAMPLE_COMPANY_ID)) return migrateEveryCompany(Date.now());

  const sample = await seedCompany();
  for (const name of readdirSync(fromRoot('dev/seed/areas')).sort()) {
    const area: { seed(sample: Sample): Promise<void> } = await import(
      fromRoot('dev/seed/areas', name)
    );
    await area.seed(sample);
  }
}

function numberLines(numbers: Record<string, { e164: string; does: string }>): string {
  return Object.values(numbers)
    .map(({ e164, does }) => `  ${displayNumber(e164, 'GB').padEnd(16)}${does}`)
    .join('\n');
}

export function welcomeText({ lanAddress }: StackContext): string {
  const phoneLine = lanAddress
    ? `\nOn a phone, open ${localUrl('app', lanAddress)} in the development build. Anyone on this network can reach it.\n`
    : '';
  return `
Dialfinch is running at ${localUrl('app')}
The outside phone is at ${localUrl('outsidePhone')}
${phoneLine}
Test logins (password ${TEST_PASSWORD}):
  ${emailOf('amara')}   admin, extension 101
  ${emailOf('tom')}     employee, extension 102
  ${emailOf('noor')}    no extension yet

Numbers to call from the app:
${numberLines(TEST_NUMBERS)}

Numbers to call from the outside phone:
  020 7946 0101   Amara (0102 is Tom)
${numberLines(COMPANY_NUMBERS)}

E-mails and text messages are printed here. Ctrl-C stops everything and keeps the data.`;
}
