// ─── UI: a sheet for choosing one of a few options ───────────────────────────

import type { ReactNode } from 'react';

import type { IconName } from '../../theme/iconName';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface ChoiceSheetProps<Value> extends Pick<SheetProps, 'open' | 'title' | 'onClose'> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function ChoiceSheet<Value>({
  choices,
  value,
  onChange,
  ...sheet
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheet}>
      {choices.map((choice) => (
        <OptionRow
          key={String(choice.value)}
          title={choice.label}
          detail={choice.detail}
          icon={choice.icon}
          chosen={choice.value === value}
          onPress={() => {
            sheet.onClose();
            onChange(choice.value);
          }}
        />
      ))}
    </Sheet>
  );
}
