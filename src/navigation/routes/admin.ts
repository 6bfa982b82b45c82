// ─── Routes: admin ───────────────────────────────────────────────────────────

import type { CallFilter } from '#domain/reports/tags';
import { AdminScreen } from '../../screens/admin/AdminScreen';
import { BoxesScreen } from '../../screens/admin/callHandling/BoxesScreen';
import { BoxScreen } from '../../screens/admin/callHandling/BoxScreen';
import { QueueScreen } from '../../screens/admin/callHandling/QueueScreen';
import { QueuesScreen } from '../../screens/admin/callHandling/QueuesScreen';
import { ReceptionistScreen } from '../../screens/admin/callHandling/ReceptionistScreen';
import { ReceptionistsScreen } from '../../screens/admin/callHandling/ReceptionistsScreen';
import { RotaScreen } from '../../screens/admin/callHandling/RotaScreen';
import { RotasScreen } from '../../screens/admin/callHandling/RotasScreen';
import { TryCallScreen } from '../../screens/admin/callHandling/TryCallScreen';
import { ChangesScreen } from '../../screens/admin/company/ChangesScreen';
import { CloseNowScreen } from '../../screens/admin/company/CloseNowScreen';
import { CompanyScreen } from '../../screens/admin/company/CompanyScreen';
import { DestinationsScreen } from '../../screens/admin/company/DestinationsScreen';
import { AdminEmergencyScreen } from '../../screens/admin/company/EmergencyScreen';
import { OpeningHoursScreen } from '../../screens/admin/company/OpeningHoursScreen';
import { RecordingScreen } from '../../screens/admin/company/RecordingScreen';
import { AdminSupportDeskScreen } from '../../screens/admin/company/SupportDeskScreen';
import { FreeNumbersScreen } from '../../screens/admin/numbers/FreeNumbersScreen';
import { NewNumberScreen } from '../../screens/admin/numbers/NewNumberScreen';
import { NumberRequestScreen } from '../../screens/admin/numbers/NumberRequestScreen';
import { NumberScreen } from '../../screens/admin/numbers/NumberScreen';
import { NumbersScreen } from '../../screens/admin/numbers/NumbersScreen';
import { ExtensionScreen } from '../../screens/admin/people/ExtensionScreen';
import { ExtensionsScreen } from '../../screens/admin/people/ExtensionsScreen';
import { ImportScreen } from '../../screens/admin/people/ImportScreen';
import { InviteScreen } from '../../screens/admin/people/InviteScreen';
import { PeopleScreen } from '../../screens/admin/people/PeopleScreen';
import { PersonScreen } from '../../screens/admin/people/PersonScreen';
import { RemovalScreen } from '../../screens/admin/people/RemovalScreen';
import { CallRecordScreen } from '../../screens/admin/reports/CallRecordScreen';
import { CompanyCallsScreen } from '../../screens/admin/reports/CompanyCallsScreen';
import { ReportsScreen } from '../../screens/admin/reports/ReportsScreen';
import { SubjectReportScreen } from '../../screens/admin/reports/SubjectReportScreen';
import { UsageScreen } from '../../screens/admin/reports/UsageScreen';
import { CompanyGreetingScreen } from '../../screens/admin/sounds/CompanyGreetingScreen';
import { CompanyGreetingsScreen } from '../../screens/admin/sounds/CompanyGreetingsScreen';
import { HoldMusicScreen } from '../../screens/admin/sounds/HoldMusicScreen';
import { TrackScreen } from '../../screens/admin/sounds/TrackScreen';
import { CustomerImportScreen } from '../../screens/customers/CustomerImportScreen';
import { route } from '../route';

/** With no id, an editor adds something new. */
type Editor = { id?: string } | undefined;

/** With no period, a report shows the current one. */
type Report = { period?: string };
type CallLog = Report & Partial<Record<keyof CallFilter | 'name', string>>;

export const adminRoutes = {
  Admin: route('admin', () => AdminScreen),
  AdminReports: route<Report | undefined>('admin/reports', () => ReportsScreen),
  AdminSubjectReport: route<Report & { subject: string; name?: string }>(
    'admin/reports/:subject',
    () => SubjectReportScreen,
  ),
  AdminCallLog: route<CallLog | undefined>('admin/calls', () => CompanyCallsScreen),
  AdminCall: route<{ callId: string }>('admin/calls/:callId', () => CallRecordScreen),
  AdminUsage: route<Report | undefined>('admin/usage', () => UsageScreen),
  AdminPeople: route('admin/people', () => PeopleScreen),
  AdminInvite: route('admin/invite', () => InviteScreen),
  AdminPerson: route<{ id: string }>('admin/people/:id', () => PersonScreen),
  AdminRemoval: route<{ id: string }>('admin/people/:id/remove', () => RemovalScreen),
  AdminCustomerImport: route('admin/import-customers', () => CustomerImportScreen),
  AdminImport: route('admin/import', () => ImportScreen),
  AdminExtensions: route('admin/extensions', () => ExtensionsScreen),
  AdminExtension: route<Editor>('admin/extension', () => ExtensionScreen),
  AdminNumbers: route('admin/numbers', () => NumbersScreen),
  AdminFreeNumbers: route('admin/free-numbers', () => FreeNumbersScreen),
  AdminNumberRequest: route<{ type?: string } | undefined>(
    'admin/number-request',
    () => NumberRequestScreen,
  ),
  AdminNewNumber: route<{ id: string }>('admin/free-numbers/:id', () => NewNumberScreen),
  AdminNumber: route<{ id: string }>('admin/numbers/:id', () => NumberScreen),
  AdminReceptionists: route('admin/receptionists', () => ReceptionistsScreen),
  AdminReceptionist: route<Editor>('admin/receptionist', () => ReceptionistScreen),
  AdminQueues: route('admin/queues', () => QueuesScreen),
  AdminQueue: route<Editor>('admin/queue', () => QueueScreen),
  AdminRotas: route('admin/rotas', () => RotasScreen),
  AdminRota: route<Editor>('admin/rota', () => RotaScreen),
  AdminOpeningHours: route('admin/opening-hours', () => OpeningHoursScreen),
  AdminCloseNow: route('admin/close-now', () => CloseNowScreen),
  AdminBoxes: route('admin/voicemail-boxes', () => BoxesScreen),
  AdminBox: route<Editor>('admin/voicemail-box', () => BoxScreen),
  AdminGreetings: route('admin/greetings', () => CompanyGreetingsScreen),
  AdminGreeting: route<{ id: string }>('admin/greeting', () => CompanyGreetingScreen),
  AdminHoldMusic: route('admin/hold-music', () => HoldMusicScreen),
  AdminTrack: route<{ id: string }>('admin/track', () => TrackScreen),
  AdminTryCall: route('admin/try-a-call', () => TryCallScreen),
  AdminCompany: route('admin/company', () => CompanyScreen),
  AdminDestinations: route('admin/destinations', () => DestinationsScreen),
  AdminEmergency: route('admin/emergency-calls', () => AdminEmergencyScreen),
  AdminRecording: route('admin/call-recording', () => RecordingScreen),
  AdminSupportDesk: route('admin/support-desk', () => AdminSupportDeskScreen),
  AdminChanges: route('admin/changes', () => ChangesScreen),
};
