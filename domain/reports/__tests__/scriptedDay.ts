// ─── Test support: a Monday of calls, played through the call flow ───────────

import { Office } from '../../callFlow/__tests__/office';
import { callIn, PretendCall } from '../../callFlow/__tests__/pretendCall';
import { PretendSwitch } from '../../callFlow/__tests__/pretendSwitch';
import type { CallRecord } from '../../model/callRecord';
import { TRUNK } from '../../switchContract/events';

export const SCRIPTED_DATE = '2026-01-05';
export const IMPATIENT = '+441614960321';
export const FORMULA_NAME = '=SUM(Zoë)';

const at = (time: string) => Date.parse(`${SCRIPTED_DATE}T${time}Z`);

export function openOffice() {
  const office = new Office();
  const robin = office.hire('101', 'Robin Hale');
  const sam = office.hire('102', 'Sam Reed');
  const queue = office.addQueue([robin, sam]);
  const menu = office.addReceptionist({ menu: [{ digit: '1', kind: 'queue', target: queue.id }] });
  return { office, robin, sam, queue, menu };
}

/** Every leg's ending is reported twice. */
export async function ended(call: PretendCall): Promise<CallRecord> {
  const legIds = call.call.legs.map(({ id }) => id);
  for (const legId of [...legIds, ...legIds]) await call.hangUp({ legId });
  return call.records.callRecords[0];
}

export async function scriptedDay() {
  const { office, robin, sam, menu } = openOffice();

  let call = await callIn(office, menu.e164, { at: at('09:00') });
  await call.pass(6).press('1');
  await call.pass(8).answer(sam.app);
  await call.answer(sam.app);
  const queued = await ended(call.pass(30));

  call = await callIn(office, robin.e164, { at: at('10:00') });
  const exchange = new PretendSwitch(call.pass(6));
  exchange.answer('robin');
  await exchange.settle();
  call.pass(19.9);
  await exchange.command(robin, { kind: 'transfer', to: '102' });
  call.pass(4);
  exchange.answer('sam');
  await exchange.settle();
  // The switch's own messages take a few milliseconds, and talk time is rounded up.
  const transferred = await ended(call.pass(39.5));

  call = await callIn(office, menu.e164, { at: at('12:10'), from: IMPATIENT });
  await call.pass(6).press('1');
  const leftQueue = await ended(call.pass(9));

  call = await callIn(office, menu.e164, { at: at('12:20'), fromName: FORMULA_NAME });
  const leftMenu = await ended(call.pass(3));

  call = new PretendCall(office, at('12:40'));
  await call.ask({ type: 'start', account: robin.app, to: IMPATIENT });
  await call.pass(15).answer(TRUNK);
  const returned = { by: { id: robin.id, name: 'Robin Hale' }, at: call.now };
  const ringBack = await ended(call.pass(120));

  call = await callIn(office, robin.e164, { at: at('15:00') });
  await call.pass(20).finish('timeout');
  await call.pass(5).finish();
  await call.pass(10).hangUp({ recording: 'message' });
  const message = await ended(call);

  return { records: { queued, transferred, leftQueue, leftMenu, ringBack, message }, returned };
}
