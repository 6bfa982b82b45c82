// ─── Test support: the server as it is deployed, outside the checkout ────────

import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { cp, mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { localUrl } from '#dev/addresses';
import type { StartPart } from '#dev/stack/context';
import { startEmulators } from '#dev/stack/emulators';
import { fromRoot } from '#scripts/paths';

const UPLOADED = ['firebase.json', 'firestore.rules', 'firestore.indexes.json', 'functions/dist'];

/** The packages that the bundle declares, and theirs. With no network, the checkout's must do. */
async function installedPaths() {
  const manifest = JSON.parse(await readFile(fromRoot('functions/dist/package.json'), 'utf8'));
  const declared = Object.keys(manifest.dependencies).map((name) => `:root > [name="${name}"]`);
  const selector = declared.flatMap((one) => [one, `${one} *`]).join();
  const { stdout } = await promisify(execFile)('npm', ['query', selector], {
    cwd: fromRoot(),
    maxBuffer: Infinity,
  });
  const paths: string[] = JSON.parse(stdout).map(({ location }) => location);
  const outermost = paths.filter((path) => !path.includes('/node_modules/'));
  return [...outermost, 'node_modules/.bin/firebase-functions'];
}

export const startEmulatorsOnCopy: StartPart = async (context) => {
  const copy = await mkdtemp(join(tmpdir(), 'dialfinch-server-'));
  process.once('exit', () => rmSync(copy, { recursive: true, force: true }));
  await Promise.all(
    [...UPLOADED, ...(await installedPaths())].map((path) =>
      cp(fromRoot(path), join(copy, path), { recursive: true, verbatimSymlinks: true }),
    ),
  );
  return startEmulators(context, copy);
};

/** The folder from which the emulator is running the functions. */
export async function runningFunctionsFolder(): Promise<string> {
  const { backends } = await (await fetch(`${localUrl('functions')}/backends`)).json();
  return backends[0].directory;
}
