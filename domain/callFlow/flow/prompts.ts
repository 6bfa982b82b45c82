// ─── Call flow: the stock Asterisk prompts that callers hear ─────────────────

import { foldText } from '../../search';
import type { LocalSound } from '../../switchContract/steps';

/** Each prompt with its words. Beside these there are digits/0 to 9 and letters/a to z. */
export const PROMPTS = {
  'auth-thankyou': 'Thank you.',
  'conf-full': 'That conference is full.',
  'conf-getpin': 'Please enter the conference PIN number.',
  'conf-invalidpin': 'That PIN is invalid for this conference.',
  'conf-kicked': 'You have been kicked from this conference.',
  'conf-locked': 'This conference is locked.',
  'conf-lockednow': 'The conference is now locked.',
  'confbridge-conf-end': 'The conference has ended.',
  // Asterisk has no such prompts, so these ship in switch/sounds.
  'dialfinch/closed':
    'Thank you for calling. We are closed at the moment. If you know the extension you want, enter it now.',
  'dialfinch/ring-back-offer': 'If you would like us to ring you back instead, press 1 now.',
  'dialfinch/ring-back-promise':
    'Thank you. We will ring you back on the number that you are calling from.',
  'dialfinch/recording-notice': 'This call is being recorded.',
  'digits/star': 'star',
  'dir-firstlast': 'letters of your party’s first or last name.',
  'dir-multi1': 'Press',
  'dir-multi2': 'for',
  'dir-multi3': 'extension',
  'dir-multi9': 'Press 9 for more entries.',
  'dir-nomatch': 'No directory entries match your search.',
  'dir-pls-enter': 'Please enter the first',
  'followme/no-recording': 'You have an incoming call.',
  'followme/options': 'Press 1 to accept this call, or 2 to reject it.',
  'im-sorry': 'I’m sorry.',
  'one-moment-please': 'One moment, please.',
  'pbx-invalid': 'I am sorry, that’s not a valid extension. Please try again.',
  'please-try-call-later': 'Please try your call again later.',
  'pm-invalid-option': 'That option is invalid. Please try again.',
  'priv-callpending': 'I have a caller waiting, who introduces themselves as:',
  'priv-recordintro': 'At the tone, please say your name.',
  'queue-callswaiting': 'waiting to speak with a representative.',
  'queue-thereare': 'You are currently caller number',
  'queue-youarenext':
    'Your call is now first in line, and will be answered by the next available representative.',
  'silence/3': '',
  'vm-delete': 'Press 7 to delete this message.',
  'vm-deleted': 'Message deleted.',
  'vm-enter-num-to-call': 'Please enter the number you wish to call.',
  'vm-from-extension': 'Message from extension',
  'vm-from-phonenumber': 'Message from phone number',
  'vm-goodbye': 'Goodbye.',
  'vm-incorrect': 'Login incorrect.',
  'vm-intro': 'Please leave your message after the tone. When done hang up or press the pound key.',
  'vm-isunavail': 'is unavailable.',
  'vm-message': 'Message',
  'vm-messages': 'messages.',
  'vm-next': 'Press 6 to play the next message.',
  'vm-no': 'no',
  'vm-nobodyavail': 'Nobody is available to take your call at the moment.',
  'vm-nomore': 'No more messages.',
  'vm-password': 'Password.',
  'vm-repeat': 'Press 5 to repeat the current message.',
  'vm-theperson': 'The person at extension',
  'vm-unknown-caller': 'from an unknown caller.',
  'vm-youhave': 'You have',
} as const;

export type Prompt = keyof typeof PROMPTS;

/** Lets the compiler check prompt names, which are otherwise plain sounds. */
export function say(...prompts: Prompt[]): LocalSound[] {
  return prompts;
}

/** Reads out the digits and Latin letters of a text one by one, and skips the rest. */
export function spell(text: string): LocalSound[] {
  const characters = foldText(text).match(/[a-z\d]/g) ?? [];
  return characters.map((character) =>
    /\d/.test(character) ? `digits/${character}` : `letters/${character}`,
  );
}

/** Says a number from 1 to 9,999 in words. Asterisk has one prompt for each up to 20, and each ten. */
export function sayNumber(number: number): LocalSound[] {
  if (number <= 20) return number > 0 ? [`digits/${number}`] : [];
  if (number < 100) return [`digits/${number - (number % 10)}`, ...sayNumber(number % 10)];
  return [...sayNumber(Math.floor(number / 100)), 'digits/hundred', ...sayNumber(number % 100)];
}
