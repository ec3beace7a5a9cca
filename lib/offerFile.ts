import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** Passes `text` to the share sheet as a file, or downloads it in a browser. */
export async function offerFile(
  baseName: string,
  extension: keyof typeof FILE_TYPES,
  text: string,
) {
  const fileName = `${baseName}.${extension}`;
  const fileType = FILE_TYPES[extension];
  if (Platform.OS === 'web') {
    const href = URL.createObjectURL(new Blob([text], { type: fileType.mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return;
  }
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, fileType);
}
