// ─── Recordings: the name of their job ───────────────────────────────────────

import type { FinishedRecording } from '#domain/model/callRecording';
import type { JobName } from '../jobs/jobKind';

export const FILE_RECORDING_NAME: JobName<FinishedRecording> = { name: 'fileRecording' };
