// ─── Form: a date or a time of day ───────────────────────────────────────────

import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Labelled, type Binding } from './Labelled';
import { MomentInput } from './MomentInput';

interface MomentFieldProps<Values extends FieldValues, Valid> extends Binding<Values, Valid> {
  mode: 'date' | 'time';
  optional?: boolean;
}

export function MomentField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  mode,
  optional,
}: MomentFieldProps<Values, Valid>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Stack across gap="sm">
        <View style={styles.input}>
          <MomentInput
            label={label}
            mode={mode}
            value={field.value || null}
            onChange={(value) => field.onChange(optional ? value : (value ?? ''))}
            invalid={fieldState.invalid}
          />
        </View>
        {optional && field.value !== null && (
          <RoundButton icon="close" label="Clear" onPress={() => field.onChange(null)} />
        )}
      </Stack>
    </Labelled>
  );
}

// It keeps its own width, so that two side by side wrap before either is cut off.
const styles = StyleSheet.create({ input: { flexGrow: 1, flexShrink: 1 } });
