// ─── Operator: the stock of numbers, and requests for more ───────────────────

import { Argument, type Command } from 'commander';
import { format } from 'date-fns/format';

import { countryOf } from '#domain/destinationPolicy';
import {
  NUMBER_TYPES,
  PHONE_NUMBERS,
  UNCLAIMED,
  type NumberType,
  type PhoneNumber,
} from '#domain/model/phoneNumber';
import { openNumberRequests } from '#domain/queries/admin';
import { typedNumber } from '#domain/typedNumber';
import { database, findRow, refTo } from '../src/core/database';
import { findAllRows } from '../src/core/pages';
import { printTable } from './table';

/** With no home country, only a number that starts with its country code is understood. */
const NO_COUNTRY = '';

function stockEntry(text: string, type: NumberType): PhoneNumber {
  const e164 = typedNumber(NO_COUNTRY).safeParse(text).data ?? '';
  const country = countryOf(e164);
  if (!country) {
    throw new Error(`'${text}' is not a full number like +442079460000. Nothing was added.`);
  }
  return { id: e164, e164, country, type, ...UNCLAIMED };
}

/** A number that is already known is left alone, so that no company loses one. */
function addToStock(number: PhoneNumber): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const known = await findRow(PHONE_NUMBERS, number.id, transaction);
    if (known) return known.companyId ? `belongs to ${known.companyId}` : 'was in stock already';

    transaction.create(refTo(PHONE_NUMBERS, number.id), number);
    return `added to the ${number.country} stock`;
  });
}

async function addNumbers(type: NumberType, typed: string[]): Promise<void> {
  const numbers = typed.map((text) => stockEntry(text, type));
  for (const number of numbers) console.log(`${number.e164} ${await addToStock(number)}`);
}

async function listRequests(): Promise<void> {
  const requests = await findAllRows(openNumberRequests());
  const rows = requests.map((request) => [
    format(request.requestedAt, 'yyyy-MM-dd'),
    request.companyName,
    `${request.country} ${request.type}`,
    request.requesterEmail,
    request.note,
  ]);
  printTable(['ASKED', 'COMPANY', 'WANTS', 'REPLY TO', 'NOTE'], rows, 'No open number requests.');
}

export function addNumberCommands(program: Command): void {
  program
    .command('add-numbers')
    .description('add numbers that the carrier delivers to the stock that admins choose from')
    .addArgument(new Argument('<type>').choices(NUMBER_TYPES))
    .argument('<numbers...>', 'each with its country code, like +442079460000')
    .action(addNumbers);

  program
    .command('number-requests')
    .description('list the numbers that companies have asked for')
    .action(listRequests);
}
