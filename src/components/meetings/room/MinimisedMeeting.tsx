// ─── Meeting room: shrunk to a card ──────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isHeard } from '../../../services/meetings/soundFeed';
import { leave } from '../../../services/meetings/leaving';
import { changeVisit, type Visit } from '../../../stores/meetingStore';
import { CORNER } from '../../../theme/metrics';
import { Elapsed } from '../../call/Elapsed';
import { FloatingCard } from '../../call/FloatingCard';
import { Glyph } from '../../ui/Glyph';
import { Monogram } from '../../ui/Monogram';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { otherFaces } from './faces';
import { VideoPicture } from './VideoPicture';

export function MinimisedMeeting({ visit, since }: { visit: Visit; since: number }): ReactNode {
  const { id, meeting, camera, screen } = visit;
  const onCamera = otherFaces(visit).filter((face) => face.picture);
  const picture = (onCamera.find((face) => face.state === 'speaking') ?? onCamera[0])?.picture;

  return (
    <FloatingCard
      label="Minimised meeting"
      open={{
        label: `Return to ${meeting.title}`,
        run: () => changeVisit(id, { minimised: false }),
      }}
      end={{ label: 'Leave', run: () => leave(id) }}
    >
      <View style={styles.window}>
        {picture ? (
          <VideoPicture stream={picture} />
        ) : (
          <Monogram name={meeting.title} icon="people" size={48} />
        )}
      </View>
      <Stack across gap="xs">
        {camera && <Glyph name="videocam" tone="success" size={13} />}
        {screen && <Glyph name="easel" tone="success" size={13} />}
        {!isHeard(visit) && <Glyph name="mic-off" tone="danger" size={13} />}
        <Words kind="tag" allowFontScaling={false}>
          <Elapsed since={since} />
        </Words>
      </Stack>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  window: {
    alignSelf: 'stretch',
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.small,
  },
});
