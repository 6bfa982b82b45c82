// ─── Call test: removing a person cuts off their call ────────────────────────

import { addOffice } from '../support/admin';
import { linkDesk } from '../support/callHandling';
import { addDirectNumber, someMobile } from '../support/company';
import { expect, test } from '../support/telephony/fixtures';

test('a removed person’s call ends, and their desk phone cannot register again', async ({
  trunk,
  deskPhone,
}) => {
  const { act, tom } = await addOffice();
  await addDirectNumber(tom);
  const desk = await deskPhone(await linkDesk(tom));
  const customer = someMobile();

  const call = await desk.call(customer);
  const farEnd = await trunk.nextCall(customer);
  farEnd.answer();
  await call.answered();

  await act('removePerson', { userId: tom.id });
  await Promise.all([call.ended(), farEnd.ended()]);
  expect(await desk.register()).not.toBe(200);
});
