// ─── Screen: who changed what ────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { LiveList } from '../../../components/list/LiveList';
import { Page } from '../../../components/page/Page';
import { Row } from '../../../components/ui/Row';
import { Words } from '../../../components/ui/Words';
import { useChanges } from '../../../hooks/admin/useSetUpLists';
import { momentText } from '../../../utils/timeText';

export function ChangesScreen(): ReactNode {
  const changes = useChanges();
  return (
    <Page title="Change log">
      <LiveList
        tabIndex={0}
        list={changes}
        empty={{
          icon: 'time-outline',
          title: 'No changes yet',
          hint: 'Whatever an admin adds, edits or deletes is listed here.',
        }}
        renderRow={({ subject, summary, actorName, at }) => (
          <Row
            icon={SUBJECT_ICONS[subject]}
            title={actorName}
            detail={
              <>
                <Words kind="hint">{summary}</Words>
                <Words kind="caption" tone="quiet">
                  {momentText(at)}
                </Words>
              </>
            }
          />
        )}
      />
    </Page>
  );
}
