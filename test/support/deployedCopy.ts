// ─── Test support: Functions as they are deployed, outside the checkout ──────

import { rmSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { localUrl, PORTS } from '#dev/addresses';
import type { StartPart } from '#dev/stack/context';
import { startEmulators } from '#dev/stack/emulators';
import { fromRoot } from '#scripts/paths';

const UPLOADED = ['firestore.rules', 'firestore.indexes.json', 'functions/dist'];

const readJson = async (path: string) => JSON.parse(await readFile(fromRoot(path), 'utf8'));

/** Linking only what the bundle declares makes an undeclared package fail, as it would deployed. */
async function linkDeclaredPackages(copy: string) {
  const { dependencies } = await readJson('functions/dist/package.json');
  for (const name of Object.keys(dependencies)) {
    const link = join(copy, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(fromRoot('node_modules', name), link);
  }
}

async function writeFirebaseJson(copy: string, functionsPort: number) {
  const config = await readJson('firebase.json');
  const { auth, firestore, functions, hub, logging } = config.emulators;
  auth.port = PORTS.auth;
  firestore.port = PORTS.firestore;
  firestore.websocketPort = PORTS.firestoreSocket;
  functions.port = functionsPort;
  hub.port = PORTS.emulatorHub;
  logging.port = PORTS.emulatorLogs;
  config.emulators.eventarc = { ...hub, port: PORTS.emulatorEvents };
  config.emulators.tasks = { ...hub, port: PORTS.emulatorTasks };
  await writeFile(join(copy, 'firebase.json'), JSON.stringify(config));
}

export const emulatorsOnCopy =
  (functionsPort: number): StartPart =>
  async (context) => {
    const copy = await mkdtemp(join(tmpdir(), 'dialfinch-server-'));
    process.once('exit', () => rmSync(copy, { recursive: true, force: true }));
    await Promise.all([
      ...UPLOADED.map((path) => cp(fromRoot(path), join(copy, path), { recursive: true })),
      linkDeclaredPackages(copy),
      writeFirebaseJson(copy, functionsPort),
    ]);
    return startEmulators(context, copy);
  };

/** The folder from which the emulator is running the functions. */
export async function runningFunctionsFolder(emulator = localUrl('functions')): Promise<string> {
  const { backends } = await (await fetch(`${emulator}/backends`)).json();
  return backends[0].directory;
}
