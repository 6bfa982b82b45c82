// ─── Meeting room: the camera that a full room cannot show ───────────────────

import type { ReactNode } from 'react';

import { SWITCH_CAMERAS } from '#domain/meetings/limits';
import type { Visit } from '../../../stores/meetingStore';
import { Notice } from '../../ui/Notice';

export function CameraLimitNotice({ visit }: { visit: Visit }): ReactNode {
  const unseen = visit.attendees.find(({ lacksCameraLine }) => lacksCameraLine);
  const isCameraOn = visit.presences?.some(({ id, cameraTurn }) => id === unseen?.id && cameraTurn);
  if (!unseen || !isCameraOn) return null;

  const whose = unseen.id === visit.userId ? 'Yours' : `${unseen.name}’s`;
  return (
    <Notice
      icon="videocam-off"
      text={`A room shows ${SWITCH_CAMERAS} people’s cameras. ${whose} isn’t shown until somebody leaves.`}
    />
  );
}
