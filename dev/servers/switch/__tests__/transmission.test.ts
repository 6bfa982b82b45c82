// ─── Tests: a fax between two pretend machines ───────────────────────────────

import { receivePages, sendPages, type Transmission } from '../fax/transmission';

const document = { route: 'a to b', tiff: Buffer.from('two pages'), pages: 2 };

function placeFaxCall() {
  const waiting = new Set<Transmission>();
  const call = new AbortController();
  return { waiting, call, sent: sendPages(waiting, document, call.signal) };
}

test('both ends confirm every page', async () => {
  const { waiting, call, sent } = placeFaxCall();
  const received = await receivePages(waiting, { route: 'a to b' }, call.signal);

  expect(received).toEqual({ pages: 2, error: '', tiff: document.tiff });
  expect(await sent).toEqual({ pages: 2, error: '' });
});

test('a hang-up after the first page fails, with that page confirmed', async () => {
  const { waiting, call, sent } = placeFaxCall();
  await receivePages(waiting, { route: 'a to b', mostPages: 1 }, call.signal);
  call.abort();

  expect(await sent).toEqual({ pages: 1, error: 'The call dropped prematurely' });
});

test('a machine on another call receives nothing', async () => {
  const { waiting, call, sent } = placeFaxCall();
  const received = receivePages(waiting, { route: 'a to c' }, call.signal);
  call.abort();

  expect((await received).tiff).toBeUndefined();
  expect((await sent).pages).toBe(0);
});
