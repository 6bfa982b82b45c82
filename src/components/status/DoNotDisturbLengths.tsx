// ─── Status: turns on Do Not Disturb for a length of time ────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/data/useAction';
import { changeCallHandling } from '../../services/myPhone/callHandling';
import { Pill } from '../ui/Pill';
import { Stack } from '../ui/Stack';
import { DO_NOT_DISTURB_LENGTHS, type Length } from './statusEnds';

export function DoNotDisturbLengths({ onChosen }: { onChosen?(): void }): ReactNode {
  const choice = useAction(({ endFrom }: Length) => {
    onChosen?.();
    return changeCallHandling({ doNotDisturb: true, doNotDisturbUntil: endFrom(Date.now()) });
  });
  return (
    <Stack across gap="sm" role="group" aria-label="Length of Do Not Disturb" style={styles.pills}>
      {DO_NOT_DISTURB_LENGTHS.map((length) => (
        <Pill
          key={length.label}
          label={length.label}
          chosen={false}
          onPress={() => choice.run(length)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ pills: { flexWrap: 'wrap' } });
