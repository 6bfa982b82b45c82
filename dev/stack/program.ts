// ─── Dev stack: a child program that stops with the stack ────────────────────

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { SetupProblem, type Stop } from './context';

export interface Program {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  logFile: string;
  /** The line of output that says it has started. */
  readyWhen: RegExp;
  onLine?: (line: string) => void;
}

const STOP_GRACE_MS = 30_000;

/** A negative id names a whole process group. */
export function killIfRunning(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch {
    // It has already gone.
  }
}

export async function startProgram(program: Program): Promise<Stop> {
  // In a group of its own, it misses the terminal's Ctrl-C and is stopped in order by the stack.
  const child = spawn(program.command, program.args, {
    cwd: program.cwd,
    env: { ...process.env, ...program.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = once(child, 'exit');

  function interrupt(): void {
    child.kill('SIGINT');
  }
  process.once('exit', interrupt);

  const log = createWriteStream(program.logFile, { flags: 'a' });
  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        program.onLine?.(line);
        if (program.readyWhen.test(line)) resolve();
      });
    }
    const problem = new SetupProblem(`${program.name} did not start: see ${program.logFile}.`);
    exited.then(() => reject(problem), reject);
  });

  return async () => {
    process.off('exit', interrupt);
    interrupt();
    await Promise.race([exited, delay(STOP_GRACE_MS, undefined, { ref: false })]);
    if (child.pid) killIfRunning(-child.pid);
  };
}
