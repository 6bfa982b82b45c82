// ─── Tests: keeping the SIP socket open, with JsSIP on a fake WebSocket ──────

import type { AppLine } from '#domain/api/calls';
import { register } from '../registration';

jest.mock('../../../../config/appServices', () => ({
  appServices: () => ({ reach: (url: string) => url }),
}));

const LOGIN = {
  account: 'a1',
  password: 'p',
  sipHost: 'switch.example',
  socketUrl: 'wss://switch.example/ws',
} as AppLine;

class FakeSocket {
  static all: FakeSocket[] = [];
  OPEN = 1;
  readyState = 1;
  isDead = false;
  sentAt: number[] = [];
  onopen = () => {};
  onmessage = (_event: { data: string }) => {};

  constructor() {
    FakeSocket.all.push(this);
    setTimeout(() => this.onopen());
  }

  send(request: string) {
    this.sentAt.push(Date.now());
    const data = request.replace(/.*/, 'SIP/2.0 200 OK');
    if (!this.isDead) setTimeout(() => this.onmessage({ data }));
  }

  close() {}
}

function openLine() {
  FakeSocket.all = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  jest.useFakeTimers();
  const watcher = {
    registered: jest.fn(),
    disconnected: jest.fn(),
    refused: jest.fn(),
    invited: jest.fn(),
  };
  const registration = register(LOGIN, watcher);
  jest.advanceTimersByTime(10);
  return { registration, watcher, socket: FakeSocket.all[0] };
}

test('an idle socket carries something at least every 20 s, and is kept', () => {
  const { socket } = openLine();
  jest.advanceTimersByTime(300_000);

  const times = [...socket.sentAt, Date.now()];
  const gaps = times.slice(1).map((at, index) => at - times[index]);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(20_000);
  expect(FakeSocket.all).toHaveLength(1);
});

test('a socket that dies unnoticed is replaced within 30 s', () => {
  const { socket, watcher } = openLine();
  socket.isDead = true;
  jest.advanceTimersByTime(30_000);
  expect(watcher.registered).toHaveBeenCalledTimes(2);
});

test('a check replaces a dead socket after 3 s, even while a routine ping is waiting', () => {
  const { socket, registration } = openLine();
  socket.isDead = true;
  jest.advanceTimersByTime(20_000);
  registration.check();
  jest.advanceTimersByTime(3000);
  expect(FakeSocket.all).toHaveLength(2);
});
