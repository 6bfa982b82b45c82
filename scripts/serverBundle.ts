// ─── Scripts: everything that `firebase deploy` uploads ──────────────────────

import { writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import { dependencies, name } from '#functions/package.json';
import { overrides } from '../package.json';
import { bundleFaxConverter } from './faxConverter';
import { assembleIndexes } from './firestoreIndexes';
import { assembleRules } from './firestoreRules';
import { fromRoot } from './paths';
import { INSTALLED_PACKAGES } from './serverPackages';
import { bundleTranscriber } from './transcriber';

export const FUNCTIONS_FOLDER = fromRoot('functions/dist');

/** With no `region`, the functions are in Firebase's default one, as the emulators expect. */
export async function bundleServer(region: string = ''): Promise<void> {
  await build({
    entryPoints: [fromRoot('functions/src/index.ts')],
    outdir: FUNCTIONS_FOLDER,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: INSTALLED_PACKAGES,
    // Firebase needs the region when it lists the functions, which is before it reads any setting.
    define: { 'process.env.EXPO_PUBLIC_FIREBASE_REGION': JSON.stringify(region) },
  });
  await bundleFaxConverter(FUNCTIONS_FOLDER);
  await bundleTranscriber(FUNCTIONS_FOLDER);

  const manifest = {
    name,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(INSTALLED_PACKAGES.map((one) => [one, dependencies[one]])),
    overrides: { 'pdf-lib': overrides['pdf-lib'] },
  };
  await writeFile(`${FUNCTIONS_FOLDER}/package.json`, JSON.stringify(manifest, null, 2));
  await writeFile(fromRoot('firestore.rules'), assembleRules());
  await writeFile(fromRoot('firestore.indexes.json'), await assembleIndexes());
}
