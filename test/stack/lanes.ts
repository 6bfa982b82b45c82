// ─── Test stack: starts lanes side by side, and stops them after a job ───────

import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import type { LanePlan } from './lane';

/** The Firestore emulator lives for minutes here, too short for Java's full compiler to pay. */
const QUICK_JAVA = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** The emulator starts a process for each trigger under way, which a bulk write makes dozens of. */
const MOST_AT_ONCE = { instance: '5', emulator: '10' };

function forkLane(index: number, plan: LanePlan) {
  return fork(require.resolve('./lane.ts'), [JSON.stringify(plan)], {
    env: {
      JAVA_TOOL_OPTIONS: QUICK_JAVA,
      FUNCTIONS_EMULATOR_PARALLEL: MOST_AT_ONCE[plan.functions],
      ...process.env,
      // A test worker finds its own lane by the same number.
      TEST_PARALLEL_INDEX: String(index),
    },
  });
}

async function untilReady(lane: ChildProcess) {
  const [news] = await Promise.race([once(lane, 'message'), once(lane, 'exit')]);
  if (news !== 'ready') throw new Error('The test stack did not start.');
}

export async function withLanes(count: number, plan: LanePlan, job: () => Promise<number>) {
  const lanes = Array.from({ length: count }, (_, index) => forkLane(index, plan));
  const exits = lanes.map((lane) => once(lane, 'exit'));
  try {
    await Promise.all(lanes.map(untilReady));
    return await job();
  } finally {
    lanes.forEach((lane) => lane.kill('SIGINT'));
    await Promise.all(exits);
  }
}
