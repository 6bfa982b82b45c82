// ─── Test support: working the Admin screens ─────────────────────────────────

import type { Page } from '@playwright/test';

import { button, expect, field, tab } from './app';
import { chooseFiles } from './fileChooser';

export const sheet = (page: Page, title: string) => page.getByRole('dialog', { name: title });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

/** A row or a field, by its first line. */
export const rowTitled = (page: Page, title: string) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .last();

export const opener = (page: Page, label: string) =>
  page.getByRole('button', { name: `${label}: ` });

export const back = (page: Page) => button(page, 'Back').click();

export async function pickIn(page: Page, title: string, option: string) {
  await sheet(page, title).getByText(option, { exact: true }).click();
  await expect(sheet(page, title)).toBeHidden();
}

export async function choose(page: Page, label: string, option: string) {
  await opener(page, label).click();
  await pickIn(page, label, option);
}

export async function chooseNumber(page: Page, label: string, typed: string) {
  await opener(page, label).click();
  await tab(page, 'Outside number').click();
  await field(page, 'Phone number').fill(typed);
  await button(page, 'Use this number').click();
  await expect(sheet(page, label)).toBeHidden();
}

export async function tickAll(page: Page, title: string, names: string[]) {
  for (const name of names) {
    await sheet(page, title).getByRole('searchbox').fill(name);
    await sheet(page, title).getByText(name, { exact: true }).click();
  }
  await button(page, 'Done').click();
  await expect(sheet(page, title)).toBeHidden();
}

/** Waits until the editor has closed. */
export async function save(page: Page, label = 'Save') {
  await button(page, label).click();
  await expect(button(page, label)).toBeHidden();
}

export async function confirm(page: Page, label: string) {
  await button(page, label).click();
  await button(page, label.split(' ')[0]).click();
}

export const chooseFile = (page: Page, label: string, name: string, buffer: Buffer) =>
  chooseFiles(page, label, { name, buffer, mimeType: 'application/octet-stream' });
