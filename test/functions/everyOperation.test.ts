// ─── Functions test: every operation, tried by those who may and may not ─────

import { readdirSync } from 'node:fs';

import { operations, type OperationName } from '#domain/api/catalogue';
import { addScene, dataOf, type AccessRow, type Scene } from '../support/access';
import { performAs } from '../support/api';
import type { Person } from '../support/company';

/** Each file in access/ exports the `rows` of one area. */
const table = readdirSync(`${__dirname}/access`).flatMap((file) =>
  Object.entries(jest.requireActual(`./access/${file}`).rows),
) as [OperationName, AccessRow<OperationName>][];

const outcomeOf = (caller: Person | null, name: OperationName, input: unknown) =>
  performAs(caller, name, input as never).then(
    () => 'allowed',
    ({ code }) => code,
  );

let scene: Scene;
beforeAll(async () => {
  scene = await addScene();
});

test('every operation has exactly one row', () => {
  expect(table.map(([name]) => name).sort()).toEqual(Object.keys(operations).sort());
});

describe('signed out, removed or from another company, a caller changes nothing', () => {
  test.each(table)('%s', async (name, { input, signedOut, removed, outsider }) => {
    const request = await input(scene);
    const before = await dataOf(scene.company);

    expect({
      signedOut: await outcomeOf(null, name, request),
      removed: await outcomeOf(scene.removed, name, request),
      lostPhone: await outcomeOf(scene.lostPhone, name, request),
      outsider: await outcomeOf(scene.outsider, name, request),
    }).toEqual({ signedOut, removed, lostPhone: signedOut, outsider });
    expect(await dataOf(scene.company)).toEqual(before);
  });
});

describe('an employee', () => {
  test.each(table)('%s', async (name, { input, employee }) => {
    expect(await outcomeOf(scene.employee, name, await input(scene))).toBe(employee);
  });
});
