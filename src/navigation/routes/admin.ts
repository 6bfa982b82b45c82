// ─── Routes: admin ───────────────────────────────────────────────────────────

import { onDemand } from '../../utils/onDemand';
import type { Routes } from '../route';

/** With no id, an editor adds something new. */
type Editor = { id?: string } | undefined;

export type AdminParams = {
  Admin: undefined;
  AdminPeople: undefined;
  AdminInvite: undefined;
  AdminPerson: { id: string };
  AdminImport: undefined;
  AdminExtensions: undefined;
  AdminExtension: Editor;
  AdminNumbers: undefined;
  AdminFreeNumbers: undefined;
  AdminNumberRequest: { type?: string } | undefined;
  AdminNewNumber: { id: string };
  AdminNumber: { id: string };
  AdminReceptionists: undefined;
  AdminReceptionist: Editor;
  AdminQueues: undefined;
  AdminQueue: Editor;
  AdminBoxes: undefined;
  AdminBox: Editor;
  AdminGreetings: undefined;
  AdminGreeting: { id: string };
  AdminHoldMusic: undefined;
  AdminTrack: { id: string };
  AdminTryCall: undefined;
  AdminCompany: undefined;
  AdminDestinations: undefined;
  AdminSupportDesk: undefined;
  AdminChanges: undefined;
};

/** The screens that open without being told which item to show. */
export type AdminDoor = {
  [Name in keyof AdminParams]: undefined extends AdminParams[Name] ? Name : never;
}[keyof AdminParams];

export const adminRoutes: Routes<AdminParams> = {
  Admin: { path: 'admin', screen: onDemand(() => import('../../screens/admin/AdminScreen')) },
  AdminPeople: {
    path: 'admin/people',
    screen: onDemand(() => import('../../screens/admin/people/PeopleScreen')),
  },
  AdminInvite: {
    path: 'admin/invite',
    screen: onDemand(() => import('../../screens/admin/people/InviteScreen')),
  },
  AdminPerson: {
    path: 'admin/people/:id',
    screen: onDemand(() => import('../../screens/admin/people/PersonScreen')),
  },
  AdminImport: {
    path: 'admin/import',
    screen: onDemand(() => import('../../screens/admin/people/ImportScreen')),
  },
  AdminExtensions: {
    path: 'admin/extensions',
    screen: onDemand(() => import('../../screens/admin/people/ExtensionsScreen')),
  },
  AdminExtension: {
    path: 'admin/extension',
    screen: onDemand(() => import('../../screens/admin/people/ExtensionScreen')),
  },
  AdminNumbers: {
    path: 'admin/numbers',
    screen: onDemand(() => import('../../screens/admin/numbers/NumbersScreen')),
  },
  AdminFreeNumbers: {
    path: 'admin/free-numbers',
    screen: onDemand(() => import('../../screens/admin/numbers/FreeNumbersScreen')),
  },
  AdminNumberRequest: {
    path: 'admin/number-request',
    screen: onDemand(() => import('../../screens/admin/numbers/NumberRequestScreen')),
  },
  AdminNewNumber: {
    path: 'admin/free-numbers/:id',
    screen: onDemand(() => import('../../screens/admin/numbers/NewNumberScreen')),
  },
  AdminNumber: {
    path: 'admin/numbers/:id',
    screen: onDemand(() => import('../../screens/admin/numbers/NumberScreen')),
  },
  AdminReceptionists: {
    path: 'admin/receptionists',
    screen: onDemand(() => import('../../screens/admin/callHandling/ReceptionistsScreen')),
  },
  AdminReceptionist: {
    path: 'admin/receptionist',
    screen: onDemand(() => import('../../screens/admin/callHandling/ReceptionistScreen')),
  },
  AdminQueues: {
    path: 'admin/queues',
    screen: onDemand(() => import('../../screens/admin/callHandling/QueuesScreen')),
  },
  AdminQueue: {
    path: 'admin/queue',
    screen: onDemand(() => import('../../screens/admin/callHandling/QueueScreen')),
  },
  AdminBoxes: {
    path: 'admin/voicemail-boxes',
    screen: onDemand(() => import('../../screens/admin/callHandling/BoxesScreen')),
  },
  AdminBox: {
    path: 'admin/voicemail-box',
    screen: onDemand(() => import('../../screens/admin/callHandling/BoxScreen')),
  },
  AdminGreetings: {
    path: 'admin/greetings',
    screen: onDemand(() => import('../../screens/admin/sounds/CompanyGreetingsScreen')),
  },
  AdminGreeting: {
    path: 'admin/greeting',
    screen: onDemand(() => import('../../screens/admin/sounds/CompanyGreetingScreen')),
  },
  AdminHoldMusic: {
    path: 'admin/hold-music',
    screen: onDemand(() => import('../../screens/admin/sounds/HoldMusicScreen')),
  },
  AdminTrack: {
    path: 'admin/track',
    screen: onDemand(() => import('../../screens/admin/sounds/TrackScreen')),
  },
  AdminTryCall: {
    path: 'admin/try-a-call',
    screen: onDemand(() => import('../../screens/admin/callHandling/TryCallScreen')),
  },
  AdminCompany: {
    path: 'admin/company',
    screen: onDemand(() => import('../../screens/admin/company/CompanyScreen')),
  },
  AdminDestinations: {
    path: 'admin/destinations',
    screen: onDemand(() => import('../../screens/admin/company/DestinationsScreen')),
  },
  AdminSupportDesk: {
    path: 'admin/support-desk',
    screen: onDemand(() => import('../../screens/admin/company/SupportDeskScreen')),
  },
  AdminChanges: {
    path: 'admin/changes',
    screen: onDemand(() => import('../../screens/admin/company/ChangesScreen')),
  },
};
