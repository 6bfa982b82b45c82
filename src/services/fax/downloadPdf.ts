// ─── Service: a fax's PDF, as text that a viewer page can be handed ──────────

import { Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import { unreachable } from '../../utils/failure';

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function downloadPdf(key: string): Promise<string> {
  const url = await appServices().mediaStore.getUrl(key);
  const response = await fetch(url).catch(() => Promise.reject(unreachable()));
  if (!response.ok) throw new Refusal('unavailable', 'The pages can’t be reached just now.');
  return toBase64(await response.blob());
}
