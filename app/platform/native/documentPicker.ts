import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';

import type {DocumentPicker} from '../integrations';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: the systems have no media type for GPX and would grey such files out.
    const {assets} = await getDocumentAsync({copyToCacheDirectory: true});
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? new File(asset.uri).size,
    };
  },
};
