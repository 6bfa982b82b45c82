// ─── Test: checking a deployment's settings ──────────────────────────────────

import { z } from 'zod';

import { readSettings, secureAddress } from '../settings';

const schema = z.object({ SOCKET_URL: secureAddress('ws'), SMTP_URL: secureAddress('smtp') });

test('encrypted addresses pass, and so does plain loopback', () => {
  const values = { SOCKET_URL: 'wss://switch.example/ws', SMTP_URL: 'smtp://127.0.0.1:25' };
  expect(readSettings(schema, values)).toEqual(values);
});

test('each missing or unencrypted setting is named, without its value', () => {
  expect(() => readSettings(schema, { SMTP_URL: 'smtp://me:secret@127.0.0.1.example' })).toThrow(
    new Error('Check these settings: SOCKET_URL is not set; SMTP_URL: must start with smtps://.'),
  );
});
