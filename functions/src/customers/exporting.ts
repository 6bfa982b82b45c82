// ─── Customers: every one of them, a page at a time ──────────────────────────

import type { CustomerPage } from '#domain/api/customers';
import type { CustomerDetails } from '#domain/model/customer';
import type { User } from '#domain/model/user';
import { customersById } from '#domain/queries/customers';
import { customerSchema } from '#domain/schemas/customer';
import { logChange } from '../admin/changeLog';
import { toFirestoreQuery } from '../core/database';

const PAGE_SIZE = 2000;

export async function exportCustomers(afterId: string | null, admin: User): Promise<CustomerPage> {
  // The search keys are most of each document, so they are left behind.
  const firstPage = toFirestoreQuery(customersById(admin.companyId))
    .select(...Object.keys(customerSchema.shape))
    .limit(PAGE_SIZE);
  const { docs } = await (afterId ? firstPage.startAfter(afterId) : firstPage).get();
  if (!afterId && docs.length > 0) await logChange(admin, 'company', 'Exported the customers');

  return {
    customers: docs.map((document) => document.data() as CustomerDetails),
    nextAfterId: docs[PAGE_SIZE - 1]?.id ?? null,
  };
}
