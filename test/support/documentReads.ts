// ─── Test support: counts the documents that Firestore sends to a page ───────

import type { BrowserContext, Page } from '@playwright/test';

declare const window: Window & { listenTraffic: string };

function recordListenTraffic() {
  const realFetch = window.fetch;
  window.listenTraffic = '';
  window.fetch = async (...request) => {
    const response = await realFetch(...request);
    if (response.url.includes('Firestore/Listen')) {
      const record = new WritableStream({
        write(chunk) {
          window.listenTraffic += chunk;
        },
      });
      const text = response.clone().body?.pipeThrough(new TextDecoderStream());
      text?.pipeTo(record).catch(() => undefined);
    }
    return response;
  };
}

export const countingReads = (context: BrowserContext) =>
  context.addInitScript(recordListenTraffic);

/** Since the page loaded, in a context prepared with `countingReads`. */
export const documentsRead = (page: Page) =>
  page.evaluate(() => window.listenTraffic.split('"documentChange"').length - 1);
