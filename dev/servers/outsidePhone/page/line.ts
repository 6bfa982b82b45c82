// ─── Outside phone: who this page is, and its registration ───────────────────

import { UA, WebSocketInterface } from 'jssip';
import type { RTCSessionEvent } from 'jssip/lib/UA';

import { LOOPBACK, PORTS } from '../../../addresses';
import { presentCall } from './callScreen';
import { element, field, showText } from './dom';
import { asE164, shown } from './numbers';

type Role = 'caller' | 'mobile' | 'desk';

interface Identity {
  user: string;
  password?: string;
  port: number;
  whenReady: string;
}

let agent: UA | undefined;

export function chosenRole(): Role {
  return new FormData(element<HTMLFormElement>('line')).get('role') as Role;
}

export function registeredAgent(): UA | undefined {
  return agent?.isRegistered() ? agent : undefined;
}

export function ownNumber(): string | undefined {
  return asE164(field(`${chosenRole()}-number`).value);
}

function outsideIdentity(): Identity | undefined {
  const user = ownNumber();
  if (!user) return undefined;
  return { user, port: PORTS.carrier, whenReady: `Ready. Calls to ${shown(user)} ring here.` };
}

function deskIdentity(): Identity | undefined {
  const user = encodeURIComponent(field('desk-user').value.trim());
  const password = field('desk-password').value.trim();
  if (!user || !password) return undefined;
  return { user, password, port: PORTS.switchHttp, whenReady: 'Ready. This desk phone is linked.' };
}

function register({ user, password, port, whenReady }: Identity): UA {
  const sockets = [new WebSocketInterface(`ws://${LOOPBACK}:${port}/ws`)];
  const own = new UA({ sockets, uri: `sip:${user}@${LOOPBACK}`, password, session_timers: false });
  const reporting = (status: string) => () => {
    if (own === agent) showText('line-status', status);
  };

  own.on('registered', reporting(whenReady));
  own.on('registrationFailed', reporting('Those details were refused. Link the desk phone again.'));
  own.on('disconnected', reporting('The switch cannot be reached. Is npm run dev still running?'));
  own.on('newRTCSession', ({ session }: RTCSessionEvent) => presentCall(session));
  own.start();
  return own;
}

export function connect(): void {
  const isDesk = chosenRole() === 'desk';
  const identity = isDesk ? deskIdentity() : outsideIdentity();
  const advice = isDesk ? 'Paste the username and the password.' : 'Enter a whole phone number.';

  document.body.dataset.role = chosenRole();
  showText('line-status', identity ? 'Connecting…' : advice);
  agent?.stop();
  agent = identity && register(identity);
}
