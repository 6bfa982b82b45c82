// ─── API: every operation's handler ──────────────────────────────────────────

import type { operations } from '#domain/api/catalogue';
import type { Handlers } from '../core/handlers';
import { accountHandlers } from '../account/handlers';
import { adminHandlers } from '../admin/handlers';
import { callControlHandlers } from '../callControl/handlers';
import { callsHandlers } from '../calls/handlers';
import { chatHandlers } from '../chat/handlers';
import { customersHandlers } from '../customers/handlers';
import { recordingsHandlers } from '../recordings/handlers';
import { faxHandlers } from '../fax/handlers';
import { mediaHandlers } from '../media/handlers';
import { guestsHandlers } from '../meetings/guests/handlers';
import { meetingsHandlers } from '../meetings/handlers';
import { myPhoneHandlers } from '../myPhone/handlers';
import { reportsHandlers } from '../reports/handlers';
import { ringBackHandlers } from '../ringBacks/handlers';
import { ssoHandlers } from '../sso/handlers';
import { supportHandlers } from '../support/handlers';
import { textsHandlers } from '../texts/handlers';
import { voicemailHandlers } from '../voicemail/handlers';

export const handlers: Handlers<typeof operations> = {
  ...accountHandlers,
  ...adminHandlers,
  ...callControlHandlers,
  ...callsHandlers,
  ...chatHandlers,
  ...customersHandlers,
  ...recordingsHandlers,
  ...faxHandlers,
  ...guestsHandlers,
  ...mediaHandlers,
  ...meetingsHandlers,
  ...myPhoneHandlers,
  ...reportsHandlers,
  ...ringBackHandlers,
  ...ssoHandlers,
  ...supportHandlers,
  ...textsHandlers,
  ...voicemailHandlers,
};
