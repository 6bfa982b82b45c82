// ─── SIP: one login's connection to the switch ───────────────────────────────

import { UA } from 'jssip';
import type { IncomingRTCSessionEvent, RTCSessionEvent } from 'jssip/lib/UA';

import type { AppLine } from '#domain/api/calls';
import { appServices } from '../../../config/appServices';
import { authorise } from './digest';
import { LineSocket } from './lineSocket';

export interface RegistrationWatcher {
  registered(): void;
  /** The socket closed. JsSIP reconnects and registers again by itself. */
  disconnected(): void;
  refused(): void;
  invited(invitation: IncomingRTCSessionEvent): void;
}

export interface Registration {
  agent: UA;
  /** Replaces the socket unless the switch still answers on it. */
  check(onAnswer?: () => void): void;
  reconnect(): void;
  stop(): void;
}

interface OptionsOutcome {
  originator: 'remote' | 'system';
}

declare module 'jssip/lib/UA' {
  // Public, but missing from the package's types.
  interface UA {
    removeAllListeners(): this;
    sendOptions(
      target: string,
      body: undefined,
      options: { eventHandlers: Record<'succeeded' | 'failed', (outcome: OptionsOutcome) => void> },
    ): void;
  }
}

const REGISTRATION_LIFE_SEC = 120;
/** Proxies and mobile networks close a socket that is idle for a minute. */
const KEEP_ALIVE_MS = 20_000;
/** Replacing a socket ends a call that is ringing out, so a routine ping is more patient. */
const REPLY_DEADLINE_MS = { whenInDoubt: 3000, routine: 10_000 };
const RECONNECT_SEC = { soonest: 1, latest: 8 };

export function register(login: AppLine, watcher: RegistrationWatcher): Registration {
  const uri = `sip:${login.account}@${login.sipHost}`;
  const socket = new LineSocket(appServices().reach(login.socketUrl));
  const agent = new UA({
    uri,
    password: login.password,
    sockets: [socket],
    register_expires: REGISTRATION_LIFE_SEC,
    connection_recovery_min_interval: RECONNECT_SEC.soonest,
    connection_recovery_max_interval: RECONNECT_SEC.latest,
    session_timers: false,
  });

  agent.on('registered', watcher.registered);
  agent.on('disconnected', watcher.disconnected);
  agent.on('registrationFailed', ({ response }) => {
    if (response) watcher.refused();
    else if (socket.isConnected()) socket.replace();
  });
  agent.on('newRTCSession', (event: RTCSessionEvent) => {
    if (event.originator === 'remote') return watcher.invited(event);
    event.session.once('sending', ({ request }) =>
      authorise(request, login, socket.lastAuthorization),
    );
  });
  agent.start();

  function ping(deadlineMs: number, onAnswer?: () => void): void {
    // A refusal proves as well as an acceptance that the socket works.
    function settle({ originator }: OptionsOutcome): void {
      if (originator !== 'remote') return;
      socket.noteReply();
      onAnswer?.();
    }
    socket.awaitReply(deadlineMs);
    agent.sendOptions(uri, undefined, { eventHandlers: { succeeded: settle, failed: settle } });
  }

  function check(onAnswer?: () => void): void {
    if (agent.isRegistered()) ping(REPLY_DEADLINE_MS.whenInDoubt, onAnswer);
    else if (socket.isConnected()) agent.register();
    else socket.connect();
  }

  const keepAlive = setInterval(() => {
    if (socket.isConnected()) ping(REPLY_DEADLINE_MS.routine);
  }, KEEP_ALIVE_MS);

  function stop(): void {
    clearInterval(keepAlive);
    agent.removeAllListeners();
    agent.stop();
  }

  return { agent, check, stop, reconnect: () => socket.replace() };
}
