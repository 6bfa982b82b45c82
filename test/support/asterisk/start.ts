// ─── Asterisk for tests: takes the stand-in switch's place in the stack ──────

import { existsSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { LOOPBACK } from '../../../dev/addresses';
import type { StartPart, Stop } from '../../../dev/stack/context';
import { serve } from '../../../dev/stack/httpServer';
import { eventually } from '../eventually';
import { writeConfiguration } from './configuration';
import { FAULTS_ADDRESS_FILE, type Fault } from './faults';
import { openFunctionsLink } from './functionsLink';
import { launchAsterisk } from './process';

async function serveFaults(faults: Record<Fault, () => unknown>) {
  const server = createServer(async (request, response) => {
    response.setHeader('connection', 'close');
    try {
      await faults[request.url!.slice(1) as Fault]();
      response.end();
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  const stop = await serve(server, 0);
  const { port } = server.address() as AddressInfo;
  writeFileSync(FAULTS_ADDRESS_FILE, `http://${LOOPBACK}:${port}`);
  return stop;
}

export const start: StartPart = async ({ dataFolder, settings }) => {
  const link = await openFunctionsLink();
  const folder = join(dataFolder, 'asterisk');
  const configFile = writeConfiguration(folder, link.eventsUrl, settings.SWITCH_SECRET);
  let stopAsterisk: Stop | undefined;

  async function reviveSwitch() {
    stopAsterisk ??= await launchAsterisk(configFile, join(dataFolder, 'asterisk.log'));
  }

  async function killSwitch() {
    if (!stopAsterisk) return;
    // Asterisk commits once a second, and a test's accounts may be younger than that.
    await eventually(() => !existsSync(join(folder, 'astdb.sqlite3-journal')));
    await stopAsterisk();
    stopAsterisk = undefined;
  }

  await reviveSwitch();
  const stopFaults = await serveFaults({
    killSwitch,
    reviveSwitch,
    cutOffFunctions: link.cut,
    reconnectFunctions: link.mend,
  });

  return async () => {
    await stopFaults();
    await stopAsterisk?.();
    link.close();
  };
};
