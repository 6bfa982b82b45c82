// ─── Release 0.1.0: a company's set-up, as it was stored ─────────────────────

// Never edit these documents: when a type stops fitting one, the new code needs a migration.

import type { AnsweringRule } from '#domain/model/answeringRule';
import type { Greeting, MusicOnHold } from '#domain/model/audio';
import type { AutoReceptionist, Queue } from '#domain/model/callHandling';
import type { Company } from '#domain/model/company';
import type { Extension, ExtensionClaim } from '#domain/model/extension';
import type { PhoneNumber } from '#domain/model/phoneNumber';
import type { SipAccount } from '#domain/model/sipAccount';
import type { SsoConnection } from '#domain/model/ssoConnection';
import type { User } from '#domain/model/user';
import type { BoxSettings, VoicemailBox } from '#domain/model/voicemail';
import type { PushRegistration } from '#domain/push';

export const SET_UP = {
  'companies/old': {
    id: 'old',
    name: 'Oldfield & Sons',
    country: 'GB',
    timeZone: 'Europe/London',
    defaultMusicOnHoldId: 'bells',
    conferencing: true,
    destinationPolicy: {
      allowedCountries: ['GB'],
      allowPremiumRate: false,
      allowPersonalNumbers: false,
      maxSimultaneousCalls: 6,
      maxDailyUses: 500,
    },
    supportDesk: { phone: null, email: 'help@old.test' },
  } satisfies Company,
  'users/jo': {
    id: 'jo',
    authId: 'jo',
    companyId: 'old',
    email: 'jo@old.test',
    displayName: 'Jo',
    role: 'admin',
    extensionId: 'desk',
    mobileNumber: null,
    invitedAt: null,
    preferences: {
      callerId: null,
      callMode: 'voip',
      confirmCallBack: true,
      blockedNumbers: ['+442079460799'],
      mutedNotifications: ['fax'],
    },
    searchKeys: 'j jo o ol old l ld d t te tes test e es est s st'.split(' '),
  } satisfies User,
  'users/jo/pushRegistrations/phone': {
    id: 'phone',
    userId: 'jo',
    platform: 'android',
    token: 'old-token',
    voipToken: null,
    refreshedAt: 1767258000000,
  } satisfies PushRegistration,
  'sipAccounts/a0ld0ld0ld': {
    id: 'a0ld0ld0ld',
    kind: 'app',
    companyId: 'old',
    userId: 'jo',
    deviceId: 'phone',
    password: 'old-password',
    lastUsedAt: 1767258000000,
  } satisfies SipAccount,
  'ssoConnections/old.test': {
    id: 'old.test',
    companyId: 'old',
    issuer: 'https://login.old.test',
    clientId: 'dialfinch',
  } satisfies SsoConnection,
  'phoneNumbers/+442079460700': {
    id: '+442079460700',
    e164: '+442079460700',
    companyId: 'old',
    country: 'GB',
    type: 'local',
    label: 'Main number',
    route: 'receptionist',
    assignedTo: 'menu',
  } satisfies PhoneNumber,
  'companies/old/extensions/desk': {
    id: 'desk',
    companyId: 'old',
    number: '101',
    name: 'Jo',
    userId: 'jo',
    voicemailBoxId: 'box',
    deskDeviceId: null,
    screeningOn: false,
    doNotDisturb: false,
    takesQueueCalls: true,
    liveCallIds: [],
    searchKeys: 'j jo o 1 10 101 0 01'.split(' '),
    keypadKeys: ['5', '56'],
  } satisfies Extension,
  'companies/old/extensionClaims/101': { id: '101', extensionId: 'desk' } satisfies ExtensionClaim,
  'companies/old/voicemailBoxes/box': {
    id: 'box',
    companyId: 'old',
    name: 'Jo',
    kind: 'personal',
    memberExtensionIds: ['desk'],
    greetingId: null,
  } satisfies VoicemailBox,
  'companies/old/voicemailSettings/box': { pinSetAt: 1767258000000 } satisfies Omit<
    BoxSettings,
    'id'
  >,
  'companies/old/voicemailPins/box': {
    salt: '8c1f0e5a7b2d4c6e9f30a1b2c3d4e5f6',
    pinHash: '2901b1f6b2ae4eb746656299fec8f02b378f8596110206204457d51bde63962f',
  },
  'companies/old/answeringRules/office': {
    id: 'office',
    extensionId: 'desk',
    name: 'Office',
    schedule: { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' },
    action: 'ring_app',
    targetE164: null,
    targetId: null,
    ringSeconds: 20,
    priority: 1,
  } satisfies AnsweringRule,
  'companies/old/receptionists/menu': {
    id: 'menu',
    companyId: 'old',
    name: 'Main menu',
    numberId: '+442079460700',
    greetingId: 'welcome',
    menu: [{ digit: '2', kind: 'queue', target: 'sales' }],
    dialByName: true,
    openingHours: [{ days: [1, 2, 3, 4, 5], start: '08:00', end: '18:00' }],
    holidays: ['2027-12-25'],
    closedGreetingId: null,
    whenClosed: { kind: 'voicemailBox', target: 'box' },
    whenNoChoice: null,
  } satisfies AutoReceptionist,
  'companies/old/queues/sales': {
    id: 'sales',
    companyId: 'old',
    name: 'Sales',
    greetingId: null,
    memberExtensionIds: ['desk'],
    strategy: 'rotating',
    maxWaitSec: 60,
    overflowAction: 'voicemail',
    overflowBoxId: 'box',
    overflowE164: null,
  } satisfies Queue,
  'companies/old/greetings/welcome': {
    id: 'welcome',
    ownerId: 'old',
    kind: 'receptionist',
    name: 'Welcome',
    mediaKey: 'old/company/audio/server/clip-welcome.wav',
    durationSec: 4,
    waveform: [0, 0.5, 1],
  } satisfies Greeting,
  'companies/old/musicOnHold/bells': {
    id: 'bells',
    companyId: 'old',
    name: 'Bells',
    mediaKey: 'old/company/audio/server/clip-bells.wav',
    durationSec: 8,
    waveform: [1, 0.5, 1],
  } satisfies MusicOnHold,
};
