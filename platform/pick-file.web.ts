import { getDocumentAsync } from 'expo-document-picker';
import { MEGABYTE } from '~/types/limits';
import type { PickedFile } from '~/types/picked-file';
import { platform } from './services';

const PIECE_BYTES = 4 * MEGABYTE;

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    async copyTo(path, onProgress) {
      for (let start = 0; start < file.size; start += PIECE_BYTES) {
        await onProgress(start, file.size);
        await platform.files.append(path, new Uint8Array(await file.slice(start, start + PIECE_BYTES).arrayBuffer()));
      }
    },
  };
}
