// ─── Outside phone: the page's entry point ───────────────────────────────────

import { COMPANY_NUMBERS } from '../../../testNumbers';
import { dial, sendSampleFax } from './dialler';
import { element, field, newButton, onSubmit } from './dom';
import { connect } from './line';
import { applyLook } from './look';
import { shown } from './numbers';
import { sendText, watchTexts } from './texts';

const { fax, ...voiceLines } = COMPANY_NUMBERS;

const faxShortcut = newButton('Send a sample fax', () => sendSampleFax(fax.e164), shown(fax.e164));
faxShortcut.dataset.for = 'caller mobile';
element('shortcuts').append(
  ...Object.values(voiceLines).map(({ e164, does }) =>
    newButton(`Call ${does}`, () => dial(e164), shown(e164)),
  ),
  faxShortcut,
);

element('roles').addEventListener('change', connect);
element('fax').addEventListener('click', () => sendSampleFax(field('to').value));
onSubmit('line', connect);
onSubmit('dial', () => dial(field('to').value));
onSubmit('texts', sendText);

applyLook();
watchTexts();
connect();
