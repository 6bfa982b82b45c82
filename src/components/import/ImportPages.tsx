// ─── Import: the three pages of importing a spreadsheet ──────────────────────

import type { ReactNode } from 'react';

import { Page } from '../page/Page';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useListImport, type Importer } from '../../hooks/import/useListImport';
import { failureMessage } from '../../utils/failure';
import { ImportIntro, type IntroWording } from './ImportIntro';
import { ImportPreviewPage } from './ImportPreviewPage';
import { ImportProgressPage, type ProgressWording } from './ImportProgressPage';

export type ImportWording = IntroWording & ProgressWording;

export function ImportPages({
  wording,
  ...importer
}: Importer & { wording: ImportWording }): ReactNode {
  const { list, progress, ...stage } = useListImport(importer);
  if (progress) return <ImportProgressPage {...stage} progress={progress} wording={wording} />;
  if (list) return <ImportPreviewPage {...stage} list={list} />;
  return (
    <Page
      title={wording.title}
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
      <ImportIntro {...wording} />
    </Page>
  );
}
