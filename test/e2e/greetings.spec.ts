// ─── Browser test: recording, uploading and choosing a greeting ──────────────

import { greetingsOf } from '#domain/model/audio';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { fromRoot } from '#scripts/paths';
import { button, expect, field, inspect, test, text } from '../support/app';
import { openMicrophones, speaking } from '../support/browserAudio';
import { addCompany, addEmployee, type Employee } from '../support/company';
import { chooseFiles } from '../support/fileChooser';
import { getObject, pitchOf } from '../support/media';
import { findRow } from '../support/server';

const UPLOADED = 'Away on site visits for the whole of the autumn';

async function pitchCallersHear({ companyId, extension }: Employee) {
  const box = await findRow(voicemailBoxesOf(companyId), extension.voicemailBoxId);
  const greeting = box?.greetingId && (await findRow(greetingsOf(companyId), box.greetingId));
  return greeting ? pitchOf(await getObject(greeting.mediaKey)) : 'standard';
}

test('greetings are recorded, uploaded, chosen and deleted', async ({ openApp }) => {
  const robin = await addEmployee(await addCompany(), '101');
  const page = await openApp(robin, '/my-phone/greetings', speaking(1100));
  const choice = (name: string) => page.getByRole('radio', { name });
  const chooseFile = (name: string) =>
    chooseFiles(page, 'Choose a file', fromRoot('test/fixtures/audio', name));

  await expect(text(page, 'Greet callers in your own voice')).toBeVisible();
  await inspect(page, 'greetings-empty');

  await test.step('closing the sheet lets go of the microphone', async () => {
    await button(page, 'New greeting').click();
    await button(page, 'Record').click();
    await expect(button(page, 'Stop')).toBeEnabled();
    await button(page, 'Close').click();
    await expect.poll(() => openMicrophones(page)).toBe(0);
  });

  await test.step('a recording is converted and used', async () => {
    await button(page, 'New greeting').click();
    await button(page, 'Record').click();
    await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
    await inspect(page, 'clip-recording');
    await button(page, 'Stop').click();
    await expect(field(page, 'Name')).toHaveValue('My greeting');
    await inspect(page, 'clip-review');
    await button(page, 'Save').click();
    await expect.poll(() => pitchCallersHear(robin)).toBe(1100);
  });

  await test.step('a file that is not audio is refused, and an M4A taken', async () => {
    await button(page, 'New greeting').click();
    await chooseFile('mute-video.mp4');
    await expect(text(page, '“mute-video.mp4” is not audio')).toBeVisible();
    await inspect(page, 'clip-sources');
    await chooseFile('iphone.m4a');
    await field(page, 'Name').fill(UPLOADED);
    await button(page, 'Close').click();
    await button(page, 'Keep it').click();
    await button(page, 'Save').click();
    await expect(choice(UPLOADED)).toBeChecked();
    await expect.poll(() => pitchCallersHear(robin)).toBe(700);
  });

  await choice('My greeting').click();
  await expect.poll(() => pitchCallersHear(robin)).toBe(1100);
  await inspect(page, 'greetings');

  await button(page, 'Delete My greeting').click();
  await button(page, 'Delete').click();
  await expect(choice('Standard greeting')).toBeChecked();
  await expect(choice('My greeting')).toBeHidden();
  expect(await pitchCallersHear(robin)).toBe('standard');
});
