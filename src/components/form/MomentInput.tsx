// ─── Form: the phone's own date or time picker ───────────────────────────────

import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '../../theme/usePalette';
import { clockText, dayText } from '../../utils/timeText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import type { MomentPickerProps } from './momentPicker';
import { Opener } from './Opener';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', icon: 'calendar-outline', display: 'inline', text: dayText },
  time: { pattern: 'HH:mm', icon: 'time-outline', display: 'spinner', text: clockText },
} as const;

export function MomentInput({
  label,
  mode,
  value,
  onChange,
  invalid,
}: MomentPickerProps): ReactNode {
  const { pattern, icon, display, text } = MODES[mode];
  const { isDark } = usePalette();
  const [open, setOpen] = useState(false);
  const moment = value ? parse(value, pattern, new Date()) : new Date();

  function take({ type }: DateTimePickerEvent, picked?: Date): void {
    if (type === 'set' && picked) onChange(format(picked, pattern));
  }

  function show(): void {
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode, value: moment, onChange: take });
    else setOpen(true);
  }

  function finish(): void {
    onChange(format(moment, pattern));
    setOpen(false);
  }

  return (
    <>
      <Opener
        label={label}
        icon={icon}
        shown={value ? text(moment.getTime()) : undefined}
        invalid={invalid}
        onPress={show}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <DateTimePicker
          mode={mode}
          display={display}
          value={moment}
          onChange={take}
          themeVariant={isDark ? 'dark' : 'light'}
        />
        <Button label="Done" onPress={finish} />
      </Sheet>
    </>
  );
}
