// ─── UI: a row that shows a setting and opens its choices ────────────────────

import { useState, type ReactNode } from 'react';

import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { Glyph } from './Glyph';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps<Value> extends Pick<RowProps, 'icon' | 'title' | 'unsent'> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>({
  icon,
  title,
  unsent,
  ...choice
}: ChoiceRowProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choice.choices.find(({ value }) => value === choice.value);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        detail={chosen?.label}
        unsent={unsent}
        trailing={<Glyph name="chevron-down" tone="quiet" size={18} />}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet {...choice} open={open} title={title} onClose={() => setOpen(false)} />
    </>
  );
}
