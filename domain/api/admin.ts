// ─── API: company administration ─────────────────────────────────────────────

import { callHandlingOperations } from './admin/callHandling';
import { companyOperations } from './admin/company';
import { deletionOperations } from './admin/deletion';
import { numberOperations } from './admin/numbers';
import { peopleOperations } from './admin/people';
import { soundOperations } from './admin/sounds';
import type { Operations } from './operation';

export const adminOperations = {
  ...callHandlingOperations,
  ...companyOperations,
  ...deletionOperations,
  ...numberOperations,
  ...peopleOperations,
  ...soundOperations,
} satisfies Operations;
