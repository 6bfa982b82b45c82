// ─── Seed: the receptionist, the Sales queue and the company's numbers ───────

import { randomUUID } from 'node:crypto';

import type { NumberInput } from '#domain/api/admin/numbers';
import { companyScope } from '#domain/mediaKeys';
import type { Greeting } from '#domain/model/audio';
import type { NumberType } from '#domain/model/phoneNumber';
import type { User } from '#domain/model/user';
import { makeChange } from '#functions/src/admin/changeLog';
import { addInvitedPerson } from '#functions/src/admin/invitations';
import { saveNumber } from '#functions/src/admin/numbers';
import { saveQueue } from '#functions/src/admin/queues';
import { saveReceptionist } from '#functions/src/admin/receptionists';
import { saveSharedBox } from '#functions/src/admin/sharedBoxes';
import { saveCompanyGreeting, saveHoldMusic } from '#functions/src/admin/sounds';
import { COMPANY_NUMBERS } from '../../testNumbers';
import { putNumber } from '../builders';
import { emailOf } from '../cast';
import type { Sample } from '../company';
import { storeHoldTune } from '../holdTune';
import { storeSpoken } from '../speech';
import { addWorkshop } from '../workshop';

type SampleNumber = Omit<NumberInput, 'e164'> & { type: NumberType };

async function addGreeting(
  admin: User,
  recording: string,
  details: Pick<Greeting, 'kind' | 'name'>,
): Promise<string> {
  const id = randomUUID();
  const clip = await storeSpoken(companyScope(admin.companyId), recording);
  await saveCompanyGreeting({ ...details, id, clip }, admin);
  return id;
}

async function addSalesQueue({ people }: Sample, overflowBoxId: string): Promise<string> {
  const { amara, tom, priya } = people;
  const id = randomUUID();
  await saveQueue(
    {
      id,
      name: 'Sales',
      greetingId: await addGreeting(amara.user, 'queue', { kind: 'queue', name: 'Please hold' }),
      memberExtensionIds: [amara, tom, priya].map(({ extension }) => extension.id),
      strategy: 'simultaneous',
      maxWaitSec: 60,
      overflowTo: null,
      overflowBoxId,
      followsCompanyHours: false,
      offersRingBack: true,
      ringBackMinutes: 30,
    },
    amara.user,
  );
  return id;
}

async function addMainMenu(sample: Sample, salesId: string, boxId: string): Promise<string> {
  const { amara, tom } = sample.people;
  const id = randomUUID();
  const kind = 'receptionist';
  const year = new Date().getFullYear();
  await saveReceptionist(
    {
      id,
      name: 'Main menu',
      numberId: null,
      greetingId: await addGreeting(amara.user, 'receptionist', { kind, name: 'Welcome' }),
      menu: [
        { digit: '1', kind: 'queue', target: salesId },
        { digit: '2', kind: 'extension', target: amara.extension.id },
        { digit: '3', kind: 'extension', target: tom.extension.id },
        { digit: '4', kind: 'queue', target: await addWorkshop(sample) },
      ],
      dialByName: true,
      whenNoChoice: { kind: 'voicemailBox', target: boxId },
      // Open at all hours, as Sales is, so that both can be tried in the evening too.
      openingHours: [],
      holidays: [`${year}-12-25/${year}-12-26`],
      closedGreetingId: await addGreeting(amara.user, 'closed', { kind, name: 'We’re closed' }),
      whenClosed: { kind: 'voicemailBox', target: boxId },
    },
    amara.user,
  );
  return id;
}

async function addNumbers({ people }: Sample, menuId: string, salesId: string): Promise<void> {
  const { user, extension } = people.amara;
  const numbers: Record<keyof typeof COMPANY_NUMBERS, SampleNumber> = {
    main: { type: 'local', label: 'Main number', route: 'receptionist', assignedTo: menuId },
    sales: { type: 'freephone', label: 'Sales line', route: 'queue', assignedTo: salesId },
    fax: { type: 'local', label: 'Fax', route: 'fax', assignedTo: extension.id },
    conference: { type: 'nongeographic', label: 'Meetings', route: 'conference', assignedTo: null },
    carrierAccess: {
      type: 'nongeographic',
      label: 'Access',
      route: 'carrierAccess',
      assignedTo: null,
    },
  };

  for (const [name, { type, ...routing }] of Object.entries(numbers)) {
    const { e164 } = COMPANY_NUMBERS[name as keyof typeof numbers];
    await putNumber({ e164, type });
    await saveNumber({ ...routing, e164 }, user);
  }
}

/** Goes through the admin's own operations, so that the change log has its entries too. */
export async function seed(sample: Sample): Promise<void> {
  const { amara, tom } = sample.people;
  const boxId = randomUUID();
  const memberExtensionIds = [amara.extension.id, tom.extension.id];
  await saveSharedBox(
    { id: boxId, name: 'Enquiries', memberExtensionIds, greetingId: null },
    amara.user,
  );

  const salesId = await addSalesQueue(sample, boxId);
  await addNumbers(sample, await addMainMenu(sample, salesId, boxId), salesId);

  const clip = await storeHoldTune(companyScope(sample.company.id));
  await saveHoldMusic({ id: randomUUID(), name: 'Harbour bells', clip, playing: true }, amara.user);

  await makeChange(amara.user, 'person', (scope) =>
    addInvitedPerson(scope, {
      displayName: 'Felix Achterberg',
      email: emailOf('felix'),
      role: 'employee',
      extensionNumber: '110',
      takeOverSpare: false,
    }),
  );
}
