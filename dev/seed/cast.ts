// ─── Seed: the sample company's people and their test logins ─────────────────

import type { Role } from '#domain/model/user';

export const SAMPLE_COMPANY_ID = '5f0d6c1e-8a43-4c55-9b7e-2f1a0c9d4e10';
export const SAMPLE_DOMAIN = 'harbourlane.example';
export const TEST_PASSWORD = 'harbour-lane-dev';

export const SSO_CLIENT_ID = 'dialfinch';

export const CAST = {
  amara: { displayName: 'Amara Whitlock', extension: '101', role: 'admin' },
  tom: { displayName: 'Tom Ferreira', extension: '102', role: 'employee' },
  priya: { displayName: 'Priya Nair', extension: '103', role: 'employee' },
  zoe: { displayName: 'Zoë Lindqvist', extension: '104', role: 'employee' },
  callum: { displayName: 'Callum O’Rourke', extension: '105', role: 'employee' },
  mei: { displayName: 'Mei Tanaka', extension: '106', role: 'employee' },
  idris: { displayName: 'Idris Bello', extension: '107', role: 'employee' },
  hannah: { displayName: 'Hannah Kowalczyk', extension: '108', role: 'employee' },
} as const satisfies Record<string, { displayName: string; extension: string; role: Role }>;

export type CastName = keyof typeof CAST;

export function emailOf(name: string): string {
  return `${name}@${SAMPLE_DOMAIN}`;
}
