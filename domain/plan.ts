// ─── The paid features that a company’s plan may include ─────────────────────

export const PLAN_FEATURES = ['texting', 'recording', 'transcripts', 'conferencing'] as const;

export type PlanFeature = (typeof PLAN_FEATURES)[number];

export const PLAN_FEATURE_NAMES: Record<PlanFeature, string> = {
  texting: 'Texts',
  recording: 'Call recording',
  transcripts: 'Transcripts',
  conferencing: 'Meetings and conferences',
};
