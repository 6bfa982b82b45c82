// ─── Test: queues, whatever the callers do and however messages and commits cross ───

import fc from 'fast-check';

import { queueOffersOf } from '../../model/queueState';
import { CallCentre, type Caller } from './callCentre';
import { COMPANY_ID, Office, type Worker } from './office';

const NUMBERS = ['+447700900001', '+447700900002', '+447700900003'];
const AGENTS = [0, 1, 2, 3];

const pick = fc.nat(50);
const anyQueue = fc.record({
  members: fc.shuffledSubarray(AGENTS, { minLength: 1 }),
  strategy: fc.constantFrom('simultaneous' as const, 'rotating' as const),
});
const anyMove = fc.record({
  kind: fc.constantFrom(
    'arrive',
    'arrive',
    'arrive',
    'answer',
    'answer',
    'hangUp',
    'hangUp',
    'decline',
    'repeat',
    'wait',
  ),
  pick,
  deliveries: fc.array(pick, { maxLength: 8 }),
  isFollowedByLull: fc.boolean(),
});
const anyDay = fc.record({
  queues: fc.array(anyQueue, { minLength: 1, maxLength: 3 }),
  blockers: fc.subarray(AGENTS, { maxLength: 2 }),
  moves: fc.array(anyMove, { minLength: 15, maxLength: 30 }),
  order: fc.array(pick, { minLength: 1 }),
});

type Day = typeof anyDay extends fc.Arbitrary<infer Value> ? Value : never;

interface Scene {
  centre: CallCentre;
  office: Office;
  agents: Worker[];
  canTake(agent: Worker, caller: Caller): boolean;
  isSimultaneous(caller: Caller): boolean;
}

interface Checks {
  always?(scene: Scene): void;
  /** Runs whenever nothing is in flight. */
  atRest?(scene: Scene): void;
}

const choose = <Item>(items: Item[], n: number): Item | undefined => items[n % items.length];

async function play({ queues, blockers, moves, order }: Day, { always, atRest }: Checks) {
  const office = new Office();
  const agents = AGENTS.map((n) => office.hire(`10${n}`));
  for (const n of blockers) agents[n].user.preferences.blockedNumbers = [NUMBERS[0]];
  const lines = queues.map(({ members, strategy }) => {
    const staff = members.map((n) => agents[n]);
    return { staff, strategy, ...office.addQueue(staff, { strategy, maxWaitSec: 3600 }) };
  });

  const centre: CallCentre = new CallCentre(office, () => always?.(scene));
  const dialled: { line: (typeof lines)[number]; from: string }[] = [];
  const dialledBy = (caller: Caller) => dialled[centre.callers.indexOf(caller)];
  const scene: Scene = {
    centre,
    office,
    agents,
    canTake: (agent, caller) =>
      dialledBy(caller).line.staff.includes(agent) &&
      !agent.user.preferences.blockedNumbers.includes(dialledBy(caller).from),
    isSimultaneous: (caller) => dialledBy(caller).line.strategy === 'simultaneous',
  };

  async function lull() {
    await centre.deliverAll(order);
    atRest?.(scene);
  }

  for (const { kind, pick: n, deliveries, isFollowedByLull } of moves) {
    const rung = choose(
      centre.callers.filter(({ ringing }) => ringing.length > 0),
      n,
    );
    const present = choose(
      centre.callers.filter(({ hasHungUp }) => !hasHungUp),
      n,
    );
    if (kind === 'answer' && rung) centre.answer(rung, choose(rung.ringing, n)!);
    if (kind === 'decline' && rung) centre.finish(rung, 'busy');
    if (kind === 'hangUp' && present) centre.hangUp(present);
    if (kind === 'repeat') centre.repeat(n);
    if (kind === 'arrive') {
      const call = { line: choose(lines, n)!, from: choose(NUMBERS, n >> 2)! };
      dialled.push(call);
      centre.arrive(call.line.e164, call.from);
    }
    if (kind === 'wait') {
      await lull();
      centre.wait();
    }
    for (const delivery of deliveries) await centre.deliver(delivery);
    if (isFollowedByLull) await lull();
  }
  await lull();
}

const onAnyDay = (checks: () => Checks) =>
  fc.assert(
    fc.asyncProperty(anyDay, (day) => play(day, checks())),
    { numRuns: 60 },
  );

const callersOf = ({ centre }: Scene, { app, desk }: Worker) =>
  centre.callers.filter(
    ({ ringing, talksTo, hasHungUp }) =>
      ringing.includes(desk) || (!hasHungUp && (talksTo === app || talksTo === desk)),
  );

const hearsOnlyMusic = ({ isWaiting, ringing }: Caller) => isWaiting && ringing.length === 0;

test('no agent is rung for two callers, or while they talk to one', () =>
  onAnyDay(() => ({
    always(scene) {
      expect(scene.agents.filter((agent) => callersOf(scene, agent).length > 1)).toEqual([]);
    },
  })));

test('no caller waits while an agent who could take them is free', () =>
  onAnyDay(() => {
    const rungPairs = new Set<string>();

    /** Only a caller who is still waiting, and has rung them in vain, gives an agent a rest. */
    function isResting({ office, centre }: Scene, { id, desk }: Worker) {
      const offer = office.rowsOf(queueOffersOf(COMPANY_ID)).get(id);
      const caller = centre.callers.find((each) => each.id === offer?.callId);
      return offer?.expiresAt && caller?.isWaiting && rungPairs.has(caller.id + desk);
    }

    return {
      always({ centre }) {
        for (const { id, ringing } of centre.callers) {
          for (const account of ringing) rungPairs.add(id + account);
        }
      },
      atRest(scene) {
        const { centre, agents, canTake, isSimultaneous } = scene;
        const wantsAgents = (caller: Caller) =>
          hearsOnlyMusic(caller) ||
          (caller.isWaiting && isSimultaneous(caller) && caller.stepEndsAt - centre.now() > 3000);
        const free = agents.filter(
          (agent) => !callersOf(scene, agent)[0] && !isResting(scene, agent),
        );
        const neglected = centre.callers.filter(
          (caller) => wantsAgents(caller) && free.some((agent) => canTake(agent, caller)),
        );
        expect(neglected).toEqual([]);
      },
    };
  }));

test('callers are served in order, across all of an agent’s queues', () =>
  onAnyDay(() => {
    let unrung: Caller[] = [];
    let engaged = new Map<Worker, Caller | undefined>();
    return {
      always() {
        unrung = unrung.filter(hearsOnlyMusic);
      },
      atRest(scene) {
        const { centre, agents, canTake } = scene;
        const now = new Map(agents.map((agent) => [agent, callersOf(scene, agent)[0]]));
        for (const [agent, served] of now) {
          if (!served || engaged.get(agent) === served) continue;
          const earlier = centre.callers.slice(0, centre.callers.indexOf(served));
          expect(earlier.filter((each) => unrung.includes(each) && canTake(agent, each))).toEqual(
            [],
          );
        }
        unrung = centre.callers.filter(hearsOnlyMusic);
        engaged = now;
      },
    };
  }));
