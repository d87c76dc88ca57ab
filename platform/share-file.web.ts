import { platform } from './services';

/** A computer has no share sheet, so the browser saves the file. */
export async function shareFile(path: string, _mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = platform.files.uri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}
