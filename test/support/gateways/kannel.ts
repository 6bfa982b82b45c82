// ─── Kannel for tests: its fake SMS centre notes what a carrier would get ────

import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import { LOOPBACK, PORTS } from '#dev/addresses';
import type { SentText } from '#dev/servers/sms/start';
import type { StackContext, StartPart, Stop } from '#dev/stack/context';
import { openJournal } from '#dev/stack/journal';
import { requireProgram } from '#dev/stack/prerequisites';
import { startProgram } from '#dev/stack/program';
import { eventually } from '../eventually';

const ADMIN_PORT = 13000;
const BOX_PORT = 13001;
const CENTRE_PORT = 13002;

const configuration = ({ SMS_USERNAME, SMS_PASSWORD }: StackContext['settings']) => `
group = core
admin-port = ${ADMIN_PORT}
admin-interface = ${LOOPBACK}
admin-password = ${SMS_PASSWORD}
smsbox-port = ${BOX_PORT}
smsbox-interface = ${LOOPBACK}

group = smsc
smsc = fake
port = ${CENTRE_PORT}
our-host = ${LOOPBACK}
connect-allow-ip = ${LOOPBACK}

group = smsbox
bearerbox-host = ${LOOPBACK}
sendsms-port = ${PORTS.sms}
sendsms-interface = ${LOOPBACK}

group = sendsms-user
username = ${SMS_USERNAME}
password = ${SMS_PASSWORD}
default-sender = Dialfinch
`;

function isListening(port: number) {
  const probe = connect(port, LOOPBACK);
  return once(probe, 'connect')
    .catch(() => false)
    .finally(() => probe.destroy());
}

export const startKannel: StartPart = async ({ dataFolder, settings }) => {
  const journal = openJournal<SentText>(dataFolder, 'sms');
  writeFileSync(join(dataFolder, 'kannel.conf'), configuration(settings));

  function noteDelivery(line: string) {
    const [, to, text] = /Got message \d+: <\S+ (\S+) text (.*)>$/.exec(line) ?? [];
    if (to) journal.add({ to, text });
  }

  const stops: Stop[] = [];
  async function start(
    name: 'bearerbox' | 'smsbox' | 'fakesmsc',
    args: string[],
    readyWhen: RegExp,
  ) {
    const logFile = join(dataFolder, `${name}.log`);
    const program = { name, command: requireProgram(name), args, cwd: dataFolder };
    stops.push(await startProgram({ ...program, logFile, readyWhen, onLine: noteDelivery }));
  }

  await start('bearerbox', ['kannel.conf'], /Start-up done/);
  await eventually(() => isListening(BOX_PORT));
  await start('smsbox', ['kannel.conf'], /Connected to bearerbox/);
  // It insists on a message to send, even when told to send none.
  await start(
    'fakesmsc',
    ['-H', LOOPBACK, '-r', `${CENTRE_PORT}`, '-m', '0', 'unsent'],
    /starting/,
  );

  return async () => void (await Promise.all(stops.map((stop) => stop())));
};
