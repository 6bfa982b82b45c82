// ─── Test: checking a deployment's settings ──────────────────────────────────

import { z } from 'zod';

import { mailServerAddress, readSettings, secureAddress } from '../settings';

const schema = z.object({ SOCKET_URL: secureAddress('ws'), SMTP_URL: mailServerAddress });

test('encrypted addresses pass, and so does plain loopback', () => {
  const values = { SOCKET_URL: 'wss://switch.example/ws', SMTP_URL: 'smtp://127.0.0.1:25' };
  expect(readSettings(schema, values)).toEqual(values);
});

test('each missing or unencrypted setting is named, without its value', () => {
  expect(() => readSettings(schema, { SOCKET_URL: 'ws://me:secret@127.0.0.1.example' })).toThrow(
    new Error('Check these settings: SOCKET_URL: must start with wss://; SMTP_URL is not set.'),
  );
});

test.each(['', '?requireTLS=true', '?requireTLS=false&ignoreTLS=true&opportunisticTLS=true'])(
  'a mail server on port 587 is accepted, and STARTTLS is required whatever %j says',
  (query) => {
    expect(mailServerAddress.parse(`smtp://me:p%40ss@mail.example:587${query}`)).toBe(
      'smtp://me:p%40ss@mail.example:587?requireTLS=true',
    );
  },
);
