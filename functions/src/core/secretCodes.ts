// ─── Core: short secret codes, which are stored only as slow hashes ──────────

import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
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
