// ─── Call: keys for a menu at the other end ──────────────────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dispatch } from '../../services/calling/phone';
import { DialKeys } from '../calls/DialKeys';
import { Sheet } from '../ui/Sheet';
import { Words } from '../ui/Words';

const MOST_KEYS_SHOWN = 14;

export function KeypadSheet({ callId, onClose }: { callId: string; onClose(): void }): ReactNode {
  const [pressed, setPressed] = useState('');

  function press(key: string): void {
    dispatch({ type: 'press', id: callId, keys: key });
    setPressed((before) => (before + key).slice(-MOST_KEYS_SHOWN));
  }

  return (
    <Sheet open title="Keypad" onClose={onClose}>
      <Words kind="display" centred allowFontScaling={false} style={styles.pressed}>
        {pressed}
      </Words>
      <View style={styles.keys}>
        <DialKeys onKey={press} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ pressed: { height: 38 }, keys: { height: 290 } });
