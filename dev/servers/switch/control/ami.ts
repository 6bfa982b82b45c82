// ─── Stand-in switch: the part of Asterisk's manager interface that the server uses ───

import { randomUUID } from 'node:crypto';

import type { Exchange } from '../exchange';
import type { HttpReply, HttpRequest } from '../http';
import type { Shelf } from '../shelf';
import { askForSteps } from '../steps/stepLoop';

type Fields = Record<string, string | undefined>;

/** Whether the action succeeded, or what it found: one value, or rows. */
type Result = boolean | string | Fields[];

function redirect(exchange: Exchange, fields: Fields): Result {
  const { Channel = '', Exten, ExtraChannel = '', ExtraExten } = fields;
  const first = exchange.legs.get(Channel);
  const second = exchange.legs.get(ExtraChannel);
  if (!first || (ExtraChannel && !second)) return false;

  askForSteps(exchange, first, { type: 'commanded', commandId: Exten });
  if (second) askForSteps(exchange, second, { type: 'commanded', commandId: ExtraExten });
  return true;
}

function mute({ legs, rooms }: Exchange, fields: Fields, isMuted: boolean): Result {
  const room = rooms.get(fields.Conference ?? '');
  const leg = [...legs.values()].find(({ channelName }) => channelName === fields.Channel);
  if (!leg || !room?.members.has(leg)) return false;

  room.setMuted(leg, isMuted);
  return true;
}

/** The families of Asterisk's database that the server reads back. */
function shelfOf({ server, restorePoints }: Exchange, family = ''): Shelf | undefined {
  const shelves: Record<string, Shelf> = {
    kept: server.undeliveredEvents,
    restored: restorePoints,
  };
  return shelves[family];
}

const ACTIONS: Record<string, (exchange: Exchange, fields: Fields) => Result> = {
  Logoff: () => true,
  Redirect: redirect,
  Getvar({ devices }, { Variable = '' }) {
    const account = /^PJSIP_DIAL_CONTACTS\((.+)\)$/.exec(Variable)?.[1] ?? '';
    return devices.find(account)?.uri.toString() ?? '';
  },
  Setvar({ legs }, { Channel = '', Variable = '', Value = '' }) {
    const leg = legs.get(Channel);
    leg?.variables.set(Variable, Value);
    leg?.emit('variableSet');
    return Boolean(leg);
  },
  ConfbridgeMute: (exchange, fields) => mute(exchange, fields, true),
  ConfbridgeUnmute: (exchange, fields) => mute(exchange, fields, false),
  ConfbridgeListRooms: ({ rooms }) =>
    [...rooms].map(([name, { members }]) => ({ Conference: name, Parties: String(members.size) })),
  DBGetTree(exchange, { Family }) {
    const shelf = shelfOf(exchange, Family);
    const row = (name: string): Fields => ({
      Key: `/${Family}/${name}`,
      Val: String(shelf?.read(name)),
    });
    return shelf?.names().map(row) ?? [];
  },
  DBPut(exchange, { Family, Key = '', Val = '' }) {
    shelfOf(exchange, Family)?.put(Key, Val);
    return true;
  },
  DBDel(exchange, { Family, Key = '' }) {
    shelfOf(exchange, Family)?.remove(Key);
    return true;
  },
};

function replyWith(result: Result, headers?: HttpReply['headers']): HttpReply {
  const rows = Array.isArray(result) ? result : [];
  const found = typeof result === 'string' && { Value: result };
  const verdict = { Response: result === false ? 'Error' : 'Success', ...found };
  const blocks = [verdict, ...rows].map((fields) =>
    Object.entries(fields)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join(''),
  );
  return { status: 200, headers, body: blocks.join('\r\n') };
}

export function managerInterface(
  exchange: Exchange,
  login: string,
): (request: HttpRequest) => HttpReply {
  const cookie = `mansession_id=${randomUUID()}`;

  return ({ headers, body }) => {
    const { Action = '', ...fields } = Object.fromEntries(new URLSearchParams(body.toString()));
    if (Action === 'Login' && `${fields.Username}:${fields.Secret}` === login) {
      return replyWith(true, { 'Set-Cookie': cookie });
    }
    return replyWith(headers.cookie === cookie && (ACTIONS[Action]?.(exchange, fields) ?? false));
  };
}
