// ─── Dev stack: the Firebase emulators ───────────────────────────────────────

import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { fromRoot } from '#scripts/paths';
import { PROJECT_ID, localUrl } from '../addresses';
import type { StackContext, Stop } from './context';
import { configureFunctions } from './localSettings';
import { requireProgram } from './prerequisites';
import { killIfRunning, startProgram } from './program';

/** A CLI configuration of our own: no account, no usage reports, and today's notice "seen". */
async function quietCliHome(dataFolder: string): Promise<string> {
  const home = join(dataFolder, 'cli');
  await mkdir(join(home, 'configstore'), { recursive: true });
  await writeFile(
    join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return home;
}

async function findFirestorePid(): Promise<number> {
  const reply = await fetch(`${localUrl('emulatorHub')}/emulators`);
  const running: { firestore: { pid: number } } = await reply.json();
  return running.firestore.pid;
}

/** `projectFolder` holds firebase.json and what it names. */
export async function startEmulators(
  { dataFolder, settings }: StackContext,
  projectFolder: string = fromRoot(),
): Promise<Stop> {
  await configureFunctions(settings, join(projectFolder, 'functions/dist'));
  const saved = join(dataFolder, 'firebase');
  // To save its data the CLI needs a temporary file, which any other run of it would delete.
  const ownTemp = await mkdtemp(join(tmpdir(), 'finch-'));
  const stop = await startProgram({
    name: 'The Firebase emulators',
    command: requireProgram('firebase'),
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${join(projectFolder, 'firebase.json')}`,
      `--export-on-exit=${saved}`,
      ...(existsSync(saved) ? [`--import=${saved}`] : []),
    ],
    cwd: dataFolder,
    env: {
      XDG_CONFIG_HOME: await quietCliHome(dataFolder),
      TMPDIR: ownTemp,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    logFile: join(dataFolder, 'emulators.log'),
    readyWhen: /All emulators ready/,
  });
  const firestorePid = await findFirestorePid();

  return async () => {
    await stop();
    // It has a process group of its own, and when busy it outlives the CLI.
    killIfRunning(firestorePid);
    await rm(ownTemp, { recursive: true, force: true });
  };
}
