// ─── Tests: the line’s choice between two switches ───────────────────────────

import { EventEmitter } from 'node:events';

import type { RTCSession } from 'jssip/lib/RTCSession';

import type { AppLine } from '#domain/api/calls';
import { SwitchChoice } from '../switchChoice';

const servedBy = (socketUrl: string, otherSocketUrl?: string) =>
  ({ socketUrl, otherSocketUrl }) as AppLine;

function registeredLine(login = servedBy('home', 'standby')) {
  jest.useFakeTimers();
  const visited: string[] = [];
  const askServer = jest.fn();
  const choice = new SwitchChoice({ connect: (url) => visited.push(url), askServer });
  choice.start(login);
  choice.noteRegistered();

  function startCall() {
    const session = Object.assign(new EventEmitter(), { isEnded: () => false });
    choice.stayFor(session as unknown as RTCSession);
    return () => session.emit('ended');
  }
  return { choice, visited, askServer, startCall };
}

test('with one switch, a break moves nothing and asks nothing', () => {
  const { choice, visited, askServer } = registeredLine(servedBy('home'));
  choice.noteBreak();
  jest.advanceTimersByTime(600_000);
  expect([visited, askServer.mock.calls]).toEqual([['home'], []]);
});

test('a short break mends itself on the same switch', () => {
  const { choice, visited, askServer } = registeredLine();
  choice.noteBreak();
  jest.advanceTimersByTime(2000);
  choice.noteRegistered();
  jest.advanceTimersByTime(600_000);
  expect([visited, askServer.mock.calls]).toEqual([['home'], []]);
});

test('a long break tries each switch for longer and longer, and tells the server once', () => {
  const { choice, visited, askServer } = registeredLine();
  choice.noteBreak();
  jest.advanceTimersByTime(2500 + 5000 + 9999);
  expect(visited).toEqual(['home', 'standby', 'home']);
  expect(askServer).toHaveBeenCalledTimes(1);
});

test('a line that alone cannot reach its home stays on the standby for a while', () => {
  const { choice, visited } = registeredLine();
  choice.noteBreak();
  jest.advanceTimersByTime(2500);
  choice.noteRegistered();
  choice.follow(servedBy('home', 'standby'));
  jest.advanceTimersByTime(299_000);
  expect(visited).toEqual(['home', 'standby']);

  jest.advanceTimersByTime(1000);
  expect(visited.at(-1)).toBe('home');
});

test('it moves only once its last call is over', () => {
  const { choice, visited, startCall } = registeredLine();
  const [endFirst, endSecond] = [startCall(), startCall()];
  choice.follow(servedBy('standby', 'home'));
  choice.noteBreak();
  endFirst();
  jest.advanceTimersByTime(600_000);
  choice.noteRegistered();
  expect(visited).toEqual(['home']);

  endSecond();
  jest.advanceTimersByTime(1000);
  expect(visited).toEqual(['home', 'standby']);
});

test('a closed line connects nowhere, even when its call then ends', () => {
  const { choice, visited, startCall } = registeredLine();
  const endCall = startCall();
  choice.follow(servedBy('standby', 'home'));
  choice.noteBreak();
  choice.stop();
  endCall();
  jest.advanceTimersByTime(600_000);
  expect(visited).toEqual(['home']);
});
