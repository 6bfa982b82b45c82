// ─── Seed: received, delivered and failed faxes ──────────────────────────────

import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';

import type { Fax } from '#domain/model/fax';
import { TEST_NUMBERS } from '../../testNumbers';
import { CAST, type CastName } from '../cast';
import type { Sample } from '../company';
import { putFax } from '../faxBuilder';
import { asFaxTiff, PAPERS, type Paper } from '../faxPapers';

type SampleFax = Pick<Fax, 'direction' | 'remoteE164' | 'status'> &
  Partial<Fax> & { owner: CastName; paper: Paper; hoursAgo: number };

const FROM_TIMBER_YARD = {
  direction: 'in',
  status: 'received',
  remoteE164: '+441134960321',
  paper: PAPERS.confirmation,
} as const;
const FROM_LANDLORD = {
  direction: 'in',
  status: 'received',
  remoteE164: '+442079460744',
  paper: PAPERS.consent,
} as const;
// The test receiver's number, so that Retry succeeds.
const TO_DRAPER = {
  direction: 'out',
  remoteE164: TEST_NUMBERS.fax.e164,
  paper: PAPERS.order,
} as const;

const FAXES: SampleFax[] = [
  { ...FROM_TIMBER_YARD, owner: 'amara', hoursAgo: 0.7 },
  { ...TO_DRAPER, owner: 'amara', hoursAgo: 2.2, status: 'failed', error: 'The line was busy.' },
  { ...TO_DRAPER, owner: 'amara', hoursAgo: 26.4, status: 'delivered' },
  { ...FROM_LANDLORD, owner: 'amara', hoursAgo: 73.1, read: true },
  { ...FROM_LANDLORD, owner: 'tom', hoursAgo: 3.5, forwardedBy: CAST.amara.displayName },
  { ...TO_DRAPER, owner: 'tom', hoursAgo: 49.8, status: 'delivered' },
];

export async function seed({ company, people }: Sample): Promise<void> {
  for (const { owner, paper, hoursAgo, ...details } of FAXES) {
    const identity = {
      id: randomUUID(),
      companyId: company.id,
      extensionId: people[owner].extension.id,
    };
    const createdAt = Math.round(Date.now() - hoursAgo * millisecondsInHour);
    await putFax({ ...identity, ...details, createdAt }, await asFaxTiff(paper));
  }
}
