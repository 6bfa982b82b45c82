// ─── Service: leads to the system's settings after a refusal ─────────────────

import { openSettings } from 'expo-linking';

import { askUser } from '../../stores/questionStore';

export async function offerSettings(device: 'camera' | 'microphone'): Promise<void> {
  const agreed = await askUser({
    title: `The ${device} is turned off`,
    detail: `Allow Dialfinch to use the ${device} in your phone’s settings.`,
    confirmLabel: 'Open settings',
  });
  if (agreed) await openSettings();
}
