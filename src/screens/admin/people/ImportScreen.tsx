// ─── Screen: importing people from a spreadsheet ─────────────────────────────

import type { ReactNode } from 'react';

import { MAX_IMPORT_ROWS } from '#domain/import/listFormat';
import { ImportPages, type ImportWording } from '../../../components/import/ImportPages';
import { previewPeople } from '../../../services/import/previewPeople';
import { countText } from '../../../utils/countText';

const WORDING: ImportWording = {
  title: 'Import people',
  steps: [
    {
      title: 'List names and e-mail addresses',
      detail: `One row each, for up to ${countText(MAX_IMPORT_ROWS, 'person', 'people')}. Your staff list will probably do as it is.`,
    },
    {
      title: 'Choose the Excel or CSV file',
      detail: 'An export from Microsoft 365, Google, 3CX or FreePBX works too.',
    },
    { title: 'Check it here', detail: 'Nobody is added or e-mailed until you confirm.' },
  ],
  example: [
    ['Name', 'E-mail', 'Ext.'],
    ['Sam Okoro', 'sam@example.com', '201'],
    ['Jo Baird', 'jo@example.com', ''],
  ],
  exampleWidths: [5, 9, 2],
  exampleHint:
    'Anyone without an extension gets the next free one. To add admins, write “admin” in a Role column.',
  addedText: (count) => `${countText(count, 'person', 'people')} added`,
  whatNext: {
    icon: 'mail-outline',
    title: 'Each person gets an e-mail',
    hint: 'They choose a password, and their phone is ready. Until then they show as pending.',
  },
};

export function ImportScreen(): ReactNode {
  return <ImportPages kind="people" previewList={previewPeople} wording={WORDING} />;
}
