// ─── Functions test: every operation, tried by those who may and may not ─────

import { readdirSync } from 'node:fs';

import { operations, type OperationName } from '#domain/api/catalogue';
import { addGuests, addScene, dataOf, type AccessRow, type Scene } from '../support/access';
import { performAs, type Login } from '../support/api';

/** Each file in access/ exports the `rows` of one area. */
const table = readdirSync(`${__dirname}/access`).flatMap((file) =>
  Object.entries(jest.requireActual(`./access/${file}`).rows),
) as [OperationName, AccessRow<OperationName>][];

const outcomeOf = (caller: Login | null, name: OperationName, input: unknown) =>
  performAs(caller, name, input as never).then(
    () => 'allowed',
    ({ code }) => code,
  );

let scene: Scene;
let guests: Awaited<ReturnType<typeof addGuests>>;
beforeAll(async () => {
  scene = await addScene();
  guests = await addGuests(scene);
});

test('every operation has exactly one row', () => {
  expect(table.map(([name]) => name).sort()).toEqual(Object.keys(operations).sort());
});

describe('signed out, removed, a guest or from another company, a caller changes nothing', () => {
  test.each(table)('%s', async (name, row) => {
    const { input, signedOut, removed, outsider, admittedGuest } = row;
    const request = await input(scene);
    // An operation that is open to anybody may limit how often one request is made.
    const inGuestsMeeting = { ...Object(signedOut === 'allowed' ? await input(scene) : request) };
    if ('meetingId' in inGuestsMeeting) inGuestsMeeting.meetingId = guests.meetingId;
    const tryAdmittedGuest = () => outcomeOf(guests.admitted, name, inGuestsMeeting);
    const before = await dataOf(scene.company);

    expect({
      signedOut: await outcomeOf(null, name, request),
      removed: await outcomeOf(scene.removed, name, request),
      lostPhone: await outcomeOf(scene.lostPhone, name, request),
      outsider: await outcomeOf(scene.outsider, name, request),
      waitingGuest: await outcomeOf(guests.waiting, name, inGuestsMeeting),
      removedGuest: await outcomeOf(guests.removed, name, inGuestsMeeting),
    }).toEqual({
      signedOut,
      removed,
      lostPhone: signedOut,
      outsider,
      waitingGuest: removed,
      removedGuest: removed,
    });
    if (!admittedGuest) expect(await tryAdmittedGuest()).toBe(removed);
    expect(await dataOf(scene.company)).toEqual(before);
    // What an admitted guest may do changes their meeting, so it comes last.
    if (admittedGuest) expect(await tryAdmittedGuest()).toBe(admittedGuest);
  });
});

describe('an employee', () => {
  test.each(table)('%s', async (name, { input, employee }) => {
    expect(await outcomeOf(scene.employee, name, await input(scene))).toBe(employee);
  });
});
