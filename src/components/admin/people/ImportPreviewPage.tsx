// ─── Admin: what an import would do, before anything changes ─────────────────

import { useState, type ReactNode } from 'react';

import type { PeopleImport } from '../../../hooks/admin/usePeopleImport';
import type { PreviewedList } from '../../../services/admin/peopleImport';
import { countText } from '../../../utils/countText';
import { Page } from '../../page/Page';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Segments } from '../../ui/Segments';
import { ImportRows, listedAsBad, listedAsPresent, listedAsReady } from './ImportRows';

type Fate = 'ready' | 'bad' | 'alreadyHere';

type ImportPreviewProps = Pick<PeopleImport, 'reading' | 'chooseFile' | 'confirm'> & {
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

function warningsAbout({ ready, bad }: PreviewedList): string {
  const admins = ready.filter(({ role }) => role === 'admin').length;
  const warnings = [
    bad.length > 0 && `${countText(bad.length, 'row')} will be left out.`,
    admins > 0 && `The list includes ${countText(admins, 'admin')}.`,
  ];
  return warnings.filter(Boolean).join(' ');
}

export function ImportPreviewPage({
  list,
  reading,
  chooseFile,
  confirm,
}: ImportPreviewProps): ReactNode {
  const segments = FATES.filter(({ value }) => list[value].length > 0).map(({ value, label }) => ({
    value,
    label: `${label} (${list[value].length.toLocaleString()})`,
  }));
  const [picked, setPicked] = useState<Fate>('bad');
  const fate = list[picked].length > 0 ? picked : (segments[0]?.value ?? picked);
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
        <Segments<Fate> label="Rows" segments={segments} value={fate} onChange={setPicked} />
      }
      footer={
        <>
          {label === undefined ? (
            <Notice text="There is nobody new to add from this list." />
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
      <ImportRows
        key={fate}
        rows={rowsOf[fate]()}
        empty={{
          icon: 'document-outline',
          title: 'The list is empty',
          hint: 'Choose another file.',
        }}
      />
    </Page>
  );
}
