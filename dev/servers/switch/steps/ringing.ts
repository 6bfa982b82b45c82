// ─── Stand-in switch: several phones ringing until one takes the call ────────

import { additionVariable } from '#domain/switchContract/commands';
import { TRUNK } from '#domain/switchContract/events';
import { CALL_HEADER } from '#domain/switchContract/sipHeaders';
import type { RingStep, Sound } from '#domain/switchContract/steps';
import { admit } from '../admission';
import { dialOut } from '../carrier/dialOut';
import { CAUSE } from '../legs/causes';
import { isApp, type Leg } from '../legs/leg';
import { OutgoingLeg } from '../legs/outgoingLeg';
import type { Contact } from '../sip/registrar';
import { gather } from './listening';
import type { Outcome, Turn } from './turn';

const ACCEPT_KEY = '1';
const CONFIRM_SECONDS = 6;

/** The leg that took the call, or why none did. */
export type RingResult = Leg | Outcome;

function failureOf({ account, answeredAt }: Leg, cause: number): Outcome {
  const pickedUpWithoutConfirming = Boolean(answeredAt);
  if (pickedUpWithoutConfirming || cause === CAUSE.busy || cause === CAUSE.declined) return 'busy';
  // Some phones decline with the status that a carrier uses for no answer.
  if (account !== TRUNK) return cause === CAUSE.noAnswer ? 'busy' : 'unavailable';
  return cause === CAUSE.noAnswer || cause === CAUSE.noResponse ? 'timeout' : 'unavailable';
}

export class Ringing {
  private readonly rung: Leg[] = [];
  /** The accounts that may yet take the call. An app may, even before it has registered. */
  private readonly hopes = new Set<string>();
  private failure: Outcome = 'unavailable';
  private isOver = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly turn: Turn,
    private step: RingStep,
    private readonly onResult: (result: RingResult) => void,
  ) {}

  begin(): void {
    const { exchange, leg, signal } = this.turn;
    const { accounts, number, seconds } = this.step;
    this.timer = setTimeout(() => this.stopRinging(), seconds * 1000);
    signal.addEventListener('abort', () => this.finish('failed'));
    exchange.devices.on('arrived', this.ringWokenApp);
    leg.on('variableSet', this.ringAddedAccounts);

    this.ringAccounts(accounts);
    this.ringAddedAccounts();
    if (number) this.watch(dialOut(exchange, number, this.step));
    this.finishIfHopeless();
  }

  private ringAccounts(accounts: string[]): void {
    for (const account of accounts) {
      const contact = this.turn.exchange.devices.find(account);
      if (contact) this.ringDevice(account, contact);
      if (isApp(account)) this.hopes.add(account);
    }
  }

  private readonly ringAddedAccounts = (): void => {
    const { ringId, accounts } = this.step;
    const longer = ringId && this.turn.leg.variables.get(additionVariable(ringId, accounts.length));
    if (!longer) return;

    this.step = { ...this.step, ...JSON.parse(longer) };
    this.ringAccounts(this.step.accounts.slice(accounts.length));
    this.ringAddedAccounts();
  };

  private readonly ringWokenApp = (account: string, contact: Contact): void => {
    if (isApp(account) && this.hopes.has(account)) this.ringDevice(account, contact);
  };

  private ringDevice(account: string, contact: Contact): void {
    const headers = [`${CALL_HEADER}: ${this.turn.leg.callId}`];
    this.watch(new OutgoingLeg(account, contact, { ...this.step, headers }));
  }

  private watch(leg: Leg): void {
    const { confirm } = this.step;
    leg.callId = this.turn.leg.callId;
    leg.parentLegId = this.turn.leg.id;
    leg.holdMusic = this.step.holdMusic;
    this.rung.push(admit(this.turn.exchange, leg));
    this.hopes.add(leg.account);

    leg.once('answered', () => {
      if (confirm?.length) this.askToConfirm(leg, confirm).catch(leg.fail);
      else this.finish(leg);
    });
    leg.once('ended', (cause) => {
      const failure = failureOf(leg, cause);
      // A suspended app leaves a contact that cannot be reached, and may still wake.
      if (failure === 'unavailable' && isApp(leg.account)) return;
      if (this.failure !== 'busy') this.failure = failure;
      this.hopes.delete(leg.account);
      if (cause === CAUSE.declined) this.stopOtherPhonesOf(leg.account);
      this.finishIfHopeless();
    });
  }

  private stopOtherPhonesOf(decliner: string): void {
    const { accounts, owners = '' } = this.step;
    const owner = owners[accounts.indexOf(decliner)];
    const own = accounts.filter((_account, place) => owner && owners[place] === owner);
    for (const account of own) this.hopes.delete(account);
    for (const leg of this.rung) if (own.includes(leg.account)) leg.hangUp(CAUSE.normal);
  }

  private async askToConfirm(leg: Leg, sounds: Sound[]): Promise<void> {
    const turn = { exchange: this.turn.exchange, leg, signal: leg.takeOver() };
    const { digits } = await gather(turn, { sounds, maxDigits: 1, seconds: CONFIRM_SECONDS });
    if (digits) this.finish(digits === ACCEPT_KEY ? leg : 'busy');
    else leg.hangUp();
  }

  /** Time is up, but whoever has picked up may still confirm. */
  private stopRinging(): void {
    const confirming = this.rung.filter((leg) => leg.answeredAt && this.hopes.has(leg.account));
    if (confirming.length === 0) return this.finish('timeout');

    this.hopes.clear();
    for (const { account } of confirming) this.hopes.add(account);
    for (const leg of this.rung) if (!leg.answeredAt) leg.hangUp(CAUSE.normal);
  }

  private finishIfHopeless(): void {
    if (this.hopes.size === 0) this.finish(this.failure);
  }

  private finish(result: RingResult): void {
    if (this.isOver) return;
    this.isOver = true;
    clearTimeout(this.timer);
    this.turn.exchange.devices.off('arrived', this.ringWokenApp);
    this.turn.leg.off('variableSet', this.ringAddedAccounts);

    const cause = typeof result === 'string' ? CAUSE.normal : CAUSE.answeredElsewhere;
    this.rung.filter((leg) => leg !== result).forEach((leg) => leg.hangUp(cause));
    this.onResult(result);
  }
}
