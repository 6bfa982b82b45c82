// ─── Tests: any commands and hang-ups, in any order, leave a sound call ──────

import fc from 'fast-check';

import type { CallCommand } from '../../api/callControl';
import { asRefusal } from '../ringing/outside';
import { membersOf, personOn } from '../state/members';
import { recordedMember } from '../state/recorder';
import { findLeg, isLive, legsOf } from '../state/selectors';
import { Office, type Worker } from './office';
import { callIn, CUSTOMER, dialOut } from './pretendCall';
import { PretendSwitch } from './pretendSwitch';

const TURNS = 30;
const DESTINATIONS = ['101', '102', '103', '+442079460555'];

type Pick = <Value>(...options: Value[]) => Value;

function anyCommand(exchange: PretendSwitch, worker: Worker, pick: Pick) {
  const to = pick(...DESTINATIONS);
  return pick<CallCommand>(
    { kind: pick('hold', 'resume') },
    { kind: pick('record', 'record', 'pauseRecording') },
    { kind: pick('attendedTransfer', 'attendedTransfer', 'transfer'), to },
    { kind: 'addParty', to },
    { kind: pick('completeTransfer', 'cancelTransfer') },
    { kind: 'dropParty', partyId: exchange.rowOf(worker)?.others[0]?.id ?? 'none' },
    { kind: pick('moveToCarrier', 'moveToDesk', 'park') },
  );
}

async function takeTurn(exchange: PretendSwitch, workers: Worker[], pick: Pick, turn: number) {
  const worker = pick(workers[0], ...workers);
  const command = () => exchange.give(worker, anyCommand(exchange, worker, pick)).catch(asRefusal);
  const answer = () => exchange.answer(`leg${turn}`);
  const useMobile = () =>
    exchange.answerMobile() ?? exchange.finish(exchange.idsDoing('gather')[0], 'done', '1');
  const decline = () => exchange.finish(exchange.idsDoing('ring')[0], 'busy');
  const hangUp = () => exchange.hangUp(pick('nobody', ...exchange.channels.keys()));
  const take = () => exchange.dialCode(`leg${turn}`, worker.app, pick('*71', '*8'));
  function refer() {
    const own = legsOf(exchange.call.call, worker.id).find(
      (leg) => isLive(leg) && leg.device !== 'mobile',
    );
    // The switch gives the true account, which only matters for a leg that is not yet known.
    const isKnown =
      own && findLeg(exchange.call.call, exchange.channels.get(own.id)?.partnerId ?? '');
    if (isKnown) exchange.refer(own.id, worker[own.device as 'app'], pick('*70', ...DESTINATIONS));
  }

  await pick<() => unknown>(
    command,
    command,
    command,
    answer,
    answer,
    useMobile,
    pick(take, take, refer),
    pick(decline, hangUp),
  )();
  for (const id of exchange.idsHearingNotice())
    if (pick(true, true, false)) exchange.finish(id, 'done');
  while (exchange.pending.length > 0 && pick(true, true, true, false)) {
    await exchange.deliver(pick(...exchange.pending.keys()));
    expectNothingPrivateKept(exchange);
  }
}

/** This holds at every moment, and not only once the call has come to rest. */
function expectNothingPrivateKept(exchange: PretendSwitch) {
  const { call, records } = exchange.call;
  const people = exchange.recordedIds().map((id) => personOn(findLeg(call, id)!));
  expect(call.recorder?.announcedTo ?? []).toEqual(expect.arrayContaining(people));
  if (records.activeCalls.some(({ recording }) => recording === 'paused'))
    expect(people).toEqual([]);
}

function expectConversationKept(exchange: PretendSwitch) {
  const { call } = exchange.call;
  const customerId = call.recorder?.state === 'on' && recordedMember(call)?.legId;
  const others = customerId ? exchange.heardBy(customerId).filter((id) => id !== 'music') : [];
  expect(exchange.recordedIds()).toEqual(others.length > 0 ? [customerId, ...others] : []);
}

function expectSound(exchange: PretendSwitch) {
  const { call } = exchange.call;
  const live = call.legs.filter(isLive);
  expect(live.map(({ id }) => id).sort()).toEqual([...exchange.channels.keys()].sort());

  const elsewhere = (['ring', 'gather', 'record', 'play'] as const).flatMap((action) =>
    exchange.idsDoing(action),
  );
  const inCall = live.filter(
    ({ id, activity }) =>
      !elsewhere.includes(id) && !exchange.ringingMobiles.has(id) && activity.kind !== 'parked',
  );
  const present = membersOf(call).filter(({ leg, holding }) => inCall.includes(leg) && !holding);

  for (const leg of inCall) {
    const own = present.find((member) => member.leg === leg);
    const circle = present.filter((member) => member !== own && member.bridge === own?.bridge);
    const awaitsNotice = own?.bridge.members.some(({ legId }) =>
      exchange.idsHearingNotice().includes(legId),
    );
    const company =
      circle.length > 0 || awaitsNotice ? circle.map(({ legId }) => legId) : ['music'];
    expect(exchange.heardBy(leg.id).sort()).toEqual(own ? company.sort() : []);
    expect(live.length).toBeGreaterThan(1);
  }

  const parked = live.filter(({ activity }) => activity.kind === 'parked');
  expect(parked.map(({ id }) => exchange.heardBy(id))).toEqual(
    exchange.call.records.parkedCalls.map(() => ['music']),
  );
}

test('everyone hears whom the call’s state says, and nobody is left behind', async () => {
  const property = fc.asyncProperty(fc.gen(), async (generate) => {
    const pick: Pick = (...options) => options[generate(fc.nat, options.length - 1)];
    const office = new Office();
    const workers = ['101', '102', '103'].map((number) => office.hire(number));
    for (const { user, extension } of workers) user.mobileNumber = `+447700900${extension.number}`;

    office.addQueue(workers);
    const mode = pick('off', 'onRequest', 'always');
    if (mode !== 'off') office.record({ kind: 'extension', id: workers[0].id, mode });

    const [{ e164, app }] = workers;
    const to = pick(null, CUSTOMER, '102');
    const exchange = new PretendSwitch(
      await (to ? dialOut(office, app, to) : callIn(office, e164)),
    );
    exchange.answer('callee');

    for (let turn = 0; turn < TURNS && exchange.channels.size > 0; turn++) {
      await takeTurn(exchange, workers, pick, turn);
      if (exchange.pending.length > 0) continue;
      await exchange.settle();
      expectSound(exchange);
      expectNothingPrivateKept(exchange);
      expectConversationKept(exchange);
    }
    for (const id of exchange.channels.keys()) exchange.hangUp(id);
    await exchange.settle();
    expect(exchange.call.call.endedAt).not.toBeNull();
    expect(exchange.call.records).toMatchObject({
      presence: { liveCallIds: [], meetingCallIds: [], ringingCallIds: [] },
      payerIds: [],
      parkedCalls: [],
      ringingCalls: [],
      callRecords: [expect.anything()],
    });
  });
  await fc.assert(property, { unbiased: true, endOnFailure: true });
}, 60_000);
