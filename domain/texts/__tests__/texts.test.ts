// ─── Test: parts, STOP words, senders and the order of statuses ──────────────

import { senderAddress } from '../addresses';
import { consentIn } from '../consent';
import { sizeOfText } from '../parts';
import { isProgress } from '../thread';

test.each([
  ['a', 160, 'gsm', 1, 0],
  ['é', 161, 'gsm', 2, 145],
  ['€', 81, 'gsm', 2, 144],
  ['a', 307, 'gsm', 3, 152],
  ['`', 1, 'ucs2', 1, 69],
  ['я', 70, 'ucs2', 1, 0],
  ['🌿', 36, 'ucs2', 2, 62],
])('%s × %i is %s in %i parts', (character, times, encoding, parts, charactersLeft) => {
  expect(sizeOfText(character.repeat(times))).toEqual({ encoding, parts, charactersLeft });
});

test.each([
  [' stop! ', 'stop'],
  ['Please stop', 'stop'],
  ['STOP ALL', 'stop'],
  ['Opt-out', 'stop'],
  ['ＳＴＯＰ', 'stop'],
  ['Unstop', 'start'],
  ['Can you stop by?', null],
  ['Cancel my order', null],
])('“%s” asks for %s', (body, wish) => {
  expect(consentIn(body)).toBe(wish);
});

test.each([
  ['447700900123', '+447700900123'],
  ['+447700900123', '+447700900123'],
  ['00447700900123', '+447700900123'],
  ['07700900123', '+447700900123'],
  ['33639980123', '+33639980123'],
  ['4520123456', '+4520123456'],
  ['60123', '60123'],
  ['Royal/Mail', 'RoyalMail'],
  ['', 'Unknown'],
])('the sender “%s” is %s', (address, stored) => {
  expect(senderAddress(address, 'GB')).toBe(stored);
});

test.each([
  ['unconfirmed', 'sent', 2, true],
  ['failed', 'sent', 2, false],
  ['delivered', 'failed', 2, false],
  ['sent', 'unconfirmed', 2, false],
  ['queued', 'failed', 1, false],
  ['failed', 'delivered', 1, true],
])(
  'on a second attempt, %s to %s by a report of attempt %i: %s',
  (status, next, attempt, moves) => {
    expect(isProgress({ status, attempt: 2 }, next, attempt)).toBe(moves);
  },
);
