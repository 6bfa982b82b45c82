// ─── Component: how each fax status is shown ─────────────────────────────────

import { wasCancelled } from '#domain/fax/outcome';
import type { Fax } from '#domain/model/fax';
import type { ShownFax } from '../../services/fax/shownFax';
import type { IconName } from '../../theme/iconName';
import type { Tone } from '../../theme/palettes';

interface StatusLook {
  label: string;
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<Fax['status'], StatusLook> = {
  queued: { label: 'Queued', icon: 'time-outline', tone: 'warning' },
  sending: { label: 'Sending', icon: 'paper-plane-outline', tone: 'accent' },
  delivered: { label: 'Delivered', icon: 'checkmark-done', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
  received: { label: 'Received', icon: 'document-text-outline', tone: 'accent' },
};

const CANCELLED: StatusLook = { label: 'Cancelled', icon: 'close-circle-outline', tone: 'quiet' };

export function statusLookOf(fax: ShownFax): StatusLook {
  const { status, draft, cancelling } = fax;
  if (cancelling) return { ...LOOKS.queued, label: 'Cancelling' };
  if (wasCancelled(fax)) return CANCELLED;
  return draft && status === 'failed' ? { ...LOOKS.failed, label: 'Not sent' } : LOOKS[status];
}
