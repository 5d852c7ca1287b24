import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './device';

/** Android names a CSV file by any of these, depending on the app that saved it. */
const CSV_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const files: Files = {
  async pickCsv() {
    const asset = (await getDocumentAsync({ type: CSV_TYPES })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, read: () => file.arrayBuffer() };
  },

  async shareCsv(name, text) {
    sharedFolder().create({ idempotent: true });
    const file = new File(sharedFolder(), name);
    file.create({ overwrite: true });
    // As bytes, so that no conversion to a native string can drop the byte-order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  forgetShared() {
    if (sharedFolder().exists) sharedFolder().delete();
  },
};
