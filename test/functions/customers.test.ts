// ─── Functions test: saving, merging, importing and exporting customers ──────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import type { Company } from '#domain/model/company';
import { customerNumbersOf, customersOf, type Customer } from '#domain/model/customer';
import { performAs } from '../support/api';
import { addCompany, addEmployee } from '../support/company';
import { addCustomer, customersIn, ELEANOR } from '../support/customers';
import { database, findRows, refTo } from '../support/server';

const [MOBILE] = ELEANOR.numbers;
const [OFFICE, HOME] = ['+442079460555', '+441134960555'];

async function addFirm(details: Partial<Company> = {}) {
  const company = await addCompany(details);
  const admin = await addEmployee(company, '101', { role: 'admin' });
  const save = (input: object) =>
    performAs(admin, 'saveCustomer', { ...ELEANOR, id: randomUUID(), ...input });
  return {
    company,
    admin,
    save,
    edit: (from: Customer, changes: object, overruled: string[] = []) =>
      save({ ...from, ...changes, edit: { from, overruled } }),
    async names() {
      const rows = await findRows({ from: customerNumbersOf(company.id) }, 100);
      return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
    },
  };
}

test('numbers follow their customer through saving, editing and deleting', async () => {
  const { company, admin, edit, names } = await addFirm();
  const eleanor = await addCustomer(company, { numbers: [MOBILE, OFFICE] });

  await edit(eleanor, { name: 'Eleanor Finch', numbers: [HOME, MOBILE, HOME] });
  expect(await names()).toEqual({ [MOBILE]: 'Eleanor Finch', [HOME]: 'Eleanor Finch' });

  await performAs(admin, 'deleteCustomer', { customerId: eleanor.id });
  await performAs(admin, 'deleteCustomer', { customerId: eleanor.id });
  expect(await names()).toEqual({});
  await expect(edit(eleanor, { detail: 'Late' })).rejects.toThrow('Someone else deleted this');
});

test('two editors keep each other’s changes, and are asked about the same field', async () => {
  const { company, edit, save } = await addFirm();
  const eleanor = await addCustomer(company);
  await edit(eleanor, { organisation: 'Finch', numbers: [MOBILE, OFFICE] });
  await edit(eleanor, { detail: 'Mornings', numbers: [MOBILE, HOME] });
  await save(eleanor);
  expect(await customersIn(company)).toMatchObject([
    { organisation: 'Finch', detail: 'Mornings', numbers: [MOBILE, HOME, OFFICE] },
  ]);

  const refusal = await edit(eleanor, { organisation: 'Alder' }).catch((error) => error);
  expect(refusal.message).toContain('organisation (now “Finch”)');
  await edit(eleanor, { organisation: 'Alder' }, refusal.details.conflicts);
  expect(await customersIn(company)).toMatchObject([{ organisation: 'Alder' }]);
});

test('two people who save one caller at once make one customer', async () => {
  const { company, save } = await addFirm();
  const outcomes = await Promise.allSettled([save({}), save({ name: 'Ellie' })]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await customersIn(company)).toHaveLength(1);
});

test('a taken number names its holder, and merging keeps what both had', async () => {
  const { company, edit, names } = await addFirm();
  const eleanor = await addCustomer(company, { email: 'e@finch.example', detail: 'Mornings' });
  const twin = await addCustomer(company, {
    name: 'Ellie',
    organisation: 'Finch',
    numbers: [OFFICE, HOME],
    email: 'ellie@post.example',
  });

  await expect(edit(eleanor, { numbers: [MOBILE, OFFICE] })).rejects.toMatchObject({
    message: '020 7946 0555 is already saved for Ellie.',
    details: { holderId: twin.id },
  });

  const merge = () => edit(eleanor, { numbers: [MOBILE, OFFICE], mergedIds: [twin.id] });
  await merge();
  await merge();
  expect(await customersIn(company)).toEqual([
    {
      name: ELEANOR.name,
      organisation: 'Finch',
      numbers: [MOBILE, OFFICE, HOME],
      email: 'e@finch.example',
      detail: 'Mornings · ellie@post.example',
    },
  ]);
  expect(Object.values(await names())).toEqual(Array(3).fill(ELEANOR.name));
});

test('a merge that would not fit changes nothing', async () => {
  const { company, edit } = await addFirm();
  const numbers = Array.from({ length: 10 }, (_, last) => `+44770090080${last}`);
  const [eleanor, other] = [await addCustomer(company), await addCustomer(company, { numbers })];
  await expect(edit(eleanor, { mergedIds: [other.id] })).rejects.toThrow('more than 10 numbers');
  expect(await customersIn(company)).toHaveLength(2);
});

test('the ceiling stops a save and an import, but not an edit', async () => {
  const { company, admin, save, edit } = await addFirm({ ceilings: { customers: 2 } });
  const eleanor = await addCustomer(company);
  const rows = [OFFICE, HOME].map((e164, line) => ({
    ...ELEANOR,
    numbers: [e164],
    line: line + 2,
  }));
  for (const name of ['previewCustomerImport', 'importCustomers'] as const) {
    await expect(performAs(admin, name, { rows })).rejects.toThrow('The limit is 2 customers');
  }
  await save({ numbers: [OFFICE] });
  await expect(save({ numbers: [HOME] })).rejects.toThrow('The limit is 2 customers');
  await edit(eleanor, { detail: 'Mornings' });
});

test('an import only adds, and a repeat adds nobody twice', async () => {
  const { company, admin, names } = await addFirm();
  await addCustomer(company);
  const rows = [[MOBILE], [OFFICE], [OFFICE], [HOME, MOBILE]].map((numbers, index) => ({
    ...ELEANOR,
    name: `Row ${index + 2}`,
    numbers,
    line: index + 2,
  }));

  expect(await performAs(admin, 'previewCustomerImport', { rows })).toMatchObject({
    alreadyHere: [{ line: 2 }],
    ready: [{ line: 3 }],
    bad: [
      { line: 4, problem: '020 7946 0555 is also in row 3.' },
      { line: 5, problem: '07700 900123 is already saved for Eleanor Hartley.' },
    ],
  });
  await performAs(admin, 'importCustomers', { rows });
  await performAs(admin, 'importCustomers', { rows });
  expect(await names()).toEqual({ [MOBILE]: ELEANOR.name, [OFFICE]: 'Row 3' });
  expect(await customersIn(company)).toHaveLength(2);
});

test('an export comes in pages, without the search keys', async () => {
  const { company, admin } = await addFirm();
  const batch = database.batch();
  for (let index = 0; index < 2001; index++) {
    const id = String(index);
    batch.set(refTo(customersOf(company.id), id), {
      ...ELEANOR,
      id,
      sortKey: id,
      searchKeys: [],
      keypadKeys: [],
    });
  }
  await batch.commit();

  const first = await performAs(admin, 'exportCustomers', { afterId: null });
  expect(first.customers).toHaveLength(2000);
  expect(await performAs(admin, 'exportCustomers', { afterId: first.nextAfterId })).toEqual({
    customers: [ELEANOR],
    nextAfterId: null,
  });
});
