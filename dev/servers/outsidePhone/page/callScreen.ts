// ─── Outside phone: the call in hand ─────────────────────────────────────────

import type { AnswerOptions, EndEvent, IncomingDTMFEvent, RTCSession } from 'jssip/lib/RTCSession';

import { element, field, newButton, showText } from './dom';
import { shown } from './numbers';
import { ringBell, toneAsVoice } from './sound';

const KEYS = [...'123456789*0#'];
const PAGE_TITLE = document.title;
const BUSY_HERE = 486;

const STAGES = { incoming: 'Incoming call', calling: 'Calling…', connected: 'Connected' };

/** By JsSIP's names for the causes. */
const ENDINGS: Record<string, string> = {
  Busy: 'The number is busy.',
  Rejected: 'The call was refused.',
  Unavailable: 'Nobody answered.',
  'Not Found': 'That number is not in service.',
  'User Denied Media Access': 'Allow the microphone, or send a tone in its place.',
};

/** With no stream, JsSIP opens the microphone. */
export function mediaOptions(): AnswerOptions {
  const mediaStream = field('use-tone').checked ? toneAsVoice() : undefined;
  return { mediaStream, mediaConstraints: { audio: true, video: false } };
}

function showStage(stage: keyof typeof STAGES): void {
  element('call').dataset.stage = stage;
  showText('call-stage', STAGES[stage]);
  document.title = `${STAGES[stage]} · ${PAGE_TITLE}`;
}

function playFarEnd(connection: RTCPeerConnection): void {
  connection.addEventListener('track', ({ track }) => {
    const player = element<HTMLAudioElement>('far-end');
    player.srcObject = new MediaStream([track]);
    player.play().catch(console.warn);
  });
}

function wireKeypad(session: RTCSession): void {
  function press(key: string): void {
    session.sendDTMF(key, { interToneGap: 50 });
    element('keys-sent').append(key);
  }
  showText('keys-sent', '');
  element('keypad').replaceChildren(...KEYS.map((key) => newButton(key, () => press(key))));

  let received = '';
  showText('keys-received', '');
  session.on('newDTMF', ({ originator, dtmf }: IncomingDTMFEvent) => {
    if (originator !== 'remote') return;
    received += dtmf.tone;
    showText('keys-received', `They pressed ${received}`);
  });
}

function wireControls(session: RTCSession): void {
  const mute = field('mute');
  mute.checked = false;
  mute.onchange = () => (mute.checked ? session.mute() : session.unmute());
  element('hang-up').onclick = () => session.terminate();
  element('answer').onclick = () => {
    showStage('calling');
    session.answer(mediaOptions());
  };
}

export function presentCall(session: RTCSession): void {
  const screen = element<HTMLDialogElement>('call');
  if (screen.open) return session.terminate({ status_code: BUSY_HERE });

  const silenceBell = ringBell();
  function close({ cause }: EndEvent): void {
    silenceBell();
    screen.close();
    document.title = PAGE_TITLE;
    showText('dial-status', ENDINGS[cause] ?? 'The call has ended.');
  }
  session.on('ended', close);
  session.on('failed', close);
  session.on('confirmed', () => {
    silenceBell();
    showStage('connected');
  });
  session.on('icecandidate', ({ ready }) => ready());
  session.on('peerconnection', ({ peerconnection }) => playFarEnd(peerconnection));
  if (session.connection) playFarEnd(session.connection);

  wireKeypad(session);
  wireControls(session);
  showText('call-number', shown(session.remote_identity.uri.user));
  showText('call-name', session.remote_identity.display_name ?? '');
  showStage(session.direction === 'incoming' ? 'incoming' : 'calling');
  screen.oncancel = () => session.terminate();
  screen.showModal();
}
