// ─── Functions test: each editor's save keeps what was saved meanwhile ───────

import { answeringRulesOf } from '#domain/model/answeringRule';
import { queuesOf, receptionistsOf } from '#domain/model/callHandling';
import { COMPANIES } from '#domain/model/company';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { addOffice, edited, menuLeadingTo, queueOf } from '../../support/admin';
import { ruleFor } from '../../support/callHandlingRows';
import { addDirectNumber, addEmployee } from '../../support/company';
import { findRow } from '../../support/server';

test('queue members, holidays and countries add up', async () => {
  const { company, admin, tom, act } = await addOffice();
  const priya = await addEmployee(company, '103');
  const [queue, menu] = [queueOf([tom]), menuLeadingTo(tom)];
  await act('saveQueue', queue);
  await act('saveReceptionist', menu);

  for (const [member, holiday, country] of [
    [admin.extensionId, '2027-12-25', 'FR'],
    [priya.extensionId, '2027-12-26', 'IE'],
  ]) {
    await act('saveQueue', edited(queue, { memberExtensionIds: [tom.extensionId, member] }));
    await act('saveReceptionist', edited(menu, { holidays: [holiday] }));
    await act(
      'saveDestinationPolicy',
      edited(company.destinationPolicy, { allowedCountries: ['GB', country] }),
    );
  }

  expect((await findRow(queuesOf(company.id), queue.id))!.memberExtensionIds).toHaveLength(3);
  expect((await findRow(receptionistsOf(company.id), menu.id))!.holidays).toHaveLength(2);
  expect((await findRow(COMPANIES, company.id))!.destinationPolicy.allowedCountries).toHaveLength(
    3,
  );
});

test('renaming a number or a colleague’s rule leaves its calls where they were sent', async () => {
  const { company, admin, tom, act } = await addOffice();
  const number = await addDirectNumber(tom);
  await act('saveNumber', edited(number, { assignedTo: admin.extensionId }));
  await act('saveNumber', edited(number, { label: 'Orders' }));
  expect(await findRow(PHONE_NUMBERS, number.id)).toMatchObject({
    label: 'Orders',
    assignedTo: admin.extensionId,
  });

  const rule = ruleFor(tom.extensionId);
  const change = { extensionId: tom.extensionId, remove: [] };
  await act('changeAnsweringRules', { ...change, put: [{ ...rule, action: 'voicemail' }] });
  const { edit, ...renamed } = edited(rule, { name: 'Lunch' });
  await act('changeAnsweringRules', { ...change, put: [renamed], edit });
  expect(await findRow(answeringRulesOf(company.id), rule.id)).toMatchObject({
    name: 'Lunch',
    action: 'voicemail',
  });
});

test('a number that was given back is not taken again', async () => {
  const { tom, act } = await addOffice();
  const number = await addDirectNumber(tom);
  await act('deleteSetUpItem', { kind: 'number', id: number.id });
  await expect(act('saveNumber', edited(number, { label: 'Orders' }))).rejects.toThrow('deleted');
});
