// ─── Tour: a company in which every name is long ─────────────────────────────

import type { Sample } from '#dev/seed/company';
import { addCompany, addDirectNumber, addEmployee, type Employee } from '../../support/company';

/** They stand in for the sample company's cast, so that its areas can be seeded for them. */
export const NAMES = {
  amara: 'Amara Whitlock-Featherstonehaugh',
  tom: 'Tomás Ferreira de Albuquerque e Sousa',
  priya: 'Priyadarshini Venkataraghavan',
  zoe: 'Zoë Lindqvist',
  callum: 'Callum O’Rourke',
  mei: 'Mei Tanaka',
  idris: 'Idris Oluwadamilare Bello-Adeyemi',
  hannah: 'Hannah Kowalczyk',
};

export type WordyCompany = Sample & { staff: Record<keyof typeof NAMES, Employee> };

export async function addWordyCompany(): Promise<WordyCompany> {
  const company = await addCompany({
    name: 'Harbour Lane Interiors & Architectural Salvage',
    conferencing: true,
    recording: true,
    texting: true,
    supportDesk: { phone: '+443069990999', email: 'helpdesk@alder.example' },
  });
  const hired = await Promise.all(
    Object.entries(NAMES).map(async ([name, displayName], place) => {
      const role = name === 'amara' ? 'admin' : 'employee';
      const user = await addEmployee(company, String(101 + place), { displayName, role });
      const { e164 } = await addDirectNumber(user, 'Direct line at the Manchester studio');
      return [name, { user, extension: user.extension, directNumber: e164 }] as const;
    }),
  );
  const staff = Object.fromEntries(hired.map(([name, { user }]) => [name, user]));
  return { company, people: Object.fromEntries(hired), staff } as WordyCompany;
}
