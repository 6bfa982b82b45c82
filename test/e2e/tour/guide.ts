// ─── Tour: getting to each screen and sheet ──────────────────────────────────

import type { Locator, Page } from '@playwright/test';

import { ROUTE_PATHS } from '../../support/routePaths';
import { button, expect, inspect, tab, text } from '../../support/app';
import type { LookName } from '../../support/inspection/looks';
import type { WordyCompany } from './wordyCompany';

type Params = Record<string, string>;
type Words = string | RegExp;

export interface Area<Seeded = unknown> {
  seed(company: WordyCompany): Promise<Seeded>;
  /** Each is named after the route or the tab that it opens. */
  stops: Record<string, (guide: Guide, seeded: Seeded) => Promise<unknown>>;
}

export type Guide = ReturnType<typeof guideTo>;

async function takesTyping(page: Page) {
  const modal = page.locator('[aria-modal]');
  const front = (await modal.count()) > 0 ? modal : page;
  const fields = front.locator('textarea, input:not([inputmode="none"])');
  return (await fields.filter({ visible: true }).count()) > 0;
}

function linkTo(route: string, params: Params) {
  const query = new URLSearchParams(params);
  const path = ROUTE_PATHS[route].replace(/:(\w+)/g, (_, name) => {
    query.delete(name);
    return encodeURIComponent(params[name]);
  });
  return `/${path}?${query}`;
}

/** As the browser's Back button does it, which spares a reload for each screen. */
export function jumpTo(page: Page, link: string) {
  return page.evaluate((address) => {
    history.replaceState(history.state, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, link);
}

export function guideTo(page: Page, stop: string) {
  let seen = 0;

  async function see(landmark: Words | Locator) {
    const isWords = typeof landmark === 'string' || landmark instanceof RegExp;
    await expect(isWords ? text(page, landmark) : landmark).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    seen += 1;
    const looks: LookName[] = ['dark', 'large'];
    if (await takesTyping(page)) looks.push('typing');
    await inspect(page, `${stop}-${seen}`, looks);
  }

  async function press(control: Words, landmark: Words | Locator) {
    await button(page, control).first().click();
    await see(landmark);
  }

  async function closeSheet() {
    await button(page, 'Close').click();
    await expect(page.locator('[aria-modal]')).toHaveCount(0);
  }

  return {
    page,
    see,
    press,
    closeSheet,

    async open(landmark: Words | Locator, params: Params = {}) {
      await jumpTo(page, linkTo(stop, params));
      await see(landmark);
    },

    async openTab(landmark: Words) {
      await jumpTo(page, '/');
      await tab(page, stop).click();
      await see(landmark);
    },

    async segment(name: string, landmark: Words) {
      await tab(page, name).click();
      await see(landmark);
    },

    async sheet(control: Words, title: string) {
      await press(control, page.getByRole('dialog', { name: title }));
      await closeSheet();
    },

    async scrollTo(landmark: Words) {
      await text(page, landmark).evaluate((element) => element.scrollIntoView());
      await see(landmark);
    },
  };
}
