import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, FilePickerResult } from '@/services/adapters/files';

const JPEG_QUALITY = 0.8;

async function pickDocument(): Promise<FilePickerResult> {
  // Without a copy, an oversized file is refused at once.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const { uri, name, mimeType } = asset;
  const contentType = mimeType ?? 'application/octet-stream';
  return { status: 'picked', file: { uri, name, contentType, sizeBytes: new File(uri).size } };
}

function convertImageResult({ assets }: ImagePickerResult): FilePickerResult {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const file = new File(asset.uri);
  // A converted photo keeps its original name, such as IMG_1.HEIC for JPEG content.
  const baseName = (asset.fileName ?? file.name).replace(/\.[^.]+$/, '');
  return {
    status: 'picked',
    file: {
      uri: asset.uri,
      name: baseName + file.extension,
      contentType: asset.mimeType ?? 'image/jpeg',
      sizeBytes: file.size,
      image: { width: asset.width, height: asset.height },
    },
  };
}

export const filePicker: FilePicker = {
  async pickFile(source, { isSquareCrop }) {
    if (source === 'document') return pickDocument();

    const options: ImagePickerOptions = {
      mediaTypes: 'images',
      quality: JPEG_QUALITY,
      allowsEditing: isSquareCrop,
      aspect: [1, 1],
      // Converts HEIC, which the server cannot decode, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    };
    // The system's photo picker needs no permission.
    if (source === 'library') return convertImageResult(await launchImageLibraryAsync(options));

    const { granted } = await requestCameraPermissionsAsync();
    return granted ? convertImageResult(await launchCameraAsync(options)) : { status: 'denied' };
  },
};
