// ─── Calling: the stored one-time codes for Carrier mode offline ─────────────

import AsyncStorage from '@react-native-async-storage/async-storage';

import { accessDialString, type CarrierAccess } from '#domain/carrierAccess';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { deviceId } from '../deviceId';
import { openOwnDialler } from '../ownDialler';
import { perform } from '../server';
import { userStorageKey } from '../userStorage';

interface Stock extends CarrierAccess {
  mobileNumber: string | null;
  renewAt: number;
}

const FEWEST_CODES = 2;

async function readStock({ id, mobileNumber }: User): Promise<Stock | null> {
  const json = await AsyncStorage.getItem(userStorageKey(id, 'carrierAccess'));
  const stock = JSON.parse(json ?? 'null') as Stock | null;
  return stock?.mobileNumber === mobileNumber && stock.expiresAt > Date.now() ? stock : null;
}

function writeStock({ id }: User, stock: Stock | null): Promise<void> {
  return AsyncStorage.setItem(userStorageKey(id, 'carrierAccess'), JSON.stringify(stock));
}

/** Fetches new codes when the stored ones run low or are half-way to expiry. */
export async function restockCarrierAccess(user: User): Promise<void> {
  const { mobileNumber } = user;
  if (!mobileNumber) return writeStock(user, null);
  const stock = await readStock(user);
  if (stock && stock.codes.length >= FEWEST_CODES && stock.renewAt > Date.now()) return;

  const access = await perform('fetchCarrierAccess', { deviceId: await deviceId() });
  await writeStock(
    user,
    access && { ...access, mobileNumber, renewAt: (Date.now() + access.expiresAt) / 2 },
  );
}

export async function dialThroughAccessNumber(user: User, destination: string): Promise<void> {
  const stock = await readStock(user);
  const [code, ...codes] = stock?.codes ?? [];
  if (!stock || !code) {
    throw new Refusal(
      'failed-precondition',
      'This phone has no offline calling codes. Go online to fetch some. If that doesn’t help, ask your admin for a carrier access number.',
    );
  }
  await writeStock(user, { ...stock, codes });
  await openOwnDialler(accessDialString(stock.accessNumber, code, destination));
}
