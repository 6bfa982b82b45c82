// ─── Screen: importing customers from a spreadsheet ──────────────────────────

import type { ReactNode } from 'react';

import { MAX_IMPORT_ROWS } from '#domain/import/listFormat';
import { ImportPages, type ImportWording } from '../../components/import/ImportPages';
import { useAccount } from '../../context/AccountContext';
import { previewCustomers } from '../../services/import/previewCustomers';
import { countText } from '../../utils/countText';

const WORDING: ImportWording = {
  title: 'Import customers',
  steps: [
    {
      title: 'List names and phone numbers',
      detail: `One row each, for up to ${countText(MAX_IMPORT_ROWS, 'customer')} at a time.`,
    },
    {
      title: 'Choose the Excel or CSV file',
      detail: 'An export from Outlook or Google Contacts works too.',
    },
    {
      title: 'Check it here',
      detail: 'Nobody is added until you confirm, and nobody is contacted.',
    },
  ],
  example: [
    ['Name', 'Phone'],
    ['Sam Okoro', '+44 7700 900123'],
    ['Baird & Sons', '+44 20 7946 0555'],
  ],
  exampleWidths: [2, 3],
  exampleHint: 'You can add columns for Organisation, Mobile, Fax, E-mail and Detail.',
  addedText: (count) => `${countText(count, 'customer')} added`,
  whatNext: {
    icon: 'people-outline',
    title: 'Everybody sees their names',
    hint: 'They show when they ring, and on the calls and messages that you already have.',
  },
};

export function CustomerImportScreen(): ReactNode {
  const { country } = useAccount().company;
  return (
    <ImportPages
      kind="customers"
      previewList={(list) => previewCustomers(list, country)}
      wording={WORDING}
    />
  );
}
