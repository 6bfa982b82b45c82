// ─── Single sign-on: which address a provider vouches for ────────────────────

import type { SsoKind } from '#domain/model/ssoConnection';

export type Claims = Record<string, unknown>;

const ADDRESS_BY_KIND: Record<SsoKind, (claims: Claims) => unknown> = {
  // Some providers send the flag as text.
  openid: ({ email, email_verified }) => String(email_verified) === 'true' && email,

  // Anybody can open a personal Google account on a work address, and keep it after leaving.
  // Only an account that the domain's owner manages has `hd`.
  google: ({ email, email_verified, hd }) => email_verified === true && Boolean(hd) && email,

  // Entra's `email` is free text unless `xms_edov` is set, but a member's sign-in name is always in
  // a domain that the tenant has proved. A guest's comes from elsewhere, which `idp` shows.
  entra({ iss, idp = iss, email, xms_edov, preferred_username }) {
    return idp === iss && (xms_edov === true ? email : preferred_username);
  },
};

export function vouchedAddress(kind: SsoKind, claims: Claims): string | undefined {
  const address = ADDRESS_BY_KIND[kind](claims);
  return typeof address === 'string' ? address.toLowerCase() : undefined;
}
