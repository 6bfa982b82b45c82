// ─── Domain: which business numbers a user may show ──────────────────────────

import type { NumberRoute, PhoneNumber } from './model/phoneNumber';

/** Numbers that belong to the whole company and reach a person when called back. */
export const SHARED_ROUTES: NumberRoute[] = ['receptionist', 'queue', 'rota'];

interface Line {
  companyId: string;
  extensionId: string | null;
}

export function mayShowAsCallerId(number: PhoneNumber, line: Line): boolean {
  if (number.companyId !== line.companyId) return false;
  const isOwn = number.route === 'extension' && number.assignedTo === line.extensionId;
  return isOwn || SHARED_ROUTES.includes(number.route);
}

/** `allowed` lists the user's own numbers before the company's. */
export function defaultCallerId(
  allowed: PhoneNumber[],
  preferred: string | null,
): PhoneNumber | undefined {
  return allowed.find((number) => number.e164 === preferred) ?? allowed[0];
}

/** The emergency services call back, so the number must lead to a person. */
export function mayRegisterForEmergency({ route }: PhoneNumber): boolean {
  return route === 'extension' || SHARED_ROUTES.includes(route);
}

/**
 * For a company that has registered none. A queue would keep a call back waiting, a rota would ring
 * somebody who is elsewhere, and only a local number has an address.
 */
export function fallbackEmergencyNumber(allowed: PhoneNumber[]): PhoneNumber | undefined {
  return allowed.find(
    ({ route, type }) => route !== 'queue' && route !== 'rota' && type === 'local',
  );
}
