// ─── Hook: a URI for previewing a picked file ────────────────────────────────

import { skipToken, useQuery } from '@tanstack/react-query';

import { uriOfFile, type LocalFile } from '../../services/media/localFiles';

export function useLocalFileUri(file: LocalFile | null | undefined): string | undefined {
  const { data } = useQuery({
    queryKey: ['localFileUri', file?.id],
    queryFn: file ? async () => (await uriOfFile(file)) ?? null : skipToken,
    networkMode: 'always',
    gcTime: 0,
  });
  return data ?? undefined;
}
