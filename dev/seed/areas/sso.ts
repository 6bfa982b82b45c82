// ─── Seed: the sample company's single sign-on ───────────────────────────────

import { SSO_CONNECTIONS, type SsoKind } from '#domain/model/ssoConnection';
import { refTo } from '#functions/src/core/database';
import { MANNERS } from '../../servers/sso/manners';
import { SAMPLE_DOMAIN } from '../cast';
import type { Sample } from '../company';

export async function connectProvider(companyId: string, kind: SsoKind): Promise<void> {
  const connection = { id: SAMPLE_DOMAIN, companyId, ...MANNERS[kind].connection };
  await refTo(SSO_CONNECTIONS, SAMPLE_DOMAIN).set(connection);
}

export function seed({ company }: Sample): Promise<void> {
  return connectProvider(company.id, 'openid');
}
