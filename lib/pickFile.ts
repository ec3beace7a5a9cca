import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Any file can be picked, since messengers and drives often lose a file's type. */
export async function pickFile() {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  return picked && (picked.file ?? new File(picked.uri));
}
