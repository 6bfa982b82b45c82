// ─── Operator: reading what was typed ────────────────────────────────────────

import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

import { COMPANIES, type Company } from '#domain/model/company';
import { idField } from '#domain/schemas/fields';
import type { Actor } from '../src/admin/changeLog';
import { findRow } from '../src/core/database';

/** Turns a schema into a parser for an argument or an option. */
export function checkedBy<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const parsed = schema.safeParse(text);
    if (parsed.success) return parsed.data;
    throw new InvalidArgumentError(parsed.error.issues[0]?.message ?? '');
  };
}

export async function companyWithId(id: string): Promise<Company> {
  const company = idField.safeParse(id).success && (await findRow(COMPANIES, id));
  if (!company) throw new Error(`no company has the id '${id}'. See them all with 'companies'.`);
  return company;
}

/** How the operator appears in a company's change log. */
export function operatorAt(companyId: string): Actor {
  return { id: null, companyId, displayName: 'Your phone service' };
}
