// ─── Handlers: claiming, assigning, closing and reopening an entry ───────────

import type { ringBackOperations } from '#domain/api/ringBacks';
import { extensionsOf } from '#domain/model/extension';
import type { RingBack, RingBackLedger } from '#domain/model/ringBack';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { claimAt, mayReopen } from '#domain/ringBack/handling';
import { standingOf, withoutClosing } from '#domain/ringBack/ledger';
import { asColleague } from '../core/caller';
import { requireRow } from '../core/database';
import type { Handlers } from '../core/handlers';
import { sendAlert } from '../push/send';
import { alertAbout } from './alerts';
import { reviseRingBack, type Revision } from './revise';

type Edit = (entry: RingBack, ledger: RingBackLedger) => Revision;

function notNow(message: string): Refusal {
  return new Refusal('failed-precondition', message);
}

/** An entry that the user may not see gets the same answer as one that does not exist. */
function edit(user: User, number: string, change: Edit): Promise<RingBack | undefined> {
  return reviseRingBack(user.companyId, number, ({ entry, ledger }) => {
    const isShared =
      user.role === 'admin' || entry?.readerIds.some((id) => id === user.extensionId);
    if (!entry || !isShared)
      throw new Refusal('not-found', 'That caller is no longer on your list.');
    return change(entry, ledger);
  });
}

function requireOpen({ closing }: RingBack): void {
  if (closing) throw notNow(`${closing.by.name} has already dealt with this caller.`);
}

async function requireAssignee(companyId: string, id: string): Promise<RingBack['assignee']> {
  const { name, userId } = await requireRow('extension', extensionsOf(companyId), id);
  if (!userId) throw notNow('Nobody uses that extension. Choose a colleague.');
  return { id, name, userId };
}

export const ringBackHandlers: Handlers<typeof ringBackOperations> = {
  async claimRingBack({ number }, caller) {
    const by = asColleague(caller);
    await edit(caller, number, (entry) => {
      requireOpen(entry);
      const holder = (entry.liveCall ?? claimAt(entry, Date.now()))?.by;
      if (holder && holder.id !== by.id)
        throw notNow(`${holder.name} has already claimed this caller.`);
      return { entry: { ...entry, claim: { by, at: Date.now(), dialled: false } } };
    });
  },

  async assignRingBack({ number, extensionId }, caller) {
    const assignee = extensionId ? await requireAssignee(caller.companyId, extensionId) : null;
    const assigned = await edit(caller, number, (entry) => {
      requireOpen(entry);
      return { entry: { ...entry, assignee, claim: null } };
    });
    if (!assigned || !assignee || assignee.userId === caller.id) return;

    const alert = await alertAbout(assigned, `${caller.displayName} asks you to ring back`);
    const occasion = `ringBack/${number}/${assigned.lastMissedAt}/${assignee.userId}`;
    await sendAlert([assignee.userId], 'missedCall', alert, occasion);
  },

  async closeRingBack({ number, reason, lastMissedAt }, caller) {
    await edit(caller, number, (entry, ledger) => {
      if (!entry.isOpen) return {};
      if (entry.lastMissedAt > lastMissedAt)
        throw notNow('They have just rung again, so it is still open.');

      const dismissal = {
        by: asColleague(caller),
        at: Date.now(),
        reason,
        through: entry.lastMissedAt,
      };
      return { ledger: { ...ledger, dismissals: [...ledger.dismissals, dismissal] } };
    });
  },

  async reopenRingBack({ number }, caller) {
    await edit(caller, number, (entry, before) => {
      if (!entry.closing) return {};
      if (!mayReopen(entry, caller)) {
        throw new Refusal(
          'permission-denied',
          'Only the person who rang or closed it can reopen it.',
        );
      }
      const ledger = withoutClosing(before, entry.closing);
      const { closing: later } = standingOf(ledger);
      if (later) throw notNow(`${later.by.name} has dealt with this caller since.`);

      // It stays with them, since they may not be among those who answer its line.
      const assignee = { ...asColleague(caller), userId: caller.id };
      return { ledger, entry: { ...entry, assignee } };
    });
  },
};
