// ─── Routes: admin ───────────────────────────────────────────────────────────

import { later } from '../../later/later';
import type { Routes } from '../route';

/** With no id, an editor adds something new. */
type Editor = { id?: string } | undefined;

export type AdminParams = {
  Admin: undefined;
  AdminPeople: undefined;
  AdminInvite: undefined;
  AdminPerson: { id: string };
  AdminRemoval: { id: string };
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
  AdminEmergency: undefined;
  AdminSupportDesk: undefined;
  AdminChanges: undefined;
};

/** The screens that open without being told which item to show. */
export type AdminDoor = {
  [Name in keyof AdminParams]: undefined extends AdminParams[Name] ? Name : never;
}[keyof AdminParams];

export const adminRoutes: Routes<AdminParams> = {
  Admin: { path: 'admin', screen: later('AdminScreen') },
  AdminPeople: {
    path: 'admin/people',
    screen: later('PeopleScreen'),
  },
  AdminInvite: {
    path: 'admin/invite',
    screen: later('InviteScreen'),
  },
  AdminPerson: {
    path: 'admin/people/:id',
    screen: later('PersonScreen'),
  },
  AdminRemoval: {
    path: 'admin/people/:id/remove',
    screen: later('RemovalScreen'),
  },
  AdminImport: {
    path: 'admin/import',
    screen: later('ImportScreen'),
  },
  AdminExtensions: {
    path: 'admin/extensions',
    screen: later('ExtensionsScreen'),
  },
  AdminExtension: {
    path: 'admin/extension',
    screen: later('ExtensionScreen'),
  },
  AdminNumbers: {
    path: 'admin/numbers',
    screen: later('NumbersScreen'),
  },
  AdminFreeNumbers: {
    path: 'admin/free-numbers',
    screen: later('FreeNumbersScreen'),
  },
  AdminNumberRequest: {
    path: 'admin/number-request',
    screen: later('NumberRequestScreen'),
  },
  AdminNewNumber: {
    path: 'admin/free-numbers/:id',
    screen: later('NewNumberScreen'),
  },
  AdminNumber: {
    path: 'admin/numbers/:id',
    screen: later('NumberScreen'),
  },
  AdminReceptionists: {
    path: 'admin/receptionists',
    screen: later('ReceptionistsScreen'),
  },
  AdminReceptionist: {
    path: 'admin/receptionist',
    screen: later('ReceptionistScreen'),
  },
  AdminQueues: {
    path: 'admin/queues',
    screen: later('QueuesScreen'),
  },
  AdminQueue: {
    path: 'admin/queue',
    screen: later('QueueScreen'),
  },
  AdminBoxes: {
    path: 'admin/voicemail-boxes',
    screen: later('BoxesScreen'),
  },
  AdminBox: {
    path: 'admin/voicemail-box',
    screen: later('BoxScreen'),
  },
  AdminGreetings: {
    path: 'admin/greetings',
    screen: later('CompanyGreetingsScreen'),
  },
  AdminGreeting: {
    path: 'admin/greeting',
    screen: later('CompanyGreetingScreen'),
  },
  AdminHoldMusic: {
    path: 'admin/hold-music',
    screen: later('HoldMusicScreen'),
  },
  AdminTrack: {
    path: 'admin/track',
    screen: later('TrackScreen'),
  },
  AdminTryCall: {
    path: 'admin/try-a-call',
    screen: later('TryCallScreen'),
  },
  AdminCompany: {
    path: 'admin/company',
    screen: later('CompanyScreen'),
  },
  AdminDestinations: {
    path: 'admin/destinations',
    screen: later('DestinationsScreen'),
  },
  AdminEmergency: {
    path: 'admin/emergency-calls',
    screen: later('AdminEmergencyScreen'),
  },
  AdminSupportDesk: {
    path: 'admin/support-desk',
    screen: later('AdminSupportDeskScreen'),
  },
  AdminChanges: {
    path: 'admin/changes',
    screen: later('ChangesScreen'),
  },
};
