// ─── Service: the system's pickers, which give nothing when cancelled ────────

import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { isAudioTaken } from '../audio/audioSession';
import { moveToShelf, type LocalFile } from './localFiles';
import { offerSettings } from './offerSettings';

interface MediaChoice {
  /** Offers videos as well as photos. */
  videos?: boolean;
}

interface DocumentChoice {
  /** MIME types; any file when left out. */
  types?: string[];
  multiple?: boolean;
}

function optionsFor({ videos }: MediaChoice): ImagePickerOptions {
  return { mediaTypes: videos ? ['images', 'videos'] : ['images'] };
}

function keepAssets({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  return Promise.all(
    (assets ?? []).map(({ uri, fileName, mimeType, width, height }) => {
      const name = fileName ?? uri.slice(uri.lastIndexOf('/') + 1);
      return moveToShelf({ uri, name, mime: mimeType, width, height });
    }),
  );
}

export async function pickFromLibrary(choice: MediaChoice = {}): Promise<LocalFile[]> {
  const result = await launchImageLibraryAsync({
    ...optionsFor(choice),
    allowsMultipleSelection: true,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    // JPEG in place of HEIC, which a colleague's browser could not show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return keepAssets(result);
}

export async function captureWithCamera(choice: MediaChoice = {}): Promise<LocalFile[]> {
  const { granted } = await requestCameraPermissionsAsync();
  // Filming would take the microphone from a call.
  const videos = choice.videos && !isAudioTaken();
  if (granted) return keepAssets(await launchCameraAsync(optionsFor({ videos })));

  await offerSettings('camera');
  return [];
}

export async function pickDocuments({ types, multiple }: DocumentChoice = {}): Promise<
  LocalFile[]
> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return Promise.all(
    (assets ?? []).map(({ uri, name, mimeType }) => moveToShelf({ uri, name, mime: mimeType })),
  );
}
