// ─── Component: opens New Fax with files from the share sheet ────────────────

import { useIncomingShare, type ResolvedSharePayload } from 'expo-sharing';
import { useEffect, type ReactNode } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { keepFile } from '../../services/media/localFiles';
import { offerSharedFiles } from '../../stores/sharedFilesStore';
import { showFailure } from '../../stores/toastStore';

/** A share can be what starts the app, and then comes before the navigator. */
function openNewFax(): void {
  if (navigationRef.isReady()) {
    if (navigationRef.getCurrentRoute()?.name !== 'NewFax') navigationRef.navigate('NewFax');
    return;
  }
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    openNewFax();
  });
}

async function attachShared(payloads: ResolvedSharePayload[]): Promise<void> {
  const sources = payloads.flatMap(({ contentUri, originalName, contentMimeType }) =>
    contentUri
      ? { uri: contentUri, name: originalName ?? 'Shared file', mime: contentMimeType }
      : [],
  );
  offerSharedFiles(await Promise.all(sources.map(keepFile)));
  openNewFax();
}

export function FaxShareListener(): ReactNode {
  const { resolvedSharedPayloads: payloads, error, clearSharedPayloads } = useIncomingShare();

  useEffect(() => {
    if (error) {
      showFailure(error);
      clearSharedPayloads();
    } else if (payloads.length > 0) {
      void attachShared(payloads).catch(showFailure).finally(clearSharedPayloads);
    }
  }, [payloads, error, clearSharedPayloads]);

  return null;
}
