import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '~/types/picked-file';
import { files } from './files';

/** Opens the system's file picker. Null if the user chooses nothing. */
export async function pickFile(): Promise<PickedFile | null> {
  // Every type, since providers name them as they please. The picker's own copy would be made on the main thread.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (!assets?.[0]) return null;
  const { name, uri } = assets[0];
  // iOS hands over a copy in the app's own container, and Android the user's document itself.
  const transfer = /^file:.*\/tmp\/[^/]+-Inbox\//.test(uri) ? 'move' : 'copy';
  return { name, copyTo: (path) => new File(uri)[transfer](new File(files.uri(path)), { overwrite: true }) };
}
