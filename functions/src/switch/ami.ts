// ─── Switch: Asterisk's manager interface, for what ARI cannot do without a socket ───

import { ServiceFailure } from '../core/failures';
import { settings } from '../core/settings';
import { CONTROL_USER, requestSwitch, type SwitchResponse } from './switchRequest';

type Fields = Record<string, string>;

export interface AmiReply {
  succeeded: boolean;
  value?: string;
  /** The rows of an action that lists things. */
  rows: Fields[];
}

function post(controlUrl: string, fields: Fields, cookie: string = ''): Promise<SwitchResponse> {
  return requestSwitch(controlUrl, '/rawman', {
    method: 'POST',
    headers: { cookie, 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  });
}

function readFields(block: string): Fields {
  const lines = [...block.matchAll(/^([\w-]+): (.*)$/gm)];
  return Object.fromEntries(lines.map(([, name, value]) => [name, value]));
}

function readReply({ body }: SwitchResponse): AmiReply {
  const [verdict, ...rows] = body.toString().trim().split('\r\n\r\n').map(readFields);
  return { succeeded: verdict?.Response === 'Success', value: verdict?.Value, rows };
}

export async function ami(
  controlUrl: string,
  action: string,
  fields: Fields = {},
): Promise<AmiReply> {
  const login = await post(controlUrl, {
    Action: 'Login',
    Username: CONTROL_USER,
    Secret: settings().SWITCH_SECRET,
    Events: 'off',
  });
  if (!readReply(login).succeeded) throw new ServiceFailure('switch', { code: 'LoginRefused' });

  const cookie = login.headers.get('set-cookie')?.split(';')[0];
  const reply = readReply(await post(controlUrl, { Action: action, ...fields }, cookie));
  // The action is done, and a session that is left open expires by itself.
  await post(controlUrl, { Action: 'Logoff' }, cookie).catch(() => undefined);
  return reply;
}
