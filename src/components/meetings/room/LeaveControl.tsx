// ─── Meeting room: leaving, or ending it for all ─────────────────────────────

import { useState, type ReactNode } from 'react';

import { useAction } from '../../../hooks/data/useAction';
import { afterEndingText } from '../../../services/meetings/hostActions';
import { leave } from '../../../services/meetings/leaving';
import { perform } from '../../../services/server';
import { wholeMeeting, type Visit } from '../../../stores/meetingStore';
import { RoundControl } from '../../call/RoundControl';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { CONTROL_SIZE } from './DeviceControls';

export function LeaveControl({ visit }: { visit: Visit }): ReactNode {
  const { id, meeting, userId } = visit;
  const whole = wholeMeeting(visit);
  const [open, setOpen] = useState(false);
  const end = useAction(() => perform('endMeeting', { meetingId: meeting.id }));

  const items: MenuItem[] = [
    {
      icon: 'exit-outline',
      title: 'Leave meeting',
      detail: 'It carries on without you.',
      run: () => leave(id),
    },
    {
      icon: 'stop-circle-outline',
      title: 'End for all',
      detail: whole && afterEndingText(whole),
      tone: 'danger',
      run: end.run,
    },
  ];

  return (
    <>
      <RoundControl
        size={CONTROL_SIZE}
        fill="danger"
        icon="call"
        turn={135}
        label="Leave"
        busy={end.busy}
        onPress={() => (meeting.hostId === userId ? setOpen(true) : leave(id))}
      />
      <MenuSheet open={open} title="You’re the host" items={items} onClose={() => setOpen(false)} />
    </>
  );
}
