// ─── Meetings: handing an invitation or a link to another app ────────────────

import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { showDone } from '../../stores/toastStore';
import type { IconName } from '../../theme/iconName';

const IS_BROWSER = Platform.OS === 'web';

export const PASS_ON: { verb: string; icon: IconName } = IS_BROWSER
  ? { verb: 'Copy', icon: 'copy-outline' }
  : { verb: 'Share', icon: 'share-outline' };

/** `what` names it in the confirmation: "Invitation copied". */
export async function passOn(message: string, what: string): Promise<void> {
  if (IS_BROWSER) {
    await setStringAsync(message);
    showDone(`${what} copied`);
  } else {
    await Share.share({ message });
  }
}
