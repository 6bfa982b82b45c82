// ─── Asterisk for tests: it, and the services that can fail around it ────────

import { existsSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { functionUrl, LOOPBACK, PORTS } from '#dev/addresses';
import { start as startMail } from '#dev/servers/mail/start';
import { start as startMedia } from '#dev/servers/media/start';
import { start as startPush } from '#dev/servers/push/start';
import type { StartPart, Stop } from '#dev/stack/context';
import { serve } from '#dev/stack/httpServer';
import { eventually } from '../eventually';
import { startProxy } from '../network/proxy';
import { writeConfiguration } from './configuration';
import { FAULTS_ADDRESS_FILE, SERVICES, type Service } from './faults';
import { openLink, type Link, type LinkState } from './link';
import { launchAsterisk } from './process';

async function serveFaults(change: (service: Service, state: LinkState) => Promise<void>) {
  const server = createServer(async ({ url }, response) => {
    response.setHeader('connection', 'close');
    try {
      const [, service, state] = url!.split('/');
      await change(service as Service, state === 'cut' ? state : Number(state));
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
  const functions = await openLink(0, PORTS.functions);
  const links: Partial<Record<Service, Link>> = {
    functions,
    media: await openLink(PORTS.media, PORTS.mediaBehindLink),
    push: await openLink(PORTS.push, PORTS.pushBehindLink),
  };
  const eventsUrl = new URL(functionUrl('switchEvents'));
  eventsUrl.port = String(functions.port);
  const folder = join(dataFolder, 'asterisk');
  const configFile = writeConfiguration(folder, eventsUrl.href, settings.SWITCH_SECRET);

  async function startSwitch(): Promise<Stop> {
    const { stop: kill } = await launchAsterisk(configFile, join(dataFolder, 'asterisk.log'));
    return async () => {
      // Asterisk commits once a second, and a test's accounts may be younger than that.
      await eventually(() => !existsSync(join(folder, 'astdb.sqlite3-journal'))).finally(kill);
    };
  }

  const running = new Map<Service, Stop>();

  async function change(service: Service, state: LinkState) {
    const link = links[service];
    if (link) return link.set(state);

    if (state === 'cut') {
      await running.get(service)?.();
      running.delete(service);
    } else if (!running.has(service)) {
      running.set(service, await (service === 'mail' ? startMail(context) : startSwitch()));
    }
  }

  const stopProxy = await startProxy();
  const stopMedia = await startMedia(context, PORTS.mediaBehindLink);
  const stopPush = await startPush(context, PORTS.pushBehindLink);
  await Promise.all(SERVICES.map((service) => change(service, 0)));
  const stopFaults = await serveFaults(change);

  return async () => {
    await stopFaults();
    await Promise.all(SERVICES.map((service) => change(service, 'cut')));
    await Promise.all([stopProxy(), stopMedia(), stopPush()]);
    Object.values(links).forEach((link) => link.close());
  };
};
