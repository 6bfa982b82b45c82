// ─── Asterisk test: what a caller sends stays text ───────────────────────────

import { linkDesk } from '../support/callHandling';
import { addCompany, addDirectNumber, addEmployee } from '../support/company';
import { settings } from '../support/server';
import { expect, test } from '../support/telephony/fixtures';

const AWKWARD_NAMES = [
  '${SECRET}',
  'Sum $[1 + 1]',
  '$(echo a) `echo b`',
  'a,b)&c^d|e;f=g',
  '((a}{',
  'Smile :) :1',
  `Zoë "Zed" O'Neil \\ 李`,
  'x&account=d000000000',
];

async function addRobin() {
  const robin = await addEmployee(await addCompany(), '101');
  return { login: await linkDesk(robin), e164: (await addDirectNumber(robin)).e164 };
}

test('a name that looks like dialplan or shell arrives unchanged', async ({ trunk, deskPhone }) => {
  const { login, e164 } = await addRobin();
  const desk = await deskPhone(login);

  for (const name of AWKWARD_NAMES) {
    const caller = await trunk.call(e164, { name });
    const offered = await desk.nextCall();
    expect.soft(offered.callerName).toBe(name);
    await caller.hangUp();
    await offered.ended();
  }
});

test('a caller’s number adds no header and reads no variable', async ({ trunk, deskPhone }) => {
  const { login, e164 } = await addRobin();
  const desk = await deskPhone(login);

  for (const number of ['1\r\nX-Added: 1', '${SECRET}']) {
    const caller = await trunk.call(e164, { from: encodeURIComponent(number) });
    const offered = await desk.nextCall();
    expect(offered.invite.header('X-Added')).toBe('');
    expect(offered.invite.raw).not.toContain(settings().SWITCH_SECRET);
    await caller.hangUp();
    await offered.ended();
  }
});

test('a number that the carrier marks private is not shown', async ({ trunk, deskPhone }) => {
  const { login, e164 } = await addRobin();
  const desk = await deskPhone(login);

  const headers = { 'P-Asserted-Identity': '"Sam" <sip:+447700900777@127.0.0.1>', Privacy: 'id' };
  await trunk.call(e164, { from: null, headers });

  const offered = await desk.nextCall();
  expect(offered.callerNumber).toBe('anonymous');
  expect(offered.invite.raw).not.toMatch(/7700900777|Sam/);
});

test('dialled text, and an outside caller’s 999, reach nobody', async ({ trunk, deskPhone }) => {
  const desk = await deskPhone((await addRobin()).login);

  const attempts = [
    await desk.call(encodeURIComponent('1&PJSIP/+447700900777@trunk')),
    await desk.call(encodeURIComponent('1),Dial(PJSIP/+447700900777@trunk')),
    await trunk.call('999'),
  ];

  await Promise.all(attempts.map((attempt) => attempt.ended()));
  expect(trunk.incoming).toEqual([]);
});
