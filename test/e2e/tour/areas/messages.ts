// ─── Tour: voicemail, fax and texts ──────────────────────────────────────────

import { putThread } from '#dev/seed/areas/texts';
import { seed as seedVoicemail } from '#dev/seed/areas/voicemail';
import { quoteDocument } from '#dev/seed/chatFiles';
import { refreshTextLines } from '#functions/src/texts/lines';
import { performAs } from '../../../support/api';
import { addFax } from '../../../support/fax/faxes';
import { asPdf, attach } from '../../../support/fax/screens';
import { addSharedBox, boxOf, leaveMessage } from '../../../support/voicemail';
import type { Area } from '../guide';
import { NAMES } from '../wordyCompany';

const CALLER = 'Marguerite Okonkwo-Vandersteen';
const TEXTER = '+447700900318';

export const messages: Area<{ voicemailId: string; faxId: string }> = {
  async seed(sample) {
    const { amara, tom } = sample.staff;
    await addSharedBox('Out-of-hours trade enquiries', [amara, tom]);
    await seedVoicemail(sample);
    const voicemail = await leaveMessage(boxOf(amara), { fromName: CALLER });
    const unwanted = await leaveMessage(boxOf(amara), { fromName: 'Pennine Freight' });
    await performAs(amara, 'markVoicemail', { voicemailId: unwanted.id, deleted: true });
    await addFax(amara, { forwardedBy: NAMES.tom });
    const fax = await addFax(amara, {
      direction: 'out',
      status: 'failed',
      error: 'The line was busy.',
    });
    await refreshTextLines(amara.companyId);
    const ends = { businessE164: sample.people.amara.directNumber, outsideNumber: TEXTER };
    await putThread(amara.companyId, ends, [
      [1500, 'automatic', 'Sorry we missed your call.'],
      [30, tom, 'The linen samples are in. Shall I bring them on Thursday?'],
      [20, 'customer', 'Yes please, before noon.'],
    ]);
    return { voicemailId: voicemail.id, faxId: fax.id };
  },

  stops: {
    async Messages({ openTab, sheet, segment }) {
      await openTab(CALLER);
      await sheet(/^Showing/, 'Show voicemail from');
      await segment('Fax', 'Failed');
      await segment('Chat', 'No conversations yet');
      await segment('Texts', 'Yes please');
    },
    async TextThread({ open }) {
      await open('The linen samples', { number: TEXTER });
    },
    async NewText({ open }) {
      await open('Their mobile number');
    },
    async Voicemail({ open, sheet }, { voicemailId }) {
      await open('Length', { voicemailId });
      await sheet('Forward', 'Forward to');
    },
    async RecentlyDeleted({ open }) {
      await open('Pennine Freight', { kind: 'voicemail' });
    },
    async VoicemailSettings({ open, sheet }) {
      await open('Not set');
      await sheet(/^PIN/, 'Set a PIN');
    },
    async MyGreetings({ open, sheet }) {
      await open('On holiday');
      await sheet('New greeting', 'New greeting');
    },
    async Fax({ open }, { faxId }) {
      await open('This fax was deleted', { faxId: 'gone' });
      await open('Page 1 of 1', { faxId });
    },
    async NewFax({ page, open, sheet, scrollTo, press }) {
      await open('Cover note');
      await sheet('Choose from contacts', 'Contacts');
      const { bytes } = await quoteDocument();
      const names = ['Anchorage Hotel lounge, signed quotation.pdf', 'Terms.pdf'];
      await attach(
        page,
        'Files or cloud',
        names.map((name) => asPdf(name, bytes)),
      );
      await scrollTo('Attachments');
      await sheet('Move Terms.pdf', 'Terms.pdf');
      await press('Back', 'Discard your changes?');
    },
  },
};
