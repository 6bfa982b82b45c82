// ─── Admin: the way to close the company, or to reopen it early ──────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAction } from '../../../hooks/data/useAction';
import { useClosure } from '../../../hooks/hours/useClosure';
import { perform } from '../../../services/server';
import { untilText } from '../../../utils/timeText';
import { Button } from '../../ui/Button';
import { LinkRow } from '../../ui/LinkRow';
import { SUBJECT_ICONS } from '../subjectIcons';

export function CloseNowRow(): ReactNode {
  const { navigate } = useNavigation();
  const closure = useClosure();
  const reopen = useAction(() => perform('reopenNow', {}));
  const row = { icon: SUBJECT_ICONS.closure, onPress: () => navigate('AdminCloseNow') };
  if (!closure)
    return (
      <LinkRow {...row} title="Close now until…" detail="For snow, a power cut or a day out" />
    );

  return (
    <>
      <LinkRow
        {...row}
        tone="warning"
        title={`Closed ${untilText(closure.until)}`}
        detail="Change the time or the message"
      />
      <Button
        look="glass"
        icon="sunny-outline"
        label="Reopen now"
        busy={reopen.busy}
        onPress={() => reopen.run()}
      />
    </>
  );
}
