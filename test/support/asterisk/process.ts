// ─── Asterisk for tests: its process ─────────────────────────────────────────

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';

import { SetupProblem } from '#dev/stack/context';
import { requireProgram } from '#dev/stack/prerequisites';
import { eventually } from '../eventually';

const BOOT_MS = 90_000;

/** Stopping it is a kill, as in a power cut. */
export async function launchAsterisk(configFile: string, logFile: string) {
  const program = requireProgram('asterisk');
  const log = openSync(logFile, 'a');
  const child = spawn(program, ['-C', configFile, '-f', '-n'], { stdio: ['ignore', log, log] });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  await eventually(() => {
    if (child.exitCode !== null) throw new SetupProblem(`Asterisk did not start: see ${logFile}.`);
    return new Promise<boolean>((resolve) =>
      execFile(program, ['-C', configFile, '-rx', 'core waitfullybooted'], (_error, output) =>
        resolve(output.includes('fully booted')),
      ),
    );
  }, BOOT_MS);

  async function stop() {
    process.off('exit', kill);
    kill();
    await exited;
  }

  return { stop, freeze: () => child.kill('SIGSTOP'), thaw: () => child.kill('SIGCONT') };
}
