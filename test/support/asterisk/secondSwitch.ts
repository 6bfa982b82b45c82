// ─── Asterisk for tests: a second switch, which lasts for one test ───────────

import '../environment';

import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { FieldValue } from 'firebase-admin/firestore';

import { functionUrl, localUrl, LOOPBACK, PORTS } from '#dev/addresses';
import { CALLS } from '#domain/model/callState';
import { COMPANIES } from '#domain/model/company';
import { SWITCHES } from '#domain/model/switch';
import { addSwitch } from '#functions/operator/switches/adding';
import { moveCompany } from '#functions/operator/switches/moving';
import { companiesOn } from '#functions/operator/switches/survey';
import { callsOn, findOpenCalls } from '#functions/src/calls/openCalls';
import { liveLegs } from '#functions/src/switch/legs';
import { controlOf } from '#functions/src/switch/switchControl';
import { eventually } from '../eventually';
import { STACK_FOLDER } from '../folders';
import { database, refTo, settings } from '../server';
import { TRUSTED_FOLDER, writeConfiguration } from './configuration';
import { launchAsterisk } from './process';

export const SECOND = {
  id: 'second',
  controlUrl: localUrl('secondSwitchHttp'),
  socketUrl: `ws://${LOOPBACK}:${PORTS.secondSwitchHttp}/ws`,
  sipHost: `${LOOPBACK}:${PORTS.secondSwitchSip}`,
  sipTransport: 'UDP',
} as const;

export type SecondSwitch = Awaited<ReturnType<typeof startSecondSwitch>>;

export const linksOnFirstSwitch = async () =>
  (await liveLegs(settings().SWITCH_CONTROL_URL)).filter(({ name }) => name.includes('-link-'));

/** Leaves the lane with one switch, as its other tests expect. */
async function forgetSecondSwitch() {
  for (const { id } of await linksOnFirstSwitch()) await controlOf().hangUp(id);
  for (const { id } of await companiesOn(SECOND.id)) {
    await refTo(COMPANIES, id).update({ switchIds: FieldValue.delete() });
  }
  for (const { id } of callsOn(SECOND.id, await findOpenCalls())) await refTo(CALLS, id).delete();
  await database.recursiveDelete(database.collection(SWITCHES.path));
}

export async function startSecondSwitch() {
  const folder = mkdtempSync(join(STACK_FOLDER, 'second-'));
  const configFile = writeConfiguration(
    folder,
    functionUrl('switchEvents'),
    settings().SWITCH_SECRET,
    {
      name: SECOND.id,
      httpPort: PORTS.secondSwitchHttp,
      sipPort: PORTS.secondSwitchSip,
    },
  );
  const launch = () => launchAsterisk(configFile, join(STACK_FOLDER, 'second-asterisk.log'));
  let asterisk = await launch();
  await addSwitch(SECOND);

  return {
    control: controlOf(SECOND.id),
    /** Makes it the company's home, with the first switch as the standby. */
    takeOn: ({ id }: { id: string }) => moveCompany(id, { home: SECOND.id, standby: 'first' }),
    trustCertificate() {
      cpSync(join(folder, 'fullchain.pem'), join(TRUSTED_FOLDER, 'second.pem'));
      execFileSync('openssl', ['rehash', TRUSTED_FOLDER]);
    },
    freeze: () => asterisk.freeze(),
    thaw: () => asterisk.thaw(),
    // Asterisk commits once a second, and a test's accounts may be younger than that.
    kill: () =>
      eventually(() => !existsSync(join(folder, 'astdb.sqlite3-journal'))).finally(asterisk.stop),
    restart: async () => void (asterisk = await launch()),
    recordingFolder: join(folder, 'spool/recording'),
    close: () => asterisk.stop().then(forgetSecondSwitch),
  };
}
