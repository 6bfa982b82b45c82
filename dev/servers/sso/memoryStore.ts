// ─── Stand-in: where the provider keeps sign-ins that are under way ──────────

import type { Adapter, AdapterPayload } from 'oidc-provider';

export function memoryStore(): Adapter {
  const records = new Map<string, AdapterPayload>();
  const findBy = (field: keyof AdapterPayload) => async (value: string) =>
    [...records.values()].find((record) => record[field] === value);

  async function destroy(id: string): Promise<void> {
    records.delete(id);
  }

  return {
    async upsert(id, record) {
      records.set(id, record);
    },
    find: async (id) => records.get(id),
    findByUid: findBy('uid'),
    findByUserCode: findBy('userCode'),
    consume: destroy,
    destroy,
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) if (record.grantId === grantId) records.delete(id);
    },
  };
}
