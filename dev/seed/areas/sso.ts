// ─── Seed: the sample company's single sign-on ───────────────────────────────

import { SSO_CONNECTIONS } from '#domain/model/ssoConnection';
import { refTo } from '#functions/src/core/database';
import { localUrl } from '../../addresses';
import { SAMPLE_DOMAIN, SSO_CLIENT_ID } from '../cast';
import type { Sample } from '../company';

export async function seed({ company }: Pick<Sample, 'company'>): Promise<void> {
  await refTo(SSO_CONNECTIONS, SAMPLE_DOMAIN).set({
    id: SAMPLE_DOMAIN,
    companyId: company.id,
    issuer: localUrl('sso'),
    clientId: SSO_CLIENT_ID,
  });
}
