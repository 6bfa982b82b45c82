// ─── Schemas: what any schema says when it has no message of its own ─────────

import { z } from 'zod';

const UNCLEAR = 'Check what you entered.';

function bound(origin: string, limit: 'least' | 'most', amount: number | bigint): string {
  const count = amount.toLocaleString('en-GB');
  if (origin === 'string') return `Use at ${limit} ${count} characters.`;
  if (origin === 'array') return `Choose at ${limit} ${count}.`;
  return `Enter ${count} or ${limit === 'least' ? 'more' : 'less'}.`;
}

function wordingOf(issue: z.core.$ZodRawIssue): string {
  if ((issue.input ?? '') === '') return 'Fill this in.';
  switch (issue.code) {
    case 'too_small':
      return bound(issue.origin, 'least', issue.minimum);
    case 'too_big':
      return bound(issue.origin, 'most', issue.maximum);
    case 'invalid_value':
      return 'Choose one of the options.';
    case 'invalid_type':
      if (issue.expected === 'int') return 'Enter a whole number.';
      return issue.expected === 'number' ? 'Enter a number.' : UNCLEAR;
    default:
      return UNCLEAR;
  }
}

// zod's own wording is written for programmers: "Too big: expected array to have <=10 items".
z.config({ customError: wordingOf });
