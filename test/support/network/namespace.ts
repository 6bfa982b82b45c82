// ─── Test network: a network namespace that ends with the test ───────────────

import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

export type Namespace = Awaited<ReturnType<typeof openNamespace>>;

const execute = promisify(execFile);

/** Runs a shell script in the test's own namespace. */
export const runHere = (script: string) => execute('sh', ['-ec', script]);

/**
 * It has no name, so it lasts only as long as its programs. They stop when their input closes,
 * which also happens if the test is killed.
 */
export async function openNamespace() {
  const holder = spawn('unshare', ['--net', 'sh', '-ec', 'ip link set lo up; echo; exec cat']);
  await once(holder.stdout, 'data');
  const enter = [`--net=/proc/${holder.pid}/ns/net`];
  const programs: ChildProcess[] = [holder];
  const exits = [once(holder, 'exit')];

  return {
    pid: holder.pid!,
    /** Put before a command, it runs that command inside. */
    prefix: `nsenter ${enter}`,
    run: (script: string) => execute('nsenter', [...enter, 'sh', '-ec', script]),
    start(...command: string[]) {
      const program = spawn('nsenter', [...enter, ...command], {
        stdio: ['pipe', 'ignore', 'ignore'],
      });
      programs.push(program);
      exits.push(once(program, 'exit'));
    },
    async close() {
      programs.forEach((program) => program.kill('SIGKILL'));
      await Promise.all(exits);
    },
  };
}
