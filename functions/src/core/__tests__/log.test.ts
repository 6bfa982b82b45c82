// ─── Test: what an operator finds in the log ─────────────────────────────────

import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { write } from 'firebase-functions/logger';

import { statusError } from '../failures';
import { logFailure, serviceUnavailable } from '../log';

jest.mock('firebase-functions/logger', () => ({ write: jest.fn() }));

const lastEntry = () => jest.mocked(write).mock.lastCall![0];

test('a silent service and a dead one are told apart, at error severity', async () => {
  const server = createServer((socket) => socket.unref()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/?password=hunter2`;
  const ask = (signal?: AbortSignal) =>
    fetch(url, { signal }).catch((error) => serviceUnavailable('sms', error, 'Try again.'));

  await ask(AbortSignal.timeout(20));
  expect(lastEntry()).toMatchObject({ severity: 'ERROR', service: 'sms', code: 'TimeoutError' });

  server.close();
  await ask();
  expect(lastEntry()).toMatchObject({ severity: 'ERROR', service: 'sms', code: 'ECONNREFUSED' });
  expect(JSON.stringify(lastEntry())).not.toContain('hunter2');
});

test('a caller that logs the refusal still names the service and the reason', () => {
  logFailure('An effect failed', serviceUnavailable('store', statusError(403), 'Try again.'), {
    effectId: 'one',
  });
  expect(lastEntry()).toMatchObject({ effectId: 'one', service: 'store', code: 403 });
});

test.each([
  ['firestore', { code: 14, metadata: {} }],
  ['auth', { code: 'auth/internal-error' }],
])('%s is known by its errors, whose words are left out', (service, fields) => {
  logFailure('It failed', Object.assign(new Error('robin@alder.example'), fields));
  expect(lastEntry()).toMatchObject({ service, code: fields.code });
  expect(JSON.stringify(lastEntry())).not.toContain('robin');
});
