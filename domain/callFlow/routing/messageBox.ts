// ─── Call flow: the box that takes a line’s messages as a last resort ────────

import { queuesOf, receptionistsOf, type Destination } from '../../model/callHandling';
import { extensionsOf, type Extension } from '../../model/extension';
import { rotasOf } from '../../model/rota';
import { adminsOfCompany } from '../../queries/calls';
import { findOwn, type Flow, type Setup } from '../flow/flow';
import { defaultChoiceOf } from './menuChoices';

const DEEPEST_MENU = 5;
const ADMINS_CONSIDERED = 10;

interface BoxBehind {
  boxId?: string;
  /** Whose it is, when the line leads to a person. */
  extension?: Extension;
}

export async function boxBehind(
  flow: Flow,
  destination: Destination | undefined,
  depth: number = 0,
): Promise<BoxBehind> {
  switch (destination?.kind) {
    case undefined:
    case 'number':
    case 'directory':
      return {};
    case 'voicemailBox':
      return { boxId: destination.target };
    case 'queue':
      return { boxId: (await findOwn(flow, queuesOf, destination.target))?.overflowBoxId };
    case 'rota':
      return { boxId: (await findOwn(flow, rotasOf, destination.target))?.boxId };
    case 'extension': {
      const extension = await findOwn(flow, extensionsOf, destination.target);
      return { boxId: extension?.voicemailBoxId, extension };
    }
    case 'receptionist': {
      const receptionist = await findOwn(flow, receptionistsOf, destination.target);
      if (!receptionist || depth >= DEEPEST_MENU) return {};
      return boxBehind(flow, defaultChoiceOf(receptionist), depth + 1);
    }
  }
}

export async function firstAdmin(
  setup: Setup,
  companyId: string,
): Promise<Destination | undefined> {
  const admins = await setup.list(adminsOfCompany(companyId), ADMINS_CONSIDERED);
  const target = admins.find(({ extensionId }) => extensionId)?.extensionId;
  return target ? { kind: 'extension', target } : undefined;
}

/** The box behind the line or, if it has none, an admin's. */
export async function voicemailBehind(flow: Flow, line: Destination): Promise<Destination | null> {
  const target =
    (await boxBehind(flow, line)).boxId ??
    (await boxBehind(flow, await firstAdmin(flow.setup, flow.call.companyId))).boxId;
  return target ? { kind: 'voicemailBox', target } : null;
}
