// ─── Send queue: how each kind of item goes out ──────────────────────────────

import { chatSenders } from '../chat/senders';
import { customerSenders } from '../customers/senders';
import { faxSenders } from '../fax/senders';
import { myPhoneSenders } from '../myPhone/senders';
import { noteSenders } from '../notes/senders';
import { userSenders } from '../session/senders';
import { taskSenders } from '../tasks/senders';
import { operationSender } from './operationSender';
import type { Sender } from './sender';

/** The names are stored on devices with the items, so they never change. */
export const senders = {
  operation: operationSender,
  ...chatSenders,
  ...customerSenders,
  ...faxSenders,
  ...myPhoneSenders,
  ...noteSenders,
  ...taskSenders,
  ...userSenders,
} satisfies Record<string, Sender>;

export function senderOf(kind: keyof typeof senders): Sender<unknown> {
  return senders[kind];
}
