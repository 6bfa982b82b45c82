// ─── Release test: the server finds the packages that it loads late ──────────

import { readFileSync } from 'node:fs';

import { TEST_NUMBERS } from '#dev/testNumbers';
import { fromRoot } from '#scripts/paths';
import { addFaxOffice, findFax, sendFax } from '../support/fax/faxes';
import { paragraph, wordDocument } from '../support/fax/wordDocument';

test('it converts a Word file and a HEIC photo', async () => {
  const { robin } = await addFaxOffice();
  const faxId = await sendFax(robin, TEST_NUMBERS.fax.e164, {
    'letter.docx': await wordDocument(paragraph('Zoë, 你好')),
    'form.heic': readFileSync(fromRoot('test/support/fax/form.heic')),
  });
  expect(await findFax(robin, faxId)).toMatchObject({ pages: 2 });
});
