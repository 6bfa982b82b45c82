// ─── Call flow: who is dialling, and what their app asks for ─────────────────

import { extensionsOf, type Extension } from '../../model/extension';
import {
  SIP_ACCOUNTS,
  SIP_ACCOUNT_ID,
  type DeviceKind,
  type SipAccount,
} from '../../model/sipAccount';
import { USERS, type User } from '../../model/user';
import { dialIntentSchema } from '../../schemas/dialIntent';
import type { DialIntent } from '../../switchContract/sipHeaders';
import type { Flow } from '../flow/flow';

/** The person whose policy, caps and business numbers apply. */
export interface Dialler {
  user: User;
  extension: Extension;
}

export interface DeviceDialler extends Dialler {
  device: DeviceKind;
}

/** Undefined for a user who is gone, has no extension, or is a stranger to this call. */
export async function findDialler(
  { setup, call }: Flow,
  userId: string,
): Promise<Dialler | undefined> {
  const user = await setup.find(USERS, userId);
  if (!user?.extensionId) return undefined;
  if (call.companyId && call.companyId !== user.companyId) return undefined;

  const extension = await setup.find(extensionsOf(user.companyId), user.extensionId);
  return extension && { user, extension };
}

export async function findAccount({ setup }: Flow, id: string): Promise<SipAccount | undefined> {
  return SIP_ACCOUNT_ID.test(id) ? setup.find(SIP_ACCOUNTS, id) : undefined;
}

/** The user behind a SIP account, or undefined if it is unknown, revoked or a guest's. */
export async function identifyDialler(
  flow: Flow,
  accountId: string,
): Promise<DeviceDialler | undefined> {
  const account = await findAccount(flow, accountId);
  if (!account) return undefined;

  const dialler = await findDialler(flow, account.userId);
  return dialler && { ...dialler, device: account.kind };
}

/** Undefined when the header is malformed. A desk phone sends none, which is an empty intent. */
export function readIntent(header: string): DialIntent | undefined {
  return dialIntentSchema.safeParse(Object.fromEntries(new URLSearchParams(header))).data;
}
