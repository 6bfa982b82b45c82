// ─── My phone: how a rule and its action are shown ───────────────────────────

import type { AnsweringRule, RuleAction } from '#domain/model/answeringRule';
import { AVATAR_FILLS, FILLS } from '../../theme/palettes';
import type { Choice } from '../ui/ChoiceSheet';

export const ACTION_CHOICES: Choice<RuleAction>[] = [
  { value: 'ring_all', label: 'Ring the app and desk phone', icon: 'notifications-outline' },
  { value: 'ring_app', label: 'Ring the app', icon: 'phone-portrait-outline' },
  { value: 'ring_desk', label: 'Ring the desk phone', icon: 'call-outline' },
  { value: 'forward', label: 'Forward', icon: 'arrow-redo-outline' },
  { value: 'queue', label: 'Send to a queue', icon: 'people-outline' },
  { value: 'voicemail', label: 'Send to voicemail', icon: 'recording-outline' },
];

export const OTHER_TIMES = 'At any other time';

const RULE_FILLS = [FILLS.brand[0], ...AVATAR_FILLS];

export function ruleFill(index: number): string | undefined {
  return RULE_FILLS[index % RULE_FILLS.length];
}

export function ringsSomewhere(action: RuleAction): boolean {
  return action !== 'voicemail' && action !== 'queue';
}

export function hiddenText(hiders: AnsweringRule[]): string {
  const names = hiders.map(({ name }) => `“${name}”`).join(' or ');
  return `At all of its times, ${names} comes first.`;
}
