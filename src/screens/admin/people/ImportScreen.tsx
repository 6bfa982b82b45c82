// ─── Screen: importing people from a spreadsheet ─────────────────────────────

import type { ReactNode } from 'react';

import { ImportIntro } from '../../../components/admin/people/ImportIntro';
import { ImportPreviewPage } from '../../../components/admin/people/ImportPreviewPage';
import { ImportProgressPage } from '../../../components/admin/people/ImportProgressPage';
import { Page } from '../../../components/page/Page';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { usePeopleImport } from '../../../hooks/admin/usePeopleImport';
import { failureMessage } from '../../../utils/failure';

export function ImportScreen(): ReactNode {
  const { list, progress, ...stage } = usePeopleImport();
  if (progress) return <ImportProgressPage {...stage} progress={progress} />;
  if (list) return <ImportPreviewPage {...stage} list={list} />;
  return (
    <Page
      title="Import people"
      footer={
        <>
          {stage.failure !== null && <Notice tone="danger" text={failureMessage(stage.failure)} />}
          <Button
            icon="document-outline"
            label="Choose a file"
            busy={stage.reading}
            onPress={stage.chooseFile}
          />
        </>
      }
    >
      <ImportIntro />
    </Page>
  );
}
