// ─── SIP: a WebSocket that can be checked and replaced under a live call ─────

import { WebSocketInterface } from 'jssip';

export class LineSocket extends WebSocketInterface {
  /** Read from what is sent, because JsSIP keeps the switch's challenges to itself. */
  lastAuthorization = '';
  private readonly deadlines: ReturnType<typeof setTimeout>[] = [];

  /** After a network change the old socket can look open for minutes, and JsSIP would wait. */
  replace(): void {
    this.disconnect();
    this.ondisconnect(true);
    this.connect();
  }

  /** Replaces the socket unless `noteReply` is called in time. */
  awaitReply(deadlineMs: number): void {
    this.deadlines.push(setTimeout(() => this.replace(), deadlineMs));
  }

  noteReply(): void {
    for (const deadline of this.deadlines.splice(0)) clearTimeout(deadline);
  }

  override send(message: string): boolean {
    this.lastAuthorization = /^Authorization: (.*)/m.exec(message)?.[1] ?? this.lastAuthorization;
    return super.send(message);
  }

  override disconnect(): void {
    this.noteReply();
    super.disconnect();
  }
}
