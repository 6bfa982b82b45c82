// ─── Test: STUN and TURN servers for a device ────────────────────────────────

import { iceServersFor } from '../iceServers';

const NOON = Date.parse('2026-01-05T12:00Z');

test('TURN credentials are those that coturn derives, and lapse in twelve hours', () => {
  const settings = {
    STUN_URLS: ['stun:relay.example'],
    TURN_URLS: ['turns:relay.example'],
    TURN_SECRET: 'north',
  };
  expect(iceServersFor('a123456789', NOON, settings)).toEqual({
    expiresAt: Date.parse('2026-01-06T00:00Z'),
    iceServers: [
      { urls: settings.STUN_URLS },
      // printf 1767657600:a123456789 | openssl dgst -sha1 -hmac north -binary | base64
      {
        urls: settings.TURN_URLS,
        username: '1767657600:a123456789',
        credential: 'Cp4O75P85WuXsXkvk3fMdoBMZq4=',
      },
    ],
  });
});

test('with none in the settings, the app is given none', () => {
  const settings = { STUN_URLS: [], TURN_URLS: [], TURN_SECRET: 'north' };
  expect(iceServersFor('a123456789', NOON, settings).iceServers).toEqual([]);
});
