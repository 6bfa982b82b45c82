// ─── Session: the logo over one card, for screens outside the tabs ───────────

import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { CORNER, SPACE } from '../../theme/metrics';
import { OfflineBar } from '../page/OfflineBar';
import { Scroller } from '../page/Scroller';
import { Sky } from '../page/Sky';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { EmergencyButton } from './EmergencyButton';

interface DoorwayProps {
  title: string;
  hint: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function Doorway({
  title,
  hint,
  footer = <EmergencyButton />,
  children,
}: DoorwayProps): ReactNode {
  // A small mark keeps the fields above the keyboard, and the emergency call in view.
  const short = useIsShortScreen();
  return (
    <Sky>
      <OfflineBar />
      <Scroller centred>
        <Stack centred across={short} gap="sm">
          <Image
            source={require('#assets/logo.png')}
            alt=""
            style={short ? styles.smallLogo : styles.logo}
          />
          <Words kind="title">Dialfinch</Words>
        </Stack>
        <Pane style={styles.card}>
          <Stack gap="xs">
            <Words kind="heading" role="heading">
              {title}
            </Words>
            <Words tone="quiet">{hint}</Words>
          </Stack>
          {children}
        </Pane>
        {footer}
      </Scroller>
    </Sky>
  );
}

const styles = StyleSheet.create({
  logo: { width: 96, height: 96 },
  smallLogo: { width: 44, height: 44 },
  card: { gap: SPACE.gutter, padding: SPACE.lg, borderRadius: CORNER.sheet },
});
