// ─── Stand-in switch: the party that plays back whatever it hears ────────────

import { RobotLeg } from '../carrier/robotLeg';
import { wait } from '../steps/waiting';
import type { Leg } from './leg';

/** As in switch/dialplan/echo.conf. */
const LONGEST_SECONDS = 120;

export function newEchoLeg(): Leg {
  return new RobotLeg(async (robot, signal) => {
    robot.says = () => robot.lastHeard;
    await robot.answer();
    await wait(LONGEST_SECONDS, signal);
    robot.hangUp();
  });
}
