// ─── Guests: the meeting, the camera and the way in ──────────────────────────

import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GuestInvitation } from '#domain/api/guests';
import type { Visit } from '../../stores/meetingStore';
import { COLUMN, CORNER, SPACE } from '../../theme/metrics';
import { momentText } from '../../utils/timeText';
import { NavyStage } from '../overlays/NavyStage';
import { OfflineBar } from '../page/OfflineBar';
import { Notice } from '../ui/Notice';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { DeviceCheck } from './DeviceCheck';
import { JoinPanel } from './JoinPanel';

const TWO_COLUMNS_FROM = 820;

interface GuestPreviewProps {
  visit: Visit;
  invitation: GuestInvitation;
}

function Heading({ visit: { meeting }, invitation }: GuestPreviewProps): ReactNode {
  const { companyName, startsAt } = invitation;
  const when = meeting.state === 'live' ? 'Live now' : startsAt && momentText(startsAt);
  return (
    <Stack gap="xs">
      <Words kind="label" tone="accent">
        {companyName}
      </Words>
      <Words kind="title" role="heading" aria-level={1}>
        {meeting.title}
      </Words>
      <Words tone="quiet">
        {[when, `Hosted by ${meeting.hostName}`].filter(Boolean).join(' · ')}
      </Words>
    </Stack>
  );
}

export function GuestPreview(props: GuestPreviewProps): ReactNode {
  const isWide = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  return (
    <NavyStage wide label="Meeting preview">
      <OfflineBar />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <Stack across gap="sm">
          <Image source={require('#assets/logo.png')} alt="" style={styles.logo} />
          <Words kind="bar">Dialfinch</Words>
        </Stack>
        <Stack across={isWide} style={isWide ? styles.columns : COLUMN}>
          {!isWide && <Heading {...props} />}
          <View style={isWide && styles.devices}>
            <DeviceCheck visit={props.visit} />
          </View>
          <Stack gap="lg" style={isWide && styles.details}>
            {isWide && <Heading {...props} />}
            <Pane style={styles.card}>
              <JoinPanel {...props} />
            </Pane>
            {props.visit.meeting.e2eeOn && (
              <Notice
                tone="success"
                icon="lock-closed"
                text="This meeting is end-to-end encrypted."
              />
            )}
          </Stack>
        </Stack>
      </ScrollView>
    </NavyStage>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
  logo: { width: 32, height: 32 },
  columns: { ...COLUMN, maxWidth: 1120, flexGrow: 1, columnGap: 2 * SPACE.xl },
  devices: { flex: 5 },
  details: { flex: 3 },
  card: { gap: SPACE.gutter, borderRadius: CORNER.sheet },
});
