// ─── Tour: the dialpad, a call, Recent and contacts ──────────────────────────

import { seed as seedCalls } from '#dev/seed/areas/calls';
import { seed as seedCustomers } from '#dev/seed/areas/customers';
import { seed as seedHistory } from '#dev/seed/areas/history';
import { seed as seedRingBacks } from '#dev/seed/areas/ringBacks';
import { TEST_NUMBERS } from '#dev/testNumbers';
import { button, expect, field } from '../../../support/app';
import { addQueue } from '../../../support/callHandling';
import { callLogOf } from '../../../support/callRecords';
import { addCustomer } from '../../../support/customers';
import { callScreen, dial, LINE_READY } from '../../../support/phoneApp';
import { putWaitingCallers } from '../../../support/waitingCallers';
import type { Area } from '../guide';
import { NAMES } from '../wordyCompany';

const WAITING_CALLER = 'Marguerite Okonkwo-Vandersteen';

export const calls: Area<Record<'callLogId' | 'customerId' | 'extensionId', string>> = {
  async seed(sample) {
    await seedCalls(sample);
    await seedCustomers(sample);
    await seedHistory(sample);
    await seedRingBacks(sample);
    const { id: customerId } = await addCustomer(sample.company, {
      name: 'Annunziata Featherstonehaugh-Cholmondeley',
      organisation: 'North Riding Agricultural Machinery Cooperative',
      numbers: ['+447700900871', '+12025550143'],
    });
    const { amara, tom, idris } = sample.staff;
    const queue = await addQueue(sample.company, {
      name: 'Hotel and restaurant refurbishments',
      memberExtensionIds: [amara, tom, idris].map(({ extensionId }) => extensionId),
      overflowBoxId: amara.extension.voicemailBoxId,
    });
    await putWaitingCallers(queue, [WAITING_CALLER]);
    const log = await callLogOf(sample.staff.amara);
    return {
      customerId,
      extensionId: idris.extensionId,
      callLogId: log.find(({ direction }) => direction === 'in')!.id,
    };
  },

  stops: {
    async Calls({ page, openTab, see, sheet, press, segment }) {
      await openTab(LINE_READY);
      await sheet(/^Caller ID/, 'The number people see');
      await field(page, 'Number to call').fill('77');
      await see(NAMES.priya);

      await dial(page, TEST_NUMBERS.tone.e164);
      await see(page.getByRole('timer'));
      await sheet('Keypad', 'Keypad');
      await sheet('Transfer', 'Transfer the call');
      await sheet('More', 'This call');
      await press('Minimise', page.getByRole('region', { name: 'Minimised call' }));
      await button(page, 'Hang up').click();
      await expect(button(page, 'Hang up')).toBeHidden();

      await dial(page, TEST_NUMBERS.busy.e164);
      await see('Line busy');
      await button(page, 'Close').click();
      await expect(callScreen(page)).toBeHidden();
      await segment('Recent', 'Marlowe Joinery');
      await segment('Missed', 'Left a message');
    },
    MyQueues: ({ open }) => open(WAITING_CALLER),
    async RingBack({ open, sheet }) {
      await open('Left a message', { number: TEST_NUMBERS.echo.e164 });
      await sheet('Close it', 'Why is no call needed?');
    },
    CallDetail: ({ open }, { callLogId }) => open('How it was handled', { callLogId }),
    async Contacts({ openTab, sheet, segment }) {
      await openTab(NAMES.idris);
      await sheet(/^Idris/, NAMES.idris);
      await segment('Customers', 'Annunziata');
      await segment('Device contacts', 'no address book');
    },
    Colleague: ({ open }, { extensionId }) => open('Manchester studio', { extensionId }),
    async History({ open, sheet }) {
      await open('Last spoke to', { number: TEST_NUMBERS.tone.e164 });
      await sheet('Add a note', 'Note about Marlowe Joinery');
    },
    async CustomerEditor({ open, sheet }, { customerId }) {
      await open('Edit customer', { customerId });
      await sheet('Merge with another', 'Merge with');
    },
    AdminCustomerImport: ({ open }) => open('For example'),
  },
};
