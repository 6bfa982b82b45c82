// ─── Kannel for tests: the example configuration, with a pretend carrier ─────

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LOOPBACK } from '#dev/addresses';
import { eventsAddress } from '#dev/servers/sms/events';
import { serveHandsets } from '#dev/servers/sms/handsets';
import type { SentText } from '#dev/servers/sms/sentText';
import type { StackContext, StartPart, Stop } from '#dev/stack/context';
import { openJournal } from '#dev/stack/journal';
import { requireProgram } from '#dev/stack/prerequisites';
import { startProgram } from '#dev/stack/program';
import { fromRoot } from '#scripts/paths';
import { eventually } from '../eventually';
import { isListening } from '../network/edge';
import { connectSmsCentre } from './smsCentre';

const BOX_PORT = 13001;
const CENTRE_PORT = 13002;

const CARRIER = `
group = smsc
smsc = fake
smsc-id = carrier
port = ${CENTRE_PORT}
our-host = ${LOOPBACK}
connect-allow-ip = ${LOOPBACK}
`;

const configuration = ({ dataFolder, settings }: StackContext) =>
  readFileSync(fromRoot('switch/kannel.example/kannel.conf'), 'utf8')
    .replace(/https:\S+smsEvents/, eventsAddress(settings))
    .replace('CHANGE_SMS_USERNAME', settings.SMS_USERNAME)
    .replace(/CHANGE_\w+_PASSWORD/g, settings.SMS_PASSWORD)
    .replace(/\/(var\/spool|etc)\/kannel/g, dataFolder);

export const startKannel: StartPart = async (context) => {
  const { dataFolder } = context;
  const journal = openJournal<SentText>(dataFolder, 'sms');
  mkdirSync(join(dataFolder, 'reports'), { recursive: true });
  writeFileSync(join(dataFolder, 'kannel.conf'), configuration(context));
  writeFileSync(join(dataFolder, 'carrier.conf'), CARRIER);

  const stops: Stop[] = [];
  async function start(name: 'bearerbox' | 'smsbox', readyWhen: RegExp) {
    const logFile = join(dataFolder, `${name}.log`);
    const program = { name, command: requireProgram(name), args: ['kannel.conf'], cwd: dataFolder };
    stops.push(await startProgram({ ...program, logFile, readyWhen }));
  }

  await start('bearerbox', /Start-up done/);
  await eventually(() => isListening({ host: LOOPBACK, port: BOX_PORT }));
  await start('smsbox', /Connected to bearerbox/);
  const centre = await connectSmsCentre(CENTRE_PORT, journal.add);
  stops.push(await serveHandsets(journal, centre.deliver));

  return async () => {
    centre.close();
    await Promise.all(stops.map((stop) => stop()));
  };
};
