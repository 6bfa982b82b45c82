// ─── Customers: two entries for one person, as one ───────────────────────────

import type { CustomerDetails } from '../model/customer';

/** Keeps the first one's name. A second organisation or e-mail address joins the line of detail. */
export function mergeCustomers(kept: CustomerDetails, other: CustomerDetails): CustomerDetails {
  const organisation = kept.organisation || other.organisation;
  const email = kept.email || other.email;
  const leftOver = [other.detail, other.organisation, other.email].filter(
    (text) => text !== organisation && text !== email && !kept.detail.includes(text),
  );
  return {
    name: kept.name,
    organisation,
    email,
    numbers: [...new Set([...kept.numbers, ...other.numbers])],
    detail: [kept.detail, ...leftOver].filter(Boolean).join(' · '),
  };
}
