// ─── Asterisk tests: Switch to mobile with an independent desk phone ─────────

import { button } from '../support/app';
import { startBaresip } from '../support/asterisk/baresip';
import { expectToHear } from '../support/browserAudio';
import { linkDesk } from '../support/callHandling';
import { activeCallsOf } from '../support/callRecords';
import { addOffice, APP_TONE, openPhone } from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

test('acceptance 4: a call on baresip switches to the app, and the desk leg ends', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const page = await openPhone(openApp, employee);
  const desk = await startBaresip(await linkDesk(employee), TONES.high);

  try {
    const customer = await trunk.call(direct, { tone: TONES.low });
    await customer.hears(TONES.high);
    await button(page, 'Switch to mobile').click();

    await expect.poll(desk.output).toMatch(/session closed/);
    await customer.hears(APP_TONE);
    await expectToHear(page, TONES.low);
    await expect
      .poll(() => activeCallsOf(employee))
      .toMatchObject([{ device: 'app', state: 'active' }]);

    await button(page, 'Hang up').click();
    await customer.ended();
  } finally {
    await desk.stop();
  }
});
