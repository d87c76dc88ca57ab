import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { files } from './files';

/** Android throws while another share is pending. */
const oneAtATime = pLimit(1);

/** Opens the system share sheet for a file in the files folder. iOS goes by its extension, Android by `mimeType`. */
export function shareFile(path: string, mimeType: string): Promise<void> {
  return oneAtATime(() => shareAsync(files.uri(path), { mimeType }));
}
