// ─── Component: the ways into all conversations at once ──────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Gutters } from '../ui/Gutters';
import { Stack } from '../ui/Stack';

const SHORTCUTS = [
  { screen: 'ChatSearch', icon: 'search', label: 'Search' },
  { screen: 'MyTasks', icon: 'checkbox-outline', label: 'My tasks' },
] as const;

export function ChatShortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <Gutters>
      <Stack across gap="row">
        {SHORTCUTS.map(({ screen, ...button }) => (
          <Button
            key={screen}
            {...button}
            look="glass"
            onPress={() => navigation.navigate(screen)}
            style={styles.shortcut}
          />
        ))}
      </Stack>
    </Gutters>
  );
}

const styles = StyleSheet.create({ shortcut: { flex: 1, minHeight: TOUCH_TARGET } });
