// ─── Stand-in switch: everything that one running switch holds ───────────────

import type { StackContext } from '../../stack/context';
import { SoundLibrary } from './audio/soundLibrary';
import type { Transmission } from './fax/transmission';
import type { Leg, TransferTarget } from './legs/leg';
import { ServerLink } from './serverLink';
import { Shelf } from './shelf';
import type { Link } from './sip/endpoint';
import { Registrar } from './sip/registrar';
import type { Room } from './steps/room';
import { sipTransfer } from './steps/sipTransfer';

export interface Exchange {
  context: StackContext;
  server: ServerLink;
  sounds: SoundLibrary;
  /** Each SIP account's password. */
  accounts: Shelf;
  restorePoints: Shelf;
  recordings: Shelf;
  devices: Registrar;
  /** The outside-phone pages, by the number that each one plays. */
  outsidePhones: Registrar;
  legs: Map<string, Leg>;
  rooms: Map<string, Room>;
  /** Faxes whose senders wait for a machine to answer. */
  waitingFaxes: Set<Transmission>;
  udpLink(port: number): Link;
  transfer(referrer: Leg, partner: Leg, target: TransferTarget): void;
}

export function newExchange(context: StackContext, udpLink: Exchange['udpLink']): Exchange {
  const shelf = (name: string): Shelf => new Shelf(context.dataFolder, name);
  const server = new ServerLink(context.settings.SWITCH_SECRET, shelf('events'));
  const recordings = shelf('recordings');
  return {
    context,
    server,
    sounds: new SoundLibrary(recordings),
    accounts: shelf('accounts'),
    restorePoints: shelf('restored'),
    recordings,
    devices: new Registrar(),
    outsidePhones: new Registrar(),
    legs: new Map(),
    rooms: new Map(),
    waitingFaxes: new Set(),
    udpLink,
    transfer(referrer, partner, target) {
      sipTransfer(this, referrer, partner, target);
    },
  };
}

/** Everyone speaks, then everyone hears. */
export function moveAudio({ legs, rooms }: Exchange): void {
  legs.forEach((leg) => leg.listen());
  rooms.forEach((room) => room.mixVoices());
  legs.forEach((leg) => leg.play());
}
