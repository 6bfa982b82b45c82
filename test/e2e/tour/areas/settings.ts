// ─── Tour: Settings and My phone ─────────────────────────────────────────────

import { seed as seedRules } from '#dev/seed/areas/rules';
import { field } from '../../../support/app';
import type { Area } from '../guide';

export const settings: Area<{ extensionId: string }> = {
  async seed(sample) {
    await seedRules(sample);
    return { extensionId: sample.staff.amara.extensionId };
  },

  stops: {
    async Settings({ openTab, sheet }) {
      await openTab('Sign out');
      await sheet(/^Appearance/, 'Appearance');
    },
    Devices: ({ open }) => open('This device'),
    RingCheck: ({ open }) => open('Connected to the phone system.'),
    Permissions: ({ open }) => open('Before your first call'),
    SupportDesk: ({ open }) => open('What happened?'),
    Notifications: ({ open }) => open('Tell me about'),
    QuietHours: ({ open }) => open('Keep quiet outside my hours'),
    async MyPhone({ open, scrollTo }) {
      await open('Call screening');
      await scrollTo('Outgoing calls');
    },
    MobileNumber: ({ open }) => open('For Carrier calls'),
    AnsweringRules: ({ open }, extension) => open('Site visits', extension),
    async RuleEditor({ open, sheet }, extension) {
      await open('On these days', extension);
      await sheet(/^When a call comes/, 'When a call comes');
    },
    async BlockedNumbers({ page, open, press }) {
      await open('Nobody is blocked');
      await field(page, 'Number to block').fill('+1 202 555 0143');
      await press('Block', 'Unblock');
    },
    async DeskPhone({ open, press }) {
      await open('No desk phone linked');
      await press('Link a desk phone', 'SIP details');
    },
    async Profile({ open, press }) {
      await open('Your name');
      await press(/^Change password/, 'Check your e-mail');
    },
  },
};
