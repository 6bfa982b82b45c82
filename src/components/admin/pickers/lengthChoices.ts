// ─── Admin: lengths of time to choose from ───────────────────────────────────

import { countText } from '../../../utils/countText';
import type { Choice } from '../../ui/ChoiceSheet';

export function lengthChoices(usualSec: number[], currentSec: number): Choice<number>[] {
  const lengths = [...new Set([...usualSec, currentSec])].sort((a, b) => a - b);
  return lengths.map((value) => ({
    value,
    label: value % 60 === 0 ? countText(value / 60, 'minute') : countText(value, 'second'),
  }));
}
