// ─── Test: what one fax may hold ─────────────────────────────────────────────

import { MAX_FAX_BYTES, problemWithFiles, problemWithPages } from '../limits';

const file = (name: string, sizeBytes = 1, mime = 'application/octet-stream') => ({
  name,
  mime,
  sizeBytes,
});

test('takes ten attachments and refuses the eleventh', () => {
  expect(problemWithFiles(Array(10).fill(file('a.jpg')))).toBeUndefined();
  expect(problemWithFiles(Array(11).fill(file('a.jpg')))).toBe(
    'A fax can have at most 10 attachments. Remove 1 to send it.',
  );
});

test('knows an accepted file by its type or by its name', () => {
  const accepted = ['a.PDF', 'b.jpeg', 'c.png', 'd.HEIC', 'e.docx'].map((name) => file(name));
  expect(problemWithFiles([...accepted, file('scan', 1, 'application/pdf')])).toBeUndefined();
  expect(problemWithFiles([...accepted, file('prices.xlsx')])).toMatch(/^“prices.xlsx” can’t be/);
});

test('names the file that takes the total over 20 MB', () => {
  const half = file('a.pdf', MAX_FAX_BYTES / 2);
  expect(problemWithFiles([half, half])).toBeUndefined();
  expect(problemWithFiles([half, half, file('c.pdf'), file('d.pdf')])).toMatch(/^“c.pdf”.*20 MB/);
});

test('counts the cover and uncounted files towards 200 pages', () => {
  const files = [
    { name: 'lease.pdf', pages: 199 },
    { name: 'plan.png', pages: null },
  ];
  expect(problemWithPages(files, false)).toBeUndefined();
  expect(problemWithPages(files, true)).toMatch(/^“plan.png”.*200 pages/);
});
