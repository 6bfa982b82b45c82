// ─── Functions test: switches that die, return and are drained ───────────────

import '../support/environment';

import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { FieldValue } from 'firebase-admin/firestore';

import { LOOPBACK } from '#dev/addresses';
import { serve } from '#dev/stack/httpServer';
import { COMPANIES } from '#domain/model/company';
import { SWITCHES } from '#domain/model/switch';
import { addSwitch, removeSwitch } from '#functions/operator/switches/adding';
import { drainSwitch } from '#functions/operator/switches/draining';
import { moveCompany } from '#functions/operator/switches/moving';
import { SETTINGS_VERSION } from '#functions/src/switch/accounts';
import { probeSwitches } from '#functions/src/switch/health';
import { performAs } from '../support/api';
import { addCompany, addEmployee, type Employee } from '../support/company';
import { duringOutage } from '../support/outage';
import { database, findRow, refTo, settings } from '../support/server';
import { restoreAccountsOf } from '../support/switches';

const SOCKET_URL = 'wss://second.example/ws';

const restorePoint = JSON.stringify({ version: SETTINGS_VERSION, point: 'complete' });
const RESTORED = [
  'Response: Success',
  ...['desk', 'app'].map((kind) => `Key: /restored/${kind}\r\nVal: ${restorePoint}`),
].join('\r\n\r\n');

/** The second switch's control port, behind a proxy that answers 502 while it is down. */
const second = { status: 200, taken: [] as string[] };
const controlPort = createServer(({ method, url }, response) => {
  if (second.status === 200) second.taken.push(`${method} ${url!.split('res_pjsip/')[1]}`);
  response.writeHead(second.status).end(url === '/rawman' ? RESTORED : '[]');
});

let stopControlPort: () => Promise<void>;
let robin: Employee;

const isMarkedDown = async () => Boolean((await findRow(SWITCHES, 'second'))?.downSince);
const openLine = (deviceId: string) => performAs(robin, 'openLine', { deviceId });

beforeAll(async () => {
  stopControlPort = await serve(controlPort, 0);
});
afterAll(() => stopControlPort());

beforeEach(async () => {
  Object.assign(second, { status: 200, taken: [] });
  await refTo(SWITCHES, 'second').set({
    id: 'second',
    controlUrl: `http://${LOOPBACK}:${(controlPort.address() as AddressInfo).port}`,
    socketUrl: SOCKET_URL,
    sipHost: 'second.example:5061',
    sipTransport: 'TLS',
  });
  robin = await addEmployee(await addCompany({ switchIds: ['second', 'first'] }), '101');
});

afterEach(async () => {
  await refTo(COMPANIES, robin.companyId).update({ switchIds: FieldValue.delete() });
  await database.recursiveDelete(database.collection(SWITCHES.path));
});

test('a desk phone is given its home as the server, and its standby as the backup', async () => {
  expect(await performAs(robin, 'linkDeskPhone', {})).toMatchObject({
    sipHost: 'second.example:5061',
    transport: 'TLS',
    backup: { sipHost: settings().SWITCH_SIP_HOST, transport: 'UDP' },
  });
});

test('a hiccup, a refused secret or a server that reaches no switch marks nothing down', async () => {
  second.status = 502;
  setTimeout(() => (second.status = 401), 1000);
  await probeSwitches(['second']);

  second.status = 502;
  await duringOutage('SWITCH_CONTROL_URL', () => probeSwitches(['second']));
  expect(await isMarkedDown()).toBe(false);
});

test('a switch that was down serves again only once it has what it missed', async () => {
  const { account: revoked } = await openLine('old');
  second.status = 502;
  const added = await openLine('new');
  await performAs(robin, 'closeLine', { deviceId: 'old' });
  expect(added).toMatchObject({
    socketUrl: settings().SWITCH_SOCKET_URL,
    otherSocketUrl: SOCKET_URL,
  });

  Object.assign(second, { status: 200, taken: [] });
  await probeSwitches(['second']);
  expect(await isMarkedDown()).toBe(true);

  await restoreAccountsOf('second');
  expect(second.taken).toEqual(
    expect.arrayContaining([`PUT auth/${added.account}`, `DELETE auth/${revoked}`]),
  );
  expect(await openLine('new')).toMatchObject({ socketUrl: SOCKET_URL });
});

test('the operator cannot leave a company with no switch', async () => {
  await expect(removeSwitch('second', { force: true })).rejects.toThrow(robin.companyId);
  await expect(moveCompany(robin.companyId, { home: 'first', standby: 'First' })).rejects.toThrow(
    'another switch',
  );

  await drainSwitch('second', {});
  await expect(drainSwitch('first', {})).rejects.toThrow('no other switch would serve');
  await expect(moveCompany(robin.companyId, { home: 'second' })).rejects.toThrow('not in service');
  await expect(drainSwitch('third', {})).rejects.toThrow("no switch is called 'third'");
});

test('a switch is not added on a link that would expose its calls’ keys', async () => {
  const adding = addSwitch({
    id: 'third',
    controlUrl: settings().SWITCH_CONTROL_URL,
    socketUrl: 'wss://third.example/ws',
    sipHost: 'third.example:5060',
    sipTransport: 'UDP',
  });
  await expect(adding).rejects.toThrow("third's --sip-host must be a TLS port");
});
