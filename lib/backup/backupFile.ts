import { lightFormat } from 'date-fns/lightFormat';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const MIME_TYPE = 'application/json';

/** Hands the backup to the share sheet, or in a browser downloads it. */
export async function offerBackupFile(text: string) {
  const name = `rallybook-${lightFormat(new Date(), 'yyyy-MM-dd')}.json`;
  if (Platform.OS === 'web') {
    const href = URL.createObjectURL(new Blob([text], { type: MIME_TYPE }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return;
  }
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.json' });
}
