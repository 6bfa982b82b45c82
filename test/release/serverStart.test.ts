// ─── Release test: the server does not start on wrong settings ───────────────

import { spawnSync } from 'node:child_process';

import { EMULATOR_ENVIRONMENT } from '#dev/addresses';
import { newLocalSettings } from '#dev/stack/localSettings';
import { callableFor } from '#domain/api/callables';
import { runningFunctionsFolder } from '../support/deployedCopy';

const ENCRYPTED = {
  APP_URL: 'https://app.example',
  SWITCH_CONTROL_URL: 'https://switch.example',
  SWITCH_SOCKET_URL: 'wss://switch.example/ws',
  MEDIA_BUCKET_URL: 'https://files.example/bucket',
  PUSH_GATEWAY_URL: 'https://push.example',
  SMS_GATEWAY_URL: 'https://sms.example/hunter2',
};
const SMTP_URL = 'smtp://me:hunter2@mail.example:587';
const COMPLETE = { ...newLocalSettings(), ...ENCRYPTED, SMTP_URL };
const OPTIONAL = /^(GOTENBERG|SMS_EVENTS)_/;

/** Loading the bundle connects to nothing. */
async function load(environment: Record<string, string>, args = ['.']) {
  return spawnSync(process.execPath, args, {
    cwd: await runningFunctionsFolder(),
    env: { ...EMULATOR_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
}

const start = (settings = {}) => load({ FUNCTION_TARGET: 'perform', ...settings });

test('it starts on its settings alone, and a blank optional one counts as left out', async () => {
  expect(await start({ ...COMPLETE, MEDIA_REGION: '' })).toMatchObject({ status: 0 });
});

test('Firebase can list the functions before any setting exists', async () => {
  expect(await load({})).toMatchObject({ status: 0 });
});

test('whatever a call waits for is kept warm', async () => {
  const { stdout } = await load({}, [
    '--print',
    `Object.entries(require('./index.js'))
      .flatMap(([name, { __endpoint }]) => (__endpoint.minInstances === 1 ? name : []))
      .join()`,
  ]);
  const awaited = [
    'openLine',
    'controlCall',
    'switchToMobile',
    'startCarrierCall',
    'joinConference',
    'setMeetingE2ee',
  ].map(callableFor);
  expect(stdout.trim().split(',')).toEqual(expect.arrayContaining(awaited));
  expect(awaited).not.toContain(callableFor('convertAudio'));
});

test('routing starts without the fax libraries', async () => {
  const { stdout: loaded } = await load({ FUNCTION_TARGET: 'switchEvents', ...COMPLETE }, [
    '--print',
    'require("./index.js") && Object.keys(require.cache).join()',
  ]);
  expect(loaded).toContain('/firebase-admin/');
  expect(loaded).not.toMatch(/\/(sharp|pdf-lib|utif2|pdfium|fontkit|heic-decode)\//);
});

test('every missing setting is named', async () => {
  const { status, stderr } = await start();
  expect(status).toBe(1);
  const required = Object.keys(COMPLETE).filter((name) => !OPTIONAL.test(name));
  for (const name of required) expect(stderr).toContain(`${name} is not set`);
});

test('every unencrypted address is named, without its value', async () => {
  const plain = Object.entries(ENCRYPTED).map(([name, url]) => [name, url.replace('s://', '://')]);
  const { status, stderr } = await start({ ...COMPLETE, ...Object.fromEntries(plain) });
  expect(status).toBe(1);
  for (const [name] of plain) expect(stderr).toContain(`${name}: must start with`);
  expect(stderr).not.toContain('hunter2');
});

test('values that would fail only later, on a phone or on the switch, are named', async () => {
  const wrong = {
    STUN_URLS: 'stun:relay.example,relay.example:3478',
    TURN_URLS: 'turn://relay.example',
    SWITCH_SIP_HOST: 'sip:switch.example:5061',
    SWITCH_SECRET: 'replace-with-switch-secret',
  };
  const { stderr } = await start({ ...COMPLETE, ...wrong });
  for (const name of Object.keys(wrong)) expect(stderr).toContain(`${name}: must`);
});
