// ─── Tour: opening hours, Close now and on-call rotas ────────────────────────

import { performAs } from '../../../support/api';
import { addReceptionist } from '../../../support/callHandling';
import { OFFICE_HOURS, rotaWith } from '../../../support/callHandlingRows';
import type { Area } from '../guide';

const ROTA = 'Emergency upholsterers and fitters';

export const cover: Area<{ id: string }> = {
  async seed({ company, staff: { amara, tom } }) {
    const turnExtensionIds = [amara.extensionId, tom.extensionId];
    const rota = rotaWith({ name: ROTA, turnExtensionIds, backupExtensionIds: [tom.extensionId] });
    await performAs(amara, 'saveRota', rota);
    await performAs(amara, 'saveOpeningHours', {
      openingHours: [OFFICE_HOURS],
      holidays: ['2030-12-24/2031-01-01'],
    });
    await addReceptionist(company, { followsCompanyHours: true });
    return { id: rota.id };
  },

  stops: {
    async AdminOpeningHours({ open, scrollTo }) {
      await open('Each week');
      await scrollTo('follows these hours');
    },
    AdminCloseNow: ({ open }) => open('For an hour'),
    AdminRotas: ({ open }) => open(/\w is on call until/),
    async AdminRota({ open, scrollTo }, rota) {
      await open('A week each', rota);
      await scrollTo('Who is on which week');
      await scrollTo('Ring each phone for');
    },
    OnCall: ({ open }) => open('on call now'),
  },
};
