// ─── Admin: says whether an invitation left ──────────────────────────────────

import type { Toast } from '../../../stores/toastStore';

export function invitationToast(mailed: boolean): Toast {
  if (mailed) return { icon: 'mail', title: 'Invitation sent' };
  return {
    icon: 'alert',
    title: 'Saved, but the e-mail didn’t go',
    detail: 'Open them in the list and choose “Send it now”.',
  };
}
