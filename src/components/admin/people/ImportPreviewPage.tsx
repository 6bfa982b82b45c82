// ─── Admin: what an import would do, before anything changes ─────────────────

import { useState, type ReactNode } from 'react';

import { describeColumns } from '#domain/admin/listColumns';
import type { PeopleImport } from '../../../hooks/admin/usePeopleImport';
import type { PreviewedList } from '../../../services/admin/peopleImport';
import { countText } from '../../../utils/countText';
import { failureMessage } from '../../../utils/failure';
import { Page } from '../../page/Page';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Segments } from '../../ui/Segments';
import { ImportColumns } from './ImportColumns';
import { ImportRows, listedAsBad, listedAsPresent, listedAsReady } from './ImportRows';

type Fate = 'ready' | 'bad' | 'alreadyHere';
type View = Fate | 'columns';

type ImportPreviewProps = Omit<PeopleImport, 'list' | 'progress'> & {
  list: PreviewedList;
};

const FATES: { value: Fate; label: string }[] = [
  { value: 'ready', label: 'To add' },
  { value: 'bad', label: 'Problems' },
  { value: 'alreadyHere', label: 'Already here' },
];

function confirmLabel({ ready, unsent }: PreviewedList): string | undefined {
  if (ready.length > 0) return `Add and invite ${countText(ready.length, 'person', 'people')}`;
  return unsent.length > 0 ? `Send ${countText(unsent.length, 'unsent invitation')}` : undefined;
}

function nobodyText({ alreadyHere }: PreviewedList): string {
  return alreadyHere.length > 0
    ? 'There is nobody new to add from this list.'
    : 'Nobody can be added. Under Columns, check which hold the names and e-mail addresses.';
}

function warningsAbout({ ready, bad, table, headings }: PreviewedList): string {
  const taken = Object.values(headings.columns);
  const unused = describeColumns(table, headings).filter(({ place }) => !taken.includes(place));
  const admins = ready.filter(({ role }) => role === 'admin').length;
  const warnings = [
    bad.length > 0 && `${countText(bad.length, 'row')} will be left out.`,
    unused.length > 0 && `${countText(unused.length, 'column')} won’t be used.`,
    admins > 0 && `The list includes ${countText(admins, 'admin')}.`,
  ];
  return warnings.filter(Boolean).join(' ');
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
  const rowsOf = {
    ready: () => list.ready.map(listedAsReady),
    bad: () => list.bad.map(listedAsBad),
    alreadyHere: () => list.alreadyHere.map(listedAsPresent),
  };
  const label = confirmLabel(list);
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
          {label === undefined ? (
            <Notice text={nobodyText(list)} />
          ) : (
            <>
              {warnings !== '' && <Notice tone="warning" text={warnings} />}
              <Button label={label} disabled={reading} onPress={confirm} />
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
          rows={rowsOf[view]()}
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
