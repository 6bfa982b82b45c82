// ─── Send queue: server operations that can wait ─────────────────────────────

import type { InputOf, OperationName } from '#domain/api/catalogue';
import type { Identified } from '#domain/collection';
import { chatOperationChanges } from '../chat/senders';
import { faxOperationChanges } from '../fax/senders';
import { myPhoneOperationChanges } from '../myPhone/senders';
import { perform } from '../server';
import { taskOperationChanges } from '../tasks/senders';
import { textOperationChanges } from '../texts/senders';
import { voicemailOperationChanges } from '../voicemail/senders';
import type { OperationChanges } from './operationChanges';
import type { Sender } from './sender';

export type OperationRequest = {
  [Name in OperationName]: {
    name: Name;
    input: InputOf<Name>;
    /** The row that it changes, if that can move the row into another list. */
    row?: Identified;
  };
}[OperationName];

const CHANGES: OperationChanges = {
  ...chatOperationChanges,
  ...faxOperationChanges,
  ...myPhoneOperationChanges,
  ...taskOperationChanges,
  ...textOperationChanges,
  ...voicemailOperationChanges,
};

export const operationSender: Sender<OperationRequest> = {
  send: ({ name, input }) => perform(name, input),
  changes({ name, input, row }, item) {
    const changes = CHANGES[name]?.(input as never, item) ?? [];
    return changes.map((change) =>
      change.id === row?.id ? { ...change, before: { ...row } } : change,
    );
  },
};
