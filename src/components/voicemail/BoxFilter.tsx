// ─── Component: narrows the list to one box ──────────────────────────────────

import type { ReactNode } from 'react';

import type { VoicemailBox } from '#domain/model/voicemail';
import { boxLabel } from '../../hooks/voicemail/useMyBoxes';
import { ListFilter } from '../list/ListFilter';
import type { Choice } from '../ui/ChoiceSheet';

interface BoxFilterProps {
  boxes: VoicemailBox[];
  /** Undefined shows them all. */
  boxId: string | undefined;
  onChange(boxId: string | undefined): void;
}

const ALL_BOXES: Choice<undefined> = {
  value: undefined,
  label: 'All boxes',
  icon: 'file-tray-stacked-outline',
};

function choiceOf(box: VoicemailBox): Choice<string> {
  const icon = box.kind === 'personal' ? 'person-outline' : 'people-outline';
  return { value: box.id, label: boxLabel(box), icon };
}

export function BoxFilter({ boxes, boxId, onChange }: BoxFilterProps): ReactNode {
  return (
    <ListFilter<string | undefined>
      title="Show voicemail from"
      choices={[ALL_BOXES, ...boxes.map(choiceOf)]}
      value={boxId}
      onChange={onChange}
    />
  );
}
