// ─── Asterisk for tests: it, and the services that can fail around it ────────

import { existsSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { LOOPBACK } from '#dev/addresses';
import { start as startMail } from '#dev/servers/mail/start';
import { start as startMedia } from '#dev/servers/media/start';
import { start as startPush } from '#dev/servers/push/start';
import type { StartPart, Stop } from '#dev/stack/context';
import { serve } from '#dev/stack/httpServer';
import { eventually } from '../eventually';
import { writeConfiguration } from './configuration';
import { FAULTS_ADDRESS_FILE, SERVICES, type Service } from './faults';
import { openFunctionsLink } from './functionsLink';
import { launchAsterisk } from './process';

type Control = (service: Service) => Promise<void>;

async function serveFaults(bringUp: Control, takeDown: Control) {
  const server = createServer(async ({ method, url }, response) => {
    response.setHeader('connection', 'close');
    try {
      await (method === 'PUT' ? bringUp : takeDown)(url!.slice(1) as Service);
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

export const start: StartPart = async (context) => {
  const { dataFolder, settings } = context;
  const link = await openFunctionsLink();
  const folder = join(dataFolder, 'asterisk');
  const configFile = writeConfiguration(folder, link.eventsUrl, settings.SWITCH_SECRET);

  async function startSwitch(): Promise<Stop> {
    const kill = await launchAsterisk(configFile, join(dataFolder, 'asterisk.log'));
    return async () => {
      // Asterisk commits once a second, and a test's accounts may be younger than that.
      await eventually(() => !existsSync(join(folder, 'astdb.sqlite3-journal'))).finally(kill);
    };
  }

  const parts: Record<Service, StartPart> = {
    functions: link.start,
    media: startMedia,
    push: startPush,
    mail: startMail,
    switch: startSwitch,
  };
  const running = new Map<Service, Stop>();

  async function bringUp(service: Service) {
    if (!running.has(service)) running.set(service, await parts[service](context));
  }

  async function takeDown(service: Service) {
    await running.get(service)?.();
    running.delete(service);
  }

  await Promise.all(SERVICES.map(bringUp));
  const stopFaults = await serveFaults(bringUp, takeDown);

  return async () => {
    await stopFaults();
    await Promise.all(SERVICES.map(takeDown));
    link.close();
  };
};
