// ─── Pretend carrier: the numbers that answer by themselves ──────────────────

import { openJournal } from '../../../stack/journal';
import { TEST_NUMBERS } from '../../../testNumbers';
import { looped } from '../audio/frames';
import { FAX_ANSWERING, tone } from '../audio/tones';
import type { Exchange } from '../exchange';
import { firstPages } from '../fax/tiff';
import { receivePages } from '../fax/transmission';
import { CAUSE } from '../legs/causes';
import { Shelf } from '../shelf';
import { abortOf, wait } from '../steps/waiting';
import type { RobotLeg, Script } from './robotLeg';

const RING_SECONDS = 0.5;
const TEST_TONE = tone(1, 1000);

export interface ReceivedFax {
  from: string;
  to: string;
  pages: number;
  file: string;
}

type Parties = Pick<ReceivedFax, 'from' | 'to'>;

async function pickUp(robot: RobotLeg, signal: AbortSignal, says: RobotLeg['says']): Promise<void> {
  await wait(RING_SECONDS, signal);
  robot.says = says;
  await robot.answer();
}

function faxMachine(
  { context, waitingFaxes }: Exchange,
  parties: Parties,
  mostPages?: number,
): Script {
  return async (robot, signal) => {
    await pickUp(robot, signal, looped(FAX_ANSWERING));
    const { tiff, pages } = await receivePages(
      waitingFaxes,
      { route: robot.route, mostPages },
      signal,
    );

    if (tiff && pages > 0) {
      const tray = new Shelf(context.dataFolder, 'faxes');
      const name = `${robot.id}.tiff`;
      const file = tray.pathOf(name);
      tray.put(name, await firstPages(tiff, pages));
      openJournal<ReceivedFax>(context.dataFolder, 'faxes').add({ ...parties, pages, file });
      context.report(`The fax machine at ${parties.to} has printed ${file}`);
    }
    robot.hangUp();
  };
}

export function scriptFor(exchange: Exchange, parties: Parties): Script | undefined {
  switch (parties.to) {
    case TEST_NUMBERS.echo.e164:
      return (robot, signal) => pickUp(robot, signal, () => robot.lastHeard);
    case TEST_NUMBERS.tone.e164:
      return (robot, signal) => pickUp(robot, signal, looped(TEST_TONE));
    case TEST_NUMBERS.busy.e164:
      return (robot) => robot.hangUp(CAUSE.busy);
    case TEST_NUMBERS.noAnswer.e164:
      return (_robot, signal) => abortOf(signal);
    case TEST_NUMBERS.fax.e164:
      return faxMachine(exchange, parties);
    case TEST_NUMBERS.brokenFax.e164:
      return faxMachine(exchange, parties, 1);
    default:
      return undefined;
  }
}
