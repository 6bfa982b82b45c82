// ─── SIP: a WebSocket that can be checked and replaced under a live call ─────

import { WebSocketInterface } from 'jssip';

const REPLY_DEADLINE_MS = 3000;

export class LineSocket extends WebSocketInterface {
  private deadline?: ReturnType<typeof setTimeout>;

  /** After a network change the old socket can look open for minutes, and JsSIP would wait. */
  replace(): void {
    this.disconnect();
    this.ondisconnect(true);
    this.connect();
  }

  /** Replaces the socket unless `noteReply` is called soon. */
  awaitReply(): void {
    this.deadline ??= setTimeout(() => this.replace(), REPLY_DEADLINE_MS);
  }

  noteReply(): void {
    clearTimeout(this.deadline);
    this.deadline = undefined;
  }

  override disconnect(): void {
    this.noteReply();
    super.disconnect();
  }
}
