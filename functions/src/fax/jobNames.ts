// ─── Fax: the names of its jobs ──────────────────────────────────────────────

import type { FaxAttempt, IncomingFax } from '#domain/fax/transmission';
import type { JobName } from '../jobs/jobKind';

export const DIAL_FAX_NAME: JobName<FaxAttempt> = { name: 'dialFax' };
export const FILE_FAX_NAME: JobName<IncomingFax> = { name: 'fileFax' };
