// ─── Test support: adding an answering rule through its screens ──────────────

import type { Page } from '@playwright/test';

import { DAY_NAMES } from '#src/utils/scheduleText';
import { button, expect, field, row, text } from './app';

interface TypedRule {
  name: string;
  action: string;
  days?: number[];
  from?: string;
  until?: string;
  number?: string;
}

export async function typeRule(page: Page, { name, action, days, from, until, number }: TypedRule) {
  await button(page, 'Add a rule').click();
  await field(page, 'Name').fill(name);
  for (const [index, day] of days ? DAY_NAMES.entries() : []) {
    await page.getByRole('checkbox', { name: day }).setChecked(days!.includes(index + 1));
  }
  if (from) await field(page, 'From').fill(from);
  if (until) await field(page, 'Until').fill(until);
  await row(page, 'When a call comes').click();
  await page.getByRole('radio', { name: action, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  if (number) await field(page, 'Phone number').fill(number);
}

export async function addRule(page: Page, rule: TypedRule) {
  await typeRule(page, rule);
  await button(page, 'Save').click();
  await expect(button(page, 'Add a rule')).toBeVisible();
  await expect(text(page, rule.name)).toBeVisible();
}
