// ─── Pretend carrier: POST /fax?to=&from= sends its body, a TIFF, to a company's number ───

import { once } from 'node:events';

import { localUrl } from '../../../addresses';
import { admit } from '../admission';
import type { Exchange } from '../exchange';
import { countPages } from '../fax/tiff';
import { sendPages, type FaxResult } from '../fax/transmission';
import { json, NOT_FOUND, type HttpReply, type HttpRequest } from '../http';
import { startCall } from '../steps/stepLoop';
import { RobotLeg } from './robotLeg';

const READABLE_BY_THE_PAGE = { 'Access-Control-Allow-Origin': localUrl('outsidePhone') };

export interface FaxReceipt {
  delivered: boolean;
  pages: number;
}

export async function faxIn(
  exchange: Exchange,
  { method, url, body }: HttpRequest,
): Promise<HttpReply> {
  if (method !== 'POST' || url.pathname !== '/fax') return NOT_FOUND;

  const pages = await countPages(body);
  let sending: Promise<FaxResult> | undefined;
  const machine = new RobotLeg(async (robot, signal) => {
    if (!robot.answeredAt) await once(robot, 'answered', { signal });
    sending = sendPages(exchange.waitingFaxes, { route: robot.route, tiff: body, pages }, signal);
    await sending;
    robot.hangUp();
  });
  machine.caller = { from: url.searchParams.get('from') ?? '', fromName: '' };
  startCall(exchange, admit(exchange, machine), { to: url.searchParams.get('to') ?? '' });

  await once(machine, 'ended');
  const sent = (await sending)?.pages ?? 0;
  return json(
    { delivered: sent === pages, pages: sent } satisfies FaxReceipt,
    READABLE_BY_THE_PAGE,
  );
}
