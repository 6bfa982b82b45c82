// ─── Test: texts in both directions, on the stand-in and on Kannel ───────────

import '../support/environment';

import { eventually } from '../support/eventually';
import { latestTextTo, sendersTo, textFromOutside, textsTo } from '../support/sms';
import { addTextingOffice } from '../support/texts';

const BODIES = {
  short: 'Café & co: £5 + 10% = €6?',
  long: 'A quote covers doors, handles and fitting. '.repeat(8).trim(),
  'non-Latin': 'Дякую, 谢谢 🌿',
  'long non-Latin': 'Καλημέρα, η παραγγελία σας είναι έτοιμη 🎉 '.repeat(4).trim(),
};

test.each(Object.entries(BODIES))('a %s text arrives whole, each way', async (_, body) => {
  const { sales, mobile, send, texts, untilStatus } = await addTextingOffice();

  await textFromOutside({ from: mobile, to: sales.e164, text: body });
  expect(await eventually(async () => (await texts())[0])).toMatchObject({ direction: 'in', body });

  await untilStatus(await send(body), 'delivered');
  await latestTextTo(mobile);
  expect(textsTo(mobile)).toEqual([body]);
  expect(sendersTo(mobile)).toEqual([sales.e164]);
});
