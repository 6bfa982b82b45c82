// ─── Admin: how each editor's fields merge, and what they are called ─────────

import {
  queueInput,
  receptionistInput,
  sharedBoxInput,
  type QueueInput,
  type ReceptionistInput,
  type SharedBoxInput,
} from '#domain/api/admin/callHandling';
import type { CompanyDetails, SupportDeskInput } from '#domain/api/admin/company';
import type { NumberInput } from '#domain/api/admin/numbers';
import { extensionInput, type ExtensionInput, type PersonInput } from '#domain/api/admin/people';
import type { CompanyGreetingInput, HoldMusicInput } from '#domain/api/admin/sounds';
import type { AnsweringRule } from '#domain/model/answeringRule';
import type { Calendar } from '#domain/model/calendar';
import type { DestinationPolicy, EmergencyRegistration } from '#domain/model/company';
import type { RotaSettings } from '#domain/model/rota';
import { calendarSchema } from '#domain/schemas/calendar';
import { rotaSchema } from '#domain/schemas/rota';
import type { EditRules } from './mergeEdit';

export const PERSON_EDIT: EditRules<PersonInput> = {
  names: {
    displayName: 'name',
    email: 'e-mail address',
    role: 'role',
    extensionNumber: 'extension',
  },
  quoted: ['displayName', 'email', 'extensionNumber'],
};

export const EXTENSION_EDIT: EditRules<ExtensionInput> = {
  names: {
    number: 'number',
    name: 'name',
    userId: 'who uses it',
    listenerExtensionIds: 'who hears its voicemail',
  },
  lists: { listenerExtensionIds: String },
  quoted: ['number', 'name'],
  schema: extensionInput,
};

export const ANSWERING_RULE_EDIT: EditRules<AnsweringRule> = {
  names: {
    name: 'name',
    schedule: 'when it applies',
    action: 'what it does',
    targetE164: 'what it does',
    targetId: 'what it does',
    ringSeconds: 'how long it rings',
  },
  quoted: ['name'],
};

export const NUMBER_EDIT: EditRules<NumberInput> = {
  names: {
    label: 'name',
    route: 'where it goes',
    assignedTo: 'where it goes',
    ringBackMinutes: 'time to ring back',
    missedCallText: 'the text to missed callers',
  },
  quoted: ['label'],
};

export const CALENDAR_EDIT: EditRules<Calendar> = {
  names: { openingHours: 'opening hours', holidays: 'holidays' },
  lists: { holidays: String },
  schema: calendarSchema,
};

const LINE_HOURS_NAMES = {
  followsCompanyHours: 'opening hours',
  ...CALENDAR_EDIT.names,
  closedGreetingId: 'greeting when closed',
  whenClosed: 'calls while closed',
};

export const RECEPTIONIST_EDIT: EditRules<ReceptionistInput> = {
  names: {
    name: 'name',
    numberId: 'number',
    greetingId: 'greeting',
    menu: 'menu',
    dialByName: 'dial by name',
    whenNoChoice: 'callers who press nothing',
    ...LINE_HOURS_NAMES,
  },
  lists: { menu: ({ digit }) => `key ${digit}`, holidays: String },
  quoted: ['name', 'numberId'],
  schema: receptionistInput,
};

export const QUEUE_EDIT: EditRules<QueueInput> = {
  names: {
    name: 'name',
    greetingId: 'greeting',
    memberExtensionIds: 'who answers',
    strategy: 'how it rings',
    maxWaitSec: 'longest wait',
    overflowTo: 'unanswered calls',
    overflowBoxId: 'where messages go',
    offersRingBack: 'the offer to ring back',
    ringBackMinutes: 'time to ring back',
    ...LINE_HOURS_NAMES,
  },
  lists: { memberExtensionIds: String, holidays: String },
  quoted: ['name'],
  schema: queueInput,
};

export const ROTA_EDIT: EditRules<RotaSettings> = {
  names: {
    name: 'name',
    turnExtensionIds: 'the turns',
    startsOn: 'the turns',
    handOverTime: 'hand-over time',
    swaps: 'swaps',
    backupExtensionIds: 'backups',
    ringSeconds: 'how long it rings',
  },
  lists: { swaps: ({ midweek }) => `in the week of ${midweek}` },
  quoted: ['name', 'handOverTime'],
  schema: rotaSchema,
};

export const SHARED_BOX_EDIT: EditRules<SharedBoxInput> = {
  names: { name: 'name', memberExtensionIds: 'who listens', greetingId: 'greeting' },
  lists: { memberExtensionIds: String },
  quoted: ['name'],
  schema: sharedBoxInput,
};

export const GREETING_EDIT: EditRules<CompanyGreetingInput> = {
  names: { name: 'name', kind: 'what it is for' },
  quoted: ['name'],
};

export const HOLD_MUSIC_EDIT: EditRules<HoldMusicInput> = {
  names: { name: 'name', playing: 'whether it plays' },
  quoted: ['name'],
};

export const COMPANY_EDIT: EditRules<CompanyDetails> = {
  names: { name: 'name', timeZone: 'time zone' },
  quoted: ['name', 'timeZone'],
};

export const DESTINATION_POLICY_EDIT: EditRules<DestinationPolicy> = {
  names: {
    allowedCountries: 'countries',
    allowPremiumRate: 'premium-rate numbers',
    allowPersonalNumbers: 'personal numbers',
    maxSimultaneousCalls: 'simultaneous calls',
    maxDailyUses: 'daily use',
  },
  lists: { allowedCountries: String },
  quoted: ['maxSimultaneousCalls', 'maxDailyUses'],
};

export const SUPPORT_DESK_EDIT: EditRules<SupportDeskInput> = {
  names: { phone: 'phone number', email: 'e-mail address' },
  quoted: ['phone', 'email'],
};

export const EMERGENCY_EDIT: EditRules<EmergencyRegistration> = {
  names: { e164: 'number', address: 'address' },
  quoted: ['e164', 'address'],
};
