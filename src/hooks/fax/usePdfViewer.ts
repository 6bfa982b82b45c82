// ─── Hook: fetches a PDF and drives the viewer page ──────────────────────────

import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { LEAST_ZOOM, type ViewerCommand, type ViewerState } from '#pdfViewer/messages';
import type { ViewerFrameProps, ViewerHandle } from '../../components/fax/viewerFrame';
import type { FaxPages } from '../../services/fax/previewFax';
import { failureMessage } from '../../utils/failure';
import type { LiveStatus } from '../data/useLiveSource';

export interface PagesSource {
  /** The pages are loaded again when this changes. */
  key: unknown;
  load(signal: AbortSignal): Promise<FaxPages>;
}

export interface PdfViewer extends ViewerState, LiveStatus {
  pages: number;
  /** Null until there is a PDF to show. */
  frame: ViewerFrameProps | null;
  zoomTo(zoom: number): void;
}

const STARTING: ViewerState = { phase: 'starting', page: 1, zoom: LEAST_ZOOM };

function send(handle: ViewerHandle | null, command: ViewerCommand): void {
  handle?.postMessage(JSON.stringify(command));
}

export function usePdfViewer({ key, load }: PagesSource): PdfViewer {
  const [handle, setHandle] = useState<ViewerHandle | null>(null);
  const [state, setState] = useState(STARTING);
  const { data, error, refetch } = useQuery({
    queryKey: ['faxPdf', key],
    queryFn: ({ signal }) => load(signal),
    staleTime: Infinity,
    gcTime: 0,
  });
  const pdf = data?.pdfBase64;

  const onMessage = useCallback(
    (json: string) => setState((before) => ({ ...before, ...JSON.parse(json) })),
    [],
  );

  const isReady = state.phase === 'ready';
  useEffect(() => {
    if (isReady && pdf) send(handle, { show: pdf });
  }, [handle, isReady, pdf]);

  const hasFailed = error !== null || state.phase === 'failed';
  return {
    ...state,
    pages: data?.pages ?? 0,
    frame: pdf && !hasFailed ? { ref: setHandle, onMessage } : null,
    loading: state.phase !== 'shown',
    failure: hasFailed ? { code: 'unavailable', message: failureMessage(error) } : undefined,
    zoomTo: (zoom) => send(handle, { zoomTo: zoom }),
    retry() {
      setState(STARTING);
      if (error) void refetch();
    },
  };
}
