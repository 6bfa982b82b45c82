// ─── Component: asks a browser to allow notifications of calls ───────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/data/useAction';
import { askToNotify, canAskToNotify } from '../../services/browser/ringingTab';
import { Button } from '../ui/Button';

/** It goes once the user has answered the browser, whichever way. */
export function NotifyButton(): ReactNode {
  const [canAsk, setCanAsk] = useState(canAskToNotify);
  const ask = useAction(async () => {
    await askToNotify();
    setCanAsk(canAskToNotify());
  });

  if (!canAsk) return null;
  return (
    <Button
      look="glass"
      icon="notifications-outline"
      label="Notify me of calls"
      onPress={ask.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
