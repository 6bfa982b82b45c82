// ─── Import: an import under way, and how it ended ───────────────────────────

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ListImport } from '../../hooks/import/useListImport';
import type { ImportProgress } from '../../services/import/listImport';
import { askUser } from '../../stores/questionStore';
import { countText } from '../../utils/countText';
import { failureMessage } from '../../utils/failure';
import { Page } from '../page/Page';
import type { BlankProps } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Pane } from '../ui/Pane';
import { ProgressBar } from '../ui/ProgressBar';
import { Words } from '../ui/Words';
import { ImportRows, listedAsBad } from './ImportRows';

export interface ProgressWording {
  title: string;
  addedText(count: number): string;
  whatNext: BlankProps;
}

type ImportProgressProps = Pick<ListImport, 'importing' | 'failure' | 'confirm'> & {
  progress: ImportProgress;
  wording: ProgressWording;
};

function useStopQuestion(importing: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(importing, async ({ data }) => {
    const stop = await askUser({
      title: 'Stop importing?',
      detail: 'Those added so far stay. Import the same list later to add the rest.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
      destructive: true,
    });
    if (stop) navigation.dispatch(data.action);
  });
}

export function ImportProgressPage({
  progress,
  wording,
  importing,
  failure,
  confirm,
}: ImportProgressProps): ReactNode {
  const { goBack } = useNavigation();
  const { rowsDone, rowsInAll, added, unsent, bad } = progress;
  const finished = rowsDone === rowsInAll && !importing;
  useStopQuestion(importing);

  const summary = (
    <Pane>
      <Words kind="heading" aria-live="polite">
        {finished
          ? wording.addedText(added)
          : `${rowsDone.toLocaleString()} of ${rowsInAll.toLocaleString()} done`}
      </Words>
      <ProgressBar label="Import" done={rowsDone} total={rowsInAll} />
      {importing && (
        <Words kind="hint" tone="quiet">
          Keep this screen open until it finishes.
        </Words>
      )}
      {finished && bad.length > 0 && (
        <Words kind="hint" tone="quiet">
          These rows were left out. Mend them and import the list again: nobody is added twice.
        </Words>
      )}
    </Pane>
  );

  return (
    <Page
      title={wording.title}
      controls={summary}
      footer={
        <>
          {unsent > 0 && (
            <Notice
              tone="warning"
              text={`${countText(unsent, 'invitation')} couldn’t be e-mailed. Import the same list later to send just those.`}
            />
          )}
          {failure !== null && <Notice tone="danger" text={failureMessage(failure)} />}
          {finished ? (
            <Button label="Done" onPress={goBack} />
          ) : (
            <Button
              label={importing ? 'Importing' : 'Carry on'}
              busy={importing}
              onPress={confirm}
            />
          )}
        </>
      }
    >
      <ImportRows rows={finished ? bad.map(listedAsBad) : []} empty={wording.whatNext} />
    </Page>
  );
}
