// ─── Calling: the verified mobile that Carrier mode needs ────────────────────

import type { CallMode, User } from '#domain/model/user';
import { navigationRef } from '../../navigation/navigationRef';
import { setMinimised } from '../../stores/callStore';
import { askUser } from '../../stores/questionStore';
import { currentAccount } from '../../stores/sessionStore';
import { perform } from '../server';
import { changePreferences } from '../session/preferences';

export interface SentCode {
  mobileNumber: string;
  resendAt: number;
}

export function callModeOf({ mobileNumber, preferences }: User): CallMode {
  return mobileNumber ? preferences.callMode : 'voip';
}

/** False when there is none yet, after offering to verify one. */
export async function requireVerifiedMobile(modeAfter?: CallMode): Promise<boolean> {
  if (currentAccount().user.mobileNumber) return true;

  const agreed = await askUser({
    title: 'Verify your mobile number first',
    detail:
      'Carrier calls ring your own mobile and then connect you. The other person still sees your business number.',
    confirmLabel: 'Verify my mobile',
    cancelLabel: 'Not now',
  });
  if (agreed) {
    setMinimised(true);
    navigationRef.navigate('MobileNumber', modeAfter && { modeAfter });
  }
  return false;
}

export async function chooseCallMode(callMode: CallMode): Promise<void> {
  if (callMode === 'voip' || (await requireVerifiedMobile(callMode))) {
    await changePreferences({ callMode });
  }
}

export async function sendMobileCode(mobileNumber: string): Promise<SentCode> {
  const { resendInSec } = await perform('sendMobileCode', { mobileNumber });
  return { mobileNumber, resendAt: Date.now() + resendInSec * 1000 };
}

export async function removeMobile(): Promise<void> {
  const agreed = await askUser({
    title: 'Remove your mobile number?',
    detail: 'Carrier mode won’t work until you verify another.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (agreed) await perform('removeMobileNumber', {});
}
