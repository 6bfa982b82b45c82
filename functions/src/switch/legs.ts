// ─── Switch: starting, moving and ending legs ────────────────────────────────

import {
  additionVariable,
  type Origination,
  type Redirect,
  type RingAddition,
} from '#domain/switchContract/commands';
import { linkEndpointOf } from '#domain/switchContract/endpoints';
import { TRUNK } from '#domain/switchContract/events';
import { isRegistered } from './accounts';
import { ami } from './ami';
import { ari, CONFLICT, NOT_FOUND } from './ari';
import { addressesOf } from './directory';
import { contactOf } from './link';

const COMMAND_CONTEXT = 'command';
/** The Q.850 cause on which switch/dialplan/link.conf starts a passed leg again. */
const CONGESTED = '34';
const ECHO = 'Local/s@echo';

interface Channel {
  id: string;
  name: string;
  state: string;
  accountcode: string;
}

/** The dialplan's own helper channels are not legs. */
export async function liveLegs(controlUrl: string): Promise<Channel[]> {
  const channels = JSON.parse(String(await ari(controlUrl, 'GET', ['channels']))) as Channel[];
  return channels.filter(({ name }) => !name.startsWith('Local/') || name.startsWith(ECHO));
}

export async function liveLegIds(controlUrl: string): Promise<string[]> {
  return (await liveLegs(controlUrl)).map(({ id }) => id);
}

async function endpointOf(controlUrl: string, origination: Origination): Promise<string> {
  // Without /n, Asterisk could take the channel out of the call once it is bridged.
  if ('echo' in origination) return `${ECHO}/n`;
  if ('number' in origination) return `PJSIP/${origination.number}@${TRUNK}`;

  const { account, otherSwitchId, seconds } = origination;
  if (!otherSwitchId || (await isRegistered(controlUrl, account))) return `PJSIP/${account}`;
  const contact = contactOf(await addressesOf(otherSwitchId));
  return `PJSIP/r${seconds}@${linkEndpointOf(account)}/${contact}`;
}

export async function originate(controlUrl: string, origination: Origination): Promise<void> {
  const { callerName = '', callerNumber } = origination;
  // Asterisk parses the caller ID, so the name must not look like any other part of it.
  const name = callerName.replace(/["<>\\\p{Cc}]/gu, '');
  const json = {
    channelId: origination.legId,
    endpoint: await endpointOf(controlUrl, origination),
    ...('echo' in origination && { formats: 'slin16' }),
    callerId: `${name && `"${name}" `}<${callerNumber}>`,
    timeout: origination.seconds,
    context: COMMAND_CONTEXT,
    extension: origination.commandId,
    priority: 1,
    // A leg that nobody answers never reaches the dialplan, so it gets its handler here.
    variables: { CALL_ID: origination.callId, 'CHANNEL(hangup_handler_push)': 'notify,ended,1' },
  };
  await ari(controlUrl, 'POST', ['channels'], { json, tolerate: CONFLICT });
}

function redirectFields({ legId, commandId }: Redirect, prefix: string): Record<string, string> {
  return {
    [`${prefix}Channel`]: legId,
    [`${prefix}Context`]: COMMAND_CONTEXT,
    [`${prefix}Exten`]: commandId,
    [`${prefix}Priority`]: '1',
  };
}

export async function redirect(
  controlUrl: string,
  first: Redirect,
  second?: Redirect,
): Promise<boolean> {
  const fields = { ...redirectFields(first, ''), ...(second && redirectFields(second, 'Extra')) };
  return (await ami(controlUrl, 'Redirect', fields)).succeeded;
}

export async function addToRing(
  controlUrl: string,
  { legId, ringId, firstPlace, ...list }: RingAddition,
): Promise<void> {
  const Variable = additionVariable(ringId, firstPlace);
  await ami(controlUrl, 'Setvar', { Channel: legId, Variable, Value: JSON.stringify(list) });
}

export async function hangUp(controlUrl: string, legId: string): Promise<void> {
  await ari(controlUrl, 'DELETE', ['channels', legId], { tolerate: NOT_FOUND });
}

export async function takeBackLegsFrom(controlUrl: string, switchId: string): Promise<void> {
  const links = (await liveLegs(controlUrl)).filter(
    ({ accountcode, state }) => accountcode === `passed-to-${switchId}` && state !== 'Up',
  );
  const options = { json: { reason_code: CONGESTED }, tolerate: NOT_FOUND };
  await Promise.all(links.map(({ id }) => ari(controlUrl, 'DELETE', ['channels', id], options)));
}

/** Asterisk names a channel after its endpoint, and all of an account's begin with its id. */
export async function hangUpAccount(controlUrl: string, accountId: string): Promise<void> {
  const legs = (await liveLegs(controlUrl)).filter(({ name }) =>
    name.startsWith(`PJSIP/${accountId}-`),
  );
  await Promise.all(legs.map(({ id }) => hangUp(controlUrl, id)));
}
