// ─── Tour: the admin's people, numbers and company ───────────────────────────

import { chooseFile } from '../../../support/adminApp';
import { performAs } from '../../../support/api';
import { button } from '../../../support/app';
import { addNumber, type Employee } from '../../../support/company';
import type { Area } from '../guide';
import { NAMES } from '../wordyCompany';

const INVITED = 'Bartholomew Achterberg-Cholmondeley';
const STAFF_LIST = `Name,E-mail
Wilhelmina Vanderbilt-Okoro,wilhelmina.vanderbilt-okoro@alder.example
Maximilian Oyelaran-Fitzgerald,no address`;

export const adminCompany: Area<{ tom: Employee; ownNumber: string; freeNumber: string }> = {
  async seed({ company, staff, people }) {
    await performAs(staff.amara, 'invitePerson', {
      displayName: INVITED,
      email: `${company.id}@alder.example`,
      role: 'admin',
      extensionNumber: '110',
      takeOverSpare: false,
    });
    const { e164: freeNumber } = await addNumber();
    return { tom: staff.tom, ownNumber: people.tom.directNumber, freeNumber };
  },

  stops: {
    async Admin({ open, scrollTo }) {
      await open('Get your phones ringing');
      await scrollTo('Incoming calls');
    },
    AdminRecording: ({ open }) => open('Keep recordings for'),
    AdminPeople: ({ open }) => open(INVITED),
    async AdminInvite({ page, open, press }) {
      await open('Their work e-mail');
      await press('Send invitation', page.getByRole('alert').first());
    },
    AdminPerson: ({ open }, { tom }) => open('Full name', { id: tom.id }),
    AdminRemoval: ({ open }, { tom }) => open('What depends on them', { id: tom.id }),
    async AdminImport({ page, open, see }) {
      await open('For example');
      await chooseFile(page, 'Choose a file', 'Staff.csv', Buffer.from(STAFF_LIST));
      await see('Check the list');
    },
    AdminExtensions: ({ open }) => open(INVITED),
    async AdminExtension({ page, open, sheet }, { tom }) {
      await open('Who uses it', { id: tom.extensionId });
      await sheet(/^Who uses it/, 'Who uses it');
      await button(page, 'Delete extension').click();
      await sheet('Delete', 'This is still in use');
    },
    AdminNumbers: ({ open }) => open('Manchester studio'),
    AdminNumber: ({ open }, { ownNumber }) => open(`${NAMES.tom} (102)`, { id: ownNumber }),
    AdminFreeNumbers: ({ open }) => open('Choose a number'),
    async AdminNewNumber({ open, sheet }, { freeNumber }) {
      await open('Take this number', { id: freeNumber });
      await sheet(/^Calls go to/, 'Calls go to');
    },
    AdminNumberRequest: ({ open }) => open('Anything particular?'),
    async AdminCompany({ open, sheet }) {
      await open('Your plan');
      await sheet(/^Time zone/, 'Time zone');
    },
    async AdminDestinations({ open, sheet }) {
      await open('These guard your bill');
      await sheet(/^Allowed countries/, 'Allowed countries');
    },
    AdminEmergency: ({ open }) => open('An emergency call from a desk phone'),
    AdminSupportDesk: ({ open }) => open('Who should your team'),
    AdminChanges: ({ open }) => open(INVITED),
  },
};
