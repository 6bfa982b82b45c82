// ─── Tour: voicemail and fax ─────────────────────────────────────────────────

import { seed as seedVoicemail } from '#dev/seed/areas/voicemail';
import { quoteDocument } from '#dev/seed/chatFiles';
import { performAs } from '../../../support/api';
import { addFax } from '../../../support/fax/faxes';
import { asPdf, attach } from '../../../support/fax/screens';
import { addSharedBox, boxOf, leaveMessage } from '../../../support/voicemail';
import type { Area } from '../guide';
import { NAMES } from '../wordyCompany';

const CALLER = 'Marguerite Okonkwo-Vandersteen';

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
    return { voicemailId: voicemail.id, faxId: fax.id };
  },

  stops: {
    async Messages({ openTab, sheet, segment }) {
      await openTab(CALLER);
      await sheet(/^Showing/, 'Show voicemail from');
      await segment('Fax', 'Failed');
      await segment('Chat', 'No conversations yet');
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
