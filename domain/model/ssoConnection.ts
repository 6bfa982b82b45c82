// ─── Model: the OpenID provider behind an e-mail domain ──────────────────────

import type { z } from 'zod';

import type { Collection } from '../collection';
import type { ssoConnectionSchema } from '../schemas/ssoConnection';
import { ssoProviderId } from './company';

/** Microsoft Entra and Google each depart from plain OpenID Connect. */
export const SSO_KINDS = ['openid', 'entra', 'google'] as const;
export type SsoKind = (typeof SSO_KINDS)[number];

export const SSO_PLATFORMS = ['web', 'ios', 'android'] as const;
export type SsoPlatform = (typeof SSO_PLATFORMS)[number];

export type SsoConnection = z.infer<typeof ssoConnectionSchema>;

/** Server only; the operator's command writes it. */
export const SSO_CONNECTIONS: Collection<SsoConnection> = { path: 'ssoConnections' };

/** What an app on one platform signs in with. */
export interface SsoProvider {
  kind: SsoKind;
  /** Its id in Firebase Authentication. */
  providerId: string;
  issuer: string;
  clientId: string;
}

const KIND_OF_HOST: Record<string, SsoKind> = {
  'login.microsoftonline.com': 'entra',
  'accounts.google.com': 'google',
};

export function ssoKindOf({ kind, issuer }: SsoConnection): SsoKind {
  return kind ?? KIND_OF_HOST[new URL(issuer).hostname] ?? 'openid';
}

/** A provider in Firebase accepts one client, so a platform's own client needs its own provider. */
function providerIdOn(platform: SsoPlatform, companyId: string): string {
  return platform === 'web' ? ssoProviderId(companyId) : `oidc.${platform}-${companyId}`;
}

/** The rules list the same ids. */
export function isCompanyProvider(providerId: string, companyId: string): boolean {
  return SSO_PLATFORMS.some((platform) => providerIdOn(platform, companyId) === providerId);
}

export function ssoProviderOn(platform: SsoPlatform, connection: SsoConnection): SsoProvider {
  const { companyId, issuer, clientId, iosClientId, androidClientId } = connection;
  const ownClientId = { web: clientId, ios: iosClientId, android: androidClientId }[platform];
  return {
    kind: ssoKindOf(connection),
    providerId: providerIdOn(ownClientId ? platform : 'web', companyId),
    issuer,
    clientId: ownClientId ?? clientId,
  };
}
