// ─── Functions test: previews, and Word files without their converter ────────

import '../support/environment';

import { TEST_NUMBERS } from '#dev/testNumbers';
import { settings } from '#functions/src/core/settings';
import { wordToPdf } from '#functions/src/fax/gotenberg';
import { getObject } from '#functions/src/media/objectStore';
import { performAs } from '../support/api';
import { convert } from '../support/fax/converter';
import { pdfOf } from '../support/fax/documents';
import { addFaxOffice, faxesListedFor, faxRequest, findFax, sendFax } from '../support/fax/faxes';
import { inkMapsOf } from '../support/fax/pages';
import { paragraph, wordDocument } from '../support/fax/wordDocument';

afterEach(() => jest.restoreAllMocks());

test('a preview has the very pages that are then sent, and leaves nothing behind', async () => {
  const { robin } = await addFaxOffice();
  const files = { 'letter.docx': await wordDocument(paragraph('Dear Sam')) };
  const request = await faxRequest(robin, TEST_NUMBERS.fax.e164, files);

  const { pages, pdfBase64 } = await performAs(robin, 'previewFax', request);
  expect(pages).toBe(1);
  expect(await faxesListedFor(robin)).toEqual([]);
  await expect(getObject(request.files[0].key)).rejects.toThrow('no longer exists');

  const sent = await findFax(robin, await sendFax(robin, TEST_NUMBERS.fax.e164, files));
  expect(await inkMapsOf(Buffer.from(pdfBase64, 'base64'))).toEqual(
    await inkMapsOf(await getObject(sent!.mediaKey!)),
  );
});

test.each([
  ['GOTENBERG_URL', undefined, 'is a Word file, which this service can’t fax. Save it as a PDF'],
  [
    'GOTENBERG_PASSWORD',
    'wrong',
    'couldn’t be converted just now. Try again, or attach it as a PDF',
  ],
] as const)('with %s %s, only the Word file is refused', async (name, value, words) => {
  jest.replaceProperty(settings(), name, value);
  const files = [await pdfOf(1), await wordDocument(paragraph('Dear Sam'))];
  await expect(convert(files, null, { wordToPdf })).rejects.toThrow(`“file 2” ${words}`);
});
