// ─── Asterisk for tests: switch/ as it ships, with site files for loopback ───

import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { machine } from 'node:os';
import { join } from 'node:path';

import { LOOPBACK, PORTS } from '#dev/addresses';
import { fromRoot } from '#scripts/paths';
import { STACK_FOLDER } from '../folders';
import { writeCertificate } from '../network/edge';

/** Calls from here count as the carrier's too, so that a crowd can call beside the scripted trunk. */
export const SECOND_TRUNK_PORT = 5090;

/** The trunk is known by this address, as it ships. Desk phones share LOOPBACK, where ports tell. */
export const CARRIER_ADDRESS = '127.0.0.2';

/** Stands for the system's certificate authorities. */
export const TRUSTED_FOLDER = join(STACK_FOLDER, 'trusted');

const ROOT = process.env.ASTERISK_ROOT ?? '/';
const MODULE_FOLDERS = [`lib/${machine()}-linux-gnu`, 'lib64', 'lib'].map((libraries) =>
  join(ROOT, 'usr', libraries, 'asterisk/modules'),
);
const DATA_FOLDERS = [join(ROOT, 'usr/share/asterisk'), join(ROOT, 'var/lib/asterisk')];

const directories = (folder: string) => `[directories]
astmoddir => ${MODULE_FOLDERS.find((modules) => existsSync(modules))}
astdatadir => ${DATA_FOLDERS.find((data) => existsSync(join(data, 'sounds')))}
astetcdir => ${folder}/etc
astcachedir => ${folder}
astspooldir => ${folder}/spool
astvarlibdir => ${folder}
astdbdir => ${folder}
astkeydir => ${folder}
astrundir => ${folder}
astlogdir => ${folder}
`;

const FIRST_SITE = { name: '', httpPort: PORTS.asteriskHttp, sipPort: PORTS.switchSip };

/** Gives the path of asterisk.conf. */
export function writeConfiguration(
  folder: string,
  eventsUrl: string,
  secret: string,
  { name, httpPort, sipPort } = FIRST_SITE,
) {
  for (const name of ['keys', 'spool/recording']) {
    mkdirSync(join(folder, name), { recursive: true });
  }
  mkdirSync(TRUSTED_FOLDER, { recursive: true });
  writeCertificate(folder, LOOPBACK);
  cpSync(fromRoot('switch'), join(folder, 'etc'), { recursive: true });
  cpSync(fromRoot('switch/local.example'), join(folder, 'etc/local'), { recursive: true });

  const siteFile = (name: string) => join(folder, 'etc/local', `${name}.conf`);
  const example = (name: string) => readFileSync(siteFile(name), 'utf8');
  const site = {
    network: example('network').replace('8088', String(httpPort)),
    name: name
      ? example('name').replace('; systemname = second', `systemname = ${name}`)
      : example('name'),
    transports: example('transports')
      .replace('0.0.0.0:5060', `${LOOPBACK}:${sipPort}`)
      .replace('0.0.0.0:5061', `${LOOPBACK}:${sipPort + 1}`)
      .replace('bind = 0.0.0.0', `bind = ${LOOPBACK}:${sipPort}`)
      .replace('protocol = wss', 'protocol = ws')
      .replaceAll('/etc/asterisk/keys', folder)
      .replace('/etc/ssl/certs', TRUSTED_FOLDER),
    trunk: example('trunk')
      .concat(`match = ${LOOPBACK}:${PORTS.trunkSip},${LOOPBACK}:${SECOND_TRUNK_PORT}\n`)
      .replaceAll('198.51.100.10:5060', `${LOOPBACK}:${PORTS.trunkSip}`)
      .replaceAll('198.51.100.10', CARRIER_ADDRESS),
    server: example('server')
      .replaceAll('https://functions.example/switchEvents', eventsUrl)
      .replaceAll('replace-with-switch-secret', secret),
  };
  for (const [name, text] of Object.entries(site)) writeFileSync(siteFile(name), text);

  const musicFile = join(folder, 'etc/musiconhold.conf');
  const music = readFileSync(musicFile, 'utf8');
  writeFileSync(musicFile, music.replace('/var/spool/asterisk', join(folder, 'spool')));

  const mainFile = join(folder, 'etc/asterisk.conf');
  // Asterisk reads this file before it knows its folders, and would look under /etc/asterisk.
  const main = readFileSync(mainFile, 'utf8').replace('local/name.conf', siteFile('name'));
  writeFileSync(mainFile, main + directories(folder));
  return mainFile;
}
