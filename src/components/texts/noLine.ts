// ─── Texts: what somebody with no number to text from is told ────────────────

import type { BlankProps } from '../ui/Blank';

export const NO_LINE: BlankProps = {
  icon: 'chatbox-outline',
  title: 'No number to text from',
  hint: 'Ask your admin for a direct number, or to add you to a team that has one.',
};
