import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker } from './FilePicker';

export const nativeFilePicker: FilePicker = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? 'application/octet-stream' } : null;
  },
};
