// ─── Test: picked files on a phone, against Expo's file system in memory ─────

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { fileShelf } from '../fileShelf';
import { uriOfFile } from '../localFiles';
import { pickDocuments } from '../pickFiles';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-document-picker');
jest.mock('../shelfOwner', () => ({ shelfOwner: () => 'robin' }));

async function pick(source: File) {
  source.write('Net pay');
  const assets = [{ uri: source.uri, name: source.name }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as never);
  const [picked] = await pickDocuments();
  return new File((await uriOfFile(picked))!);
}

test('the picker’s temporary copy goes at once, and the kept one at sign-out', async () => {
  const temporary = new File(Paths.cache, 'Payslip.pdf');
  const kept = await pick(temporary);
  expect(await kept.text()).toBe('Net pay');
  expect(temporary.exists).toBe(false);

  await fileShelf.wipe();
  expect(kept.exists).toBe(false);
});

test('a file that is the user’s original is left where it is', async () => {
  const original = new File(Paths.document, 'Payslip.pdf');
  await pick(original);
  await fileShelf.wipe();
  expect(original.exists).toBe(true);
});

test('signing out also clears what libraries have cached, but not the app’s own assets', async () => {
  const still = new File(Paths.cache, 'thumbnails', 'still.jpeg');
  const viewer = new File(Paths.cache, 'ExponentAsset-viewer.html');
  for (const file of [still, viewer]) file.create({ intermediates: true });

  await fileShelf.wipe('robin');
  expect(still.exists).toBe(true);
  await fileShelf.wipe();
  expect([still.exists, viewer.exists]).toEqual([false, true]);
});
