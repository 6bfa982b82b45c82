// ─── API: what each costly operation takes from the day's allowances ─────────

import type { z } from 'zod';

import type { OperationName, operations, ResultOf } from '#domain/api/catalogue';
import type { MeetingPlan } from '#domain/api/meetings';
import { storedPlanOf } from '#domain/meetings/plan';
import { COMPANIES } from '#domain/model/company';
import { meetingsOf } from '#domain/model/meeting';
import type { User } from '#domain/model/user';
import { requireColleague } from '../admin/lookups';
import { withinAllowances, type Cost } from '../core/allowances';
import { findRow, requireRow } from '../core/database';
import { megabytesAddedBy, type Upload } from '../media/userUrls';
import { planToSave } from '../meetings/planning';

interface Meter<Input, Result> {
  costs(input: Input, caller: User): Cost[] | Promise<Cost[]>;
  /** For an operation that reports a failure in its result, and does not throw it. */
  hasFailed?(result: Result, input: Input): boolean;
}

type Meters = {
  [Name in OperationName]?: Meter<z.output<(typeof operations)[Name]['input']>, ResultOf<Name>>;
};

function invitationsTo(people: { email: string }[]): Cost[] {
  return [
    { ceiling: 'invitations', amount: people.length },
    ...people.map(({ email }): Cost => ({ ceiling: 'invitationsToOneAddress', per: email })),
  ];
}

function mailsToGuests(guests: { email: string }[], host: User): Cost[] {
  return [
    { ceiling: 'guestInvitations', per: host.id, amount: guests.length },
    { ceiling: 'companyGuestInvitations', amount: guests.length },
    ...guests.map(({ email }): Cost => ({ ceiling: 'guestInvitationsToOneAddress', per: email })),
  ];
}

async function costsOfUpload(file: Upload, caller: User): Promise<Cost[]> {
  const amount = await megabytesAddedBy(file);
  return [
    { ceiling: 'uploadMegabytes', per: caller.id, amount },
    { ceiling: 'companyUploadMegabytes', amount },
  ];
}

function costsOfPlan({ meetingId, inviteeIds, invitedGuests }: MeetingPlan, host: User): Cost[] {
  return [
    { ceiling: 'meetingEdits', per: meetingId },
    // The host is sent one too.
    { ceiling: 'meetingInvitations', per: host.id, amount: inviteeIds.length + 1 },
    ...mailsToGuests(invitedGuests, host),
  ];
}

const METERS: Meters = {
  requestNumber: { costs: () => [{ ceiling: 'numberRequests' }] },
  saveEmergencyRegistration: { costs: () => [{ ceiling: 'emergencyAddresses' }] },
  sendSupportRequest: { costs: (_input, { id }) => [{ ceiling: 'supportRequests', per: id }] },
  startTestCall: { costs: (_input, { id }) => [{ ceiling: 'testCalls', per: id }] },
  convertAudio: {
    costs: (_input, { id }) => [{ ceiling: 'audioConversions', per: id, countsBadInput: true }],
  },
  previewFax: {
    costs: (_input, { id }) => [{ ceiling: 'faxPreviews', per: id, countsBadInput: true }],
  },
  invitePerson: { costs: (person) => invitationsTo([person]), hasFailed: ({ mailed }) => !mailed },
  resendInvitation: {
    costs: async ({ userId }, admin) => invitationsTo([await requireColleague(admin, userId)]),
  },
  savePerson: {
    async costs({ userId, email }, admin) {
      const person = await requireColleague(admin, userId);
      return email && email !== person.email ? invitationsTo([{ email }]) : [];
    },
    hasFailed: ({ mailed }) => !mailed,
  },
  importPeople: {
    costs: ({ rows }) => invitationsTo(rows),
    hasFailed: ({ unsent }, { rows }) => unsent === rows.length,
  },
  saveMeeting: {
    async costs(input, host) {
      const meeting = await findRow(meetingsOf(host.companyId), input.meetingId);
      // An edit also mails those who were invited since it began.
      const isOwn = meeting?.hostId === host.id;
      return costsOfPlan(isOwn ? planToSave(input, meeting) : input, host);
    },
  },
  skipOccurrence: {
    async costs({ meetingId }, host) {
      const meeting = await findRow(meetingsOf(host.companyId), meetingId);
      return meeting ? costsOfPlan(storedPlanOf(meeting), host) : [];
    },
  },
  replaceGuestLink: {
    async costs({ meetingId }, host) {
      const meeting = await findRow(meetingsOf(host.companyId), meetingId);
      return mailsToGuests(meeting?.invitedGuests ?? [], host);
    },
  },
  signUpload: { costs: costsOfUpload },
  copyFile: { costs: costsOfUpload },
  convertVoiceNote: {
    costs: (_input, { id }) => [{ ceiling: 'voiceNotes', per: id, countsBadInput: true }],
  },
};

export async function metered(
  name: string,
  input: unknown,
  caller: User | undefined,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const meter: Meter<unknown, unknown> | undefined = METERS[name as OperationName];
  if (!meter || !caller) return work();

  const [company, costs] = await Promise.all([
    requireRow('company', COMPANIES, caller.companyId),
    meter.costs(input, caller),
  ]);
  return withinAllowances(
    company,
    costs,
    work,
    (result) => meter.hasFailed?.(result, input) ?? false,
  );
}
