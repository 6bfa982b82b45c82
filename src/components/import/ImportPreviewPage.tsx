// ─── Import: what an import would do, before anything changes ────────────────

import { useState, type ReactNode } from 'react';

import { describeColumns } from '#domain/import/listColumns';
import type { ListImport } from '../../hooks/import/useListImport';
import type { PreviewedList } from '../../services/import/listImport';
import { countText } from '../../utils/countText';
import { failureMessage } from '../../utils/failure';
import { Page } from '../page/Page';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Segments } from '../ui/Segments';
import { ImportColumns } from './ImportColumns';
import { ImportRows, listedAsBad } from './ImportRows';

type Fate = 'ready' | 'bad' | 'alreadyHere';
type View = Fate | 'columns';

type ImportPreviewProps = Omit<ListImport, 'list' | 'progress'> & {
  list: PreviewedList;
};

const FATES: { value: Fate; label: string }[] = [
  { value: 'ready', label: 'To add' },
  { value: 'bad', label: 'Problems' },
  { value: 'alreadyHere', label: 'Already here' },
];

function nobodyText({ alreadyHere, format }: PreviewedList): string {
  return alreadyHere.length > 0
    ? 'There is nobody new to add from this list.'
    : `Nobody can be added. Under Columns, check which hold the names and ${format.keysText}.`;
}

function warningsAbout({ warnings, bad, table, headings }: PreviewedList): string {
  const taken = Object.values(headings.columns);
  const unused = describeColumns(table, headings).filter(({ place }) => !taken.includes(place));
  const leftOut = [
    bad.length > 0 && `${countText(bad.length, 'row')} will be left out.`,
    unused.length > 0 && `${countText(unused.length, 'column')} won’t be used.`,
  ];
  return [...leftOut, ...warnings].filter(Boolean).join(' ');
}

export function ImportPreviewPage({
  list,
  reading,
  failure,
  chooseFile,
  chooseColumns,
  confirm,
}: ImportPreviewProps): ReactNode {
  const fates = FATES.filter(({ value }) => list[value].length > 0).map(({ value, label }) => ({
    value,
    label: `${label} (${list[value].length.toLocaleString()})`,
  }));
  const [picked, setPicked] = useState<View>('bad');
  const view =
    picked === 'columns' || list[picked].length > 0 ? picked : (fates[0]?.value ?? picked);
  const warnings = warningsAbout(list);

  return (
    <Page
      title="Check the list"
      subtitle={list.fileName}
      controls={
        <Segments<View>
          label="Rows"
          segments={[{ value: 'columns', label: 'Columns' }, ...fates]}
          value={view}
          onChange={setPicked}
        />
      }
      footer={
        <>
          {failure !== null && <Notice tone="danger" text={failureMessage(failure)} />}
          {list.batches.length === 0 ? (
            <Notice text={nobodyText(list)} />
          ) : (
            <>
              {warnings !== '' && <Notice tone="warning" text={warnings} />}
              <Button label={list.confirmLabel} disabled={reading} onPress={confirm} />
            </>
          )}
          <Button look="glass" label="Choose another file" busy={reading} onPress={chooseFile} />
        </>
      }
    >
      {view === 'columns' ? (
        <ImportColumns list={list} onChange={chooseColumns} />
      ) : (
        <ImportRows
          key={view}
          rows={view === 'bad' ? list.bad.map(listedAsBad) : list[view]}
          empty={{
            icon: 'document-outline',
            title: 'The list is empty',
            hint: 'Choose another file.',
          }}
        />
      )}
    </Page>
  );
}
