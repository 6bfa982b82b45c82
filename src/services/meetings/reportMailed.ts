// ─── Meetings: confirming a change that is e-mailed ──────────────────────────

import { showDone, showToast } from '../../stores/toastStore';
import { countText } from '../../utils/countText';

export function reportMailed(title: string, { unsentMails }: { unsentMails: number }): void {
  if (unsentMails === 0) return showDone(title);
  const detail = `${countText(unsentMails, 'e-mail')} couldn’t be sent yet. Dialfinch will keep trying for a day.`;
  showToast({ icon: 'alert', title, detail });
}
