// ─── Scripts: what fax conversion needs beside the Functions bundle ──────────

import { join } from 'node:path';

import { build } from 'esbuild';

import { DEPLOYED_BROWSER_FOLDER } from '#functions/src/fax/conversion/chromium';
import { FAX_PROGRAMS } from '#functions/src/fax/conversion/programs';
import { fromRoot } from './paths';
import { INSTALLED_PACKAGES } from './serverPackages';

/** A deployment's build step: fetches the current headless Chrome from its makers. */
export const INSTALL_BROWSER = `browsers install chrome-headless-shell@stable --path "$PWD/${DEPLOYED_BROWSER_FOLDER}"`;

export async function bundleFaxPrograms(folder: string): Promise<void> {
  for (const [name, { source, platform }] of Object.entries(FAX_PROGRAMS)) {
    await build({
      entryPoints: [fromRoot('functions/src/fax/conversion', source)],
      outfile: join(folder, `${name}.js`),
      bundle: true,
      platform,
      external: platform === 'node' ? INSTALLED_PACKAGES : [],
    });
  }
}
