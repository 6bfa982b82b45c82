// ─── Dev stack: starts its parts, runs a job, and leaves nothing behind ──────

import { mkdir } from 'node:fs/promises';

import { SetupProblem, type StackContext, type StartPart, type Stop } from './context';
import { newLocalSettings, publishSettings } from './localSettings';
import { requireFreePorts, requireProgram } from './prerequisites';

export interface Stack {
  context: StackContext;
  /** Starts the parts side by side. They stop in the reverse order of these calls. */
  start(...parts: StartPart[]): Promise<void>;
}

/** For a job that lasts until Ctrl-C. */
export const FOR_EVER = new Promise<never>(() => undefined);

function interruption(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
}

/** Ends the process, with the job's exit code, once every part has stopped. */
export async function runWithStack(
  options: Omit<StackContext, 'settings'>,
  job: (stack: Stack) => Promise<number>,
): Promise<never> {
  const context: StackContext = { ...options, settings: newLocalSettings() };
  const started: Promise<Stop>[] = [];
  let stopping = false;

  async function start(...parts: StartPart[]): Promise<void> {
    if (stopping) return FOR_EVER;
    const starting = parts.map((part) => part(context));
    started.push(...starting);
    await Promise.all(starting);
  }

  async function prepareAndRun(): Promise<number> {
    requireProgram('java');
    requireProgram('firebase');
    await requireFreePorts();
    await mkdir(context.dataFolder, { recursive: true });
    await publishSettings(context.settings, context.dataFolder);
    return job({ context, start });
  }

  const exitCode = await Promise.race([prepareAndRun(), interruption()]).catch((error) => {
    console.error(error instanceof SetupProblem ? error.message : error);
    return 1;
  });

  stopping = true;
  for (const part of (await Promise.allSettled(started)).reverse()) {
    if (part.status === 'fulfilled') await part.value().catch(console.error);
  }
  process.exit(exitCode);
}
