// ─── Test network: the files of switch/edge.example, filled in for this machine ───

import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import { SetupProblem } from '#dev/stack/context';
import { requireProgram } from '#dev/stack/prerequisites';
import { fromRoot } from '#scripts/paths';
import { eventually } from '../eventually';
import { STACK_FOLDER } from '../folders';

interface EdgeServer {
  program: 'nginx' | 'turnserver';
  /** What an operator would replace in the shipped file, and with what. */
  replacements: Record<string, string>;
  args: string[];
  listensAt: { host: string; port: number };
}

/** Holds the program's configuration, certificate and log. */
export const edgeFolder = (program: EdgeServer['program']) => join(STACK_FOLDER, program);

export function writeCertificate(folder: string, host = 'switch.example') {
  const key = '-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout privkey.pem';
  const command = `req -x509 ${key} -subj /CN=${host} -out fullchain.pem`;
  execFileSync('openssl', command.split(' '), { cwd: folder, stdio: 'pipe' });
}

function fillIn({ program, replacements }: EdgeServer) {
  let text = readFileSync(fromRoot(`switch/edge.example/${program}.conf`), 'utf8');
  for (const [shipped, local] of Object.entries(replacements)) {
    if (!text.includes(shipped)) throw new Error(`${program}.conf no longer has "${shipped}".`);
    text = text.replaceAll(shipped, local);
  }
  return text;
}

export function isListening(address: EdgeServer['listensAt']) {
  const probe = connect(address);
  return once(probe, 'connect')
    .then(Boolean, () => false)
    .finally(() => probe.destroy());
}

/** Gives the function that stops it. */
export async function startEdgeServer(server: EdgeServer) {
  const { program, args, listensAt } = server;
  const folder = edgeFolder(program);
  const configFile = join(folder, `${program}.conf`);
  mkdirSync(folder, { recursive: true });
  writeCertificate(folder);
  writeFileSync(configFile, fillIn(server));

  const log = openSync(join(folder, 'output.log'), 'a');
  const child = spawn(requireProgram(program), ['-c', configFile, ...args], {
    stdio: ['ignore', log, log],
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  await eventually(() => {
    if (child.exitCode !== null) throw new SetupProblem(`${program} did not start: see ${folder}.`);
    return isListening(listensAt);
  });

  return async () => {
    process.off('exit', kill);
    kill();
    await exited;
  };
}
