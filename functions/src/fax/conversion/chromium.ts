// ─── Fax conversion: where Chromium is ───────────────────────────────────────

import { getInstalledBrowsers } from '@puppeteer/browsers';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Where a deployment's build step puts the browser, inside the Functions folder. */
export const DEPLOYED_BROWSER_FOLDER = 'chromium';

export function chromiumOnPath(): string | undefined {
  return NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];
}

export async function findChromium(): Promise<string | undefined> {
  const [deployed] = await getInstalledBrowsers({ cacheDir: DEPLOYED_BROWSER_FOLDER });
  return deployed?.executablePath ?? chromiumOnPath();
}
