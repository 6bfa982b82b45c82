// ─── Texts: STOP and START ───────────────────────────────────────────────────

const STOP_WORDS = ['STOP', 'STOPALL', 'UNSUBSCRIBE', 'CANCEL', 'END', 'QUIT', 'OPTOUT', 'REVOKE'];
const START_WORDS = ['START', 'UNSTOP', 'SUBSCRIBE', 'OPTIN'];

export const STOPPED_NOTICE =
  'They have asked your company to stop texting them. You can text again once they send START.';

/** The word must be the whole text, so "Can you stop by?" asks for nothing. */
export function consentIn(body: string): 'stop' | 'start' | null {
  const word = body
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\bPLEASE\b|[^\p{L}\p{N}]/gu, '');
  if (STOP_WORDS.includes(word)) return 'stop';
  return START_WORDS.includes(word) ? 'start' : null;
}
