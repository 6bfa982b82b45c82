// ─── Dev: outside numbers that answer by themselves, all from ranges kept for fiction ───

export const TEST_NUMBERS = {
  echo: { e164: '+442079460900', does: 'echoes your voice' },
  tone: { e164: '+442079460901', does: 'plays a tone' },
  busy: { e164: '+442079460902', does: 'is busy' },
  noAnswer: { e164: '+442079460903', does: 'never answers' },
  fax: { e164: '+442079460910', does: 'receives a fax' },
  brokenFax: { e164: '+442079460911', does: 'hangs up after a fax’s first page' },
} as const;

/** The sample company's own shared numbers. */
export const COMPANY_NUMBERS = {
  main: { e164: '+442079460100', does: 'the receptionist' },
  sales: { e164: '+448081570200', does: 'the Sales queue' },
  fax: { e164: '+442079460150', does: 'fax' },
  conference: { e164: '+443069990300', does: 'conference dial-in' },
  carrierAccess: { e164: '+443069990400', does: 'carrier access' },
} as const;
