// ─── Hook: the steps from a recording or a file to a Clip ────────────────────

import { useRef, useState } from 'react';

import type { MediaScope } from '#domain/mediaKeys';
import type { Clip } from '#domain/model/audio';
import { Refusal } from '#domain/refusal';
import { convertToClip, discardClip } from '../../services/audio/clips';
import { discardFiles, type LocalFile } from '../../services/media/localFiles';
import { showFailure } from '../../stores/toastStore';

type ClipDraft =
  /** With a file, sending it failed and can be tried again. */
  | { step: 'choosing'; failure?: unknown; file?: LocalFile }
  | { step: 'recording' }
  | { step: 'converting'; file: LocalFile }
  | { step: 'reviewing'; clip: Clip };

export interface ClipDrafting {
  draft: ClipDraft;
  record(): void;
  convert(file: LocalFile): void;
  fail(failure: unknown): void;
  /** Throws away what has been made so far. */
  discard(): void;
  /** Starts afresh, leaving the clip to whoever saved it. */
  handOver(): void;
}

const FRESH: ClipDraft = { step: 'choosing' };

export function useClipDraft(scope: MediaScope): ClipDrafting {
  const [draft, setDraft] = useState<ClipDraft>(FRESH);
  const conversion = useRef<AbortController>(undefined);

  async function convert(file: LocalFile): Promise<void> {
    conversion.current = new AbortController();
    const { signal } = conversion.current;
    setDraft({ step: 'converting', file });
    try {
      const clip = await convertToClip(file, scope, signal);
      void discardFiles([file]);
      if (signal.aborted) await discardClip(clip);
      else setDraft({ step: 'reviewing', clip });
    } catch (failure) {
      if (signal.aborted) return;
      const isUnusable = failure instanceof Refusal && failure.code === 'invalid-argument';
      if (isUnusable) void discardFiles([file]);
      setDraft({ step: 'choosing', failure, file: isUnusable ? undefined : file });
    }
  }

  function discard(): void {
    conversion.current?.abort();
    if ('file' in draft && draft.file) void discardFiles([draft.file]);
    if ('clip' in draft) discardClip(draft.clip).catch(showFailure);
    setDraft(FRESH);
  }

  return {
    draft,
    convert,
    discard,
    record: () => setDraft({ step: 'recording' }),
    fail: (failure) => setDraft({ step: 'choosing', failure }),
    handOver: () => setDraft(FRESH),
  };
}
