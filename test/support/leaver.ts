// ─── Test support: an office in which much depends on one person ─────────────

import { addForwardingRule, addOffice, menuLeadingTo, queueOf } from './admin';
import { addDirectNumber, addNumber } from './company';

/** Tom is a queue's only member, and has a menu key, a number, the fax and Amara's forwarded calls. */
export async function addOfficeRelyingOnTom() {
  const office = await addOffice();
  const { company, admin, tom, act } = office;
  const queue = queueOf([tom]);
  const menu = menuLeadingTo(tom, {
    whenNoChoice: { kind: 'voicemailBox', target: tom.extension.voicemailBoxId },
  });
  await act('saveQueue', queue);
  await act('saveReceptionist', menu);
  await addForwardingRule(admin, { targetId: tom.extensionId });
  const directLine = await addDirectNumber(tom);
  const faxLine = await addNumber({
    companyId: company.id,
    route: 'fax',
    assignedTo: tom.extensionId,
  });
  return { ...office, queue, menu, directLine, faxLine };
}
