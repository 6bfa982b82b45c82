// ─── Core: short secret codes, which are stored only as slow hashes ──────────

import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const SALT_BYTES = 16;
const HASH_BYTES = 32;

const deriveHash = promisify<string, string, number, Buffer>(scrypt);

export function randomCode(digits: number): string {
  return String(randomInt(10 ** digits)).padStart(digits, '0');
}

export function newSalt(): string {
  return randomBytes(SALT_BYTES).toString('hex');
}

export async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveHash(code, salt, HASH_BYTES)).toString('hex');
}

export function isSameHash(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(first, 'hex'), Buffer.from(second, 'hex'));
}

/** Digests have one length, so the comparison takes the same time whatever was sent. */
export function isSameSecret(secret: string, offered: string): boolean {
  const digest = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(digest(offered), digest(secret));
}
