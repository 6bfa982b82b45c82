// ─── Test support: a phone with no network ───────────────────────────────────

import type { BrowserContext } from '@playwright/test';

import { localUrl } from '#dev/addresses';

/** A phone carries the app's own files, so here too they stay at hand while all else is cut off. */
export async function setAirplaneMode(context: BrowserContext, on: boolean) {
  const ownFiles = `${localUrl('app')}/**`;
  if (on) {
    // To Chromium a page served by this route is not local, and needs leave to reach the emulators.
    await context.grantPermissions(['local-network-access']);
    await context.route(ownFiles, async (route) => {
      const file = await fetch(route.request().url());
      const body = Buffer.from(await file.arrayBuffer());
      const contentType = file.headers.get('content-type') ?? undefined;
      // The page may have closed meanwhile.
      await route.fulfill({ body, contentType }).catch(() => undefined);
    });
  }
  await context.setOffline(on);
}
