// ─── Service: handing a number to the phone's own dialler ────────────────────

import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { emergencyNumbersOf } from '#domain/emergencyNumbers';
import { Refusal } from '#domain/refusal';

/** By the device's region, since the company's is unknown before sign-in. */
export function localEmergencyNumbers(): string[] {
  return emergencyNumbersOf(getLocales()[0].regionCode ?? '');
}

/** `keys` may hold pauses (commas) and the hash key. */
export async function openOwnDialler(keys: string): Promise<void> {
  await Linking.openURL(`tel:${keys.replaceAll('#', '%23')}`);
}

export async function callEmergency(number: string): Promise<void> {
  try {
    await openOwnDialler(number);
  } catch {
    throw new Refusal(
      'failed-precondition',
      `This device can’t call ${number}. Use another phone now.`,
    );
  }
}
