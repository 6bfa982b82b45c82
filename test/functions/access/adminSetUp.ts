// ─── Access rows: an admin's work on numbers, call handling and settings ─────

import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';

import { companyScope } from '#domain/mediaKeys';
import { forAdmins, type AccessRows, type Scene } from '../../support/access';
import { menuLeadingTo, queueOf } from '../../support/admin';
import { OFFICE_HOURS, rotaWith } from '../../support/callHandlingRows';
import { addDirectNumber } from '../../support/company';
import { addToneClip } from '../../support/media';

const namingOurs = { ...forAdmins, outsider: 'not-found' } as const;
const onOwnCompany = { ...forAdmins, outsider: 'allowed' } as const;

const ourSound = async ({ company }: Scene) => ({
  id: randomUUID(),
  name: 'Tone',
  clip: await addToneClip(companyScope(company.id), 440),
});

export const rows: AccessRows = {
  listFreeNumbers: { ...onOwnCompany, input: () => ({ type: 'local' }) },
  requestNumber: { ...onOwnCompany, input: () => ({ type: 'local', note: '' }) },
  saveNumber: { ...namingOurs, input: ({ number }) => ({ ...number, route: 'none' }) },
  deleteSetUpItem: { ...namingOurs, input: ({ number }) => ({ kind: 'number', id: number.id }) },

  listDeadEnds: { ...onOwnCompany, input: () => ({}) },
  saveReceptionist: {
    ...namingOurs,
    input: ({ number, employee }) => menuLeadingTo(employee, { numberId: number.id }),
  },
  saveQueue: { ...namingOurs, input: ({ employee }) => queueOf([employee]) },
  saveRota: {
    ...namingOurs,
    input: ({ employee }) => rotaWith({ turnExtensionIds: [employee.extensionId] }),
  },
  saveSharedBox: {
    ...namingOurs,
    input: ({ employee }) => ({
      id: randomUUID(),
      name: 'Enquiries',
      memberExtensionIds: [employee.extensionId],
      greetingId: null,
    }),
  },
  saveCompanyGreeting: {
    ...forAdmins,
    outsider: 'permission-denied',
    input: async (scene) => ({ ...(await ourSound(scene)), kind: 'queue' }),
  },
  saveHoldMusic: {
    ...forAdmins,
    outsider: 'permission-denied',
    input: async (scene) => ({ ...(await ourSound(scene)), playing: true }),
  },

  saveOpeningHours: {
    ...onOwnCompany,
    input: () => ({ openingHours: [OFFICE_HOURS], holidays: [] }),
  },
  closeNow: {
    ...onOwnCompany,
    input: () => ({ until: Date.now() + millisecondsInHour, greetingId: null }),
  },
  reopenNow: { ...onOwnCompany, input: () => ({}) },

  saveCompanyDetails: {
    ...onOwnCompany,
    input: ({ company }) => ({ ...company, name: 'Renamed' }),
  },
  saveDestinationPolicy: {
    ...onOwnCompany,
    input: ({ company }) => ({ ...company.destinationPolicy, allowPremiumRate: true }),
  },
  saveEmergencyRegistration: {
    ...namingOurs,
    input: async ({ employee }) => ({
      e164: (await addDirectNumber(employee)).e164,
      address: '1 Mill Lane, Leeds LS1 1AA',
    }),
  },
  saveSupportDesk: { ...onOwnCompany, input: () => ({ phone: null, email: 'help@alder.example' }) },
};
