// ─── Meetings: the icon and the lines that a row and a page share ────────────

import type { ReactNode } from 'react';

import type { Meeting } from '#domain/model/meeting';
import { useAccount } from '../../context/AccountContext';
import { GlyphTile } from '../ui/GlyphTile';
import { Words } from '../ui/Words';
import { hostText, whenText } from './meetingText';

export function MeetingMark({ meeting, size }: { meeting: Meeting; size?: number }): ReactNode {
  if (meeting.state === 'live') return <GlyphTile name="videocam" tone="success" size={size} />;
  if (meeting.state === 'scheduled') return <GlyphTile name="calendar-outline" size={size} />;
  return <GlyphTile name={meeting.cancelled ? 'close' : 'checkmark'} tone="quiet" size={size} />;
}

export function MeetingLines({ meeting }: { meeting: Meeting }): ReactNode {
  const { user } = useAccount();
  const isLive = meeting.state === 'live';
  return (
    <>
      <Words kind="label" tone={isLive ? 'success' : 'ink'}>
        {isLive ? 'Live now' : whenText(meeting)}
      </Words>
      <Words kind="hint" tone="quiet" numberOfLines={2}>
        {meeting.cancelled ? 'Cancelled' : hostText(meeting, user.id)}
      </Words>
    </>
  );
}
