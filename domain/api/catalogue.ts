// ─── API: every operation ────────────────────────────────────────────────────

import type { z } from 'zod';

import { accountOperations } from './account';
import { adminOperations } from './admin';
import { callControlOperations } from './callControl';
import { callsOperations } from './calls';
import { chatOperations } from './chat';
import { customersOperations } from './customers';
import { faxOperations } from './fax';
import { guestsOperations } from './guests';
import { mediaOperations } from './media';
import { meetingsOperations } from './meetings';
import { myPhoneOperations } from './myPhone';
import { recordingsOperations } from './recordings';
import { reportsOperations } from './reports';
import { ringBackOperations } from './ringBacks';
import { ssoOperations } from './sso';
import { supportOperations } from './support';
import { textsOperations } from './texts';
import { voicemailOperations } from './voicemail';
import type { OutputOf } from './operation';

export const operations = {
  ...accountOperations,
  ...adminOperations,
  ...callControlOperations,
  ...callsOperations,
  ...chatOperations,
  ...customersOperations,
  ...faxOperations,
  ...guestsOperations,
  ...mediaOperations,
  ...meetingsOperations,
  ...myPhoneOperations,
  ...recordingsOperations,
  ...reportsOperations,
  ...ringBackOperations,
  ...ssoOperations,
  ...supportOperations,
  ...textsOperations,
  ...voicemailOperations,
};

type Catalogue = typeof operations;

export type OperationName = keyof Catalogue;
export type InputOf<Name extends OperationName> = z.input<Catalogue[Name]['input']>;
export type ResultOf<Name extends OperationName> = OutputOf<Catalogue[Name]>;
