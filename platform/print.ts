import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { files } from './files';

/** In points. Only iOS takes them; Android follows the document's `@page` rule. */
const MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

/** expo-print names its file at random, and the share sheet shows the name, so it is moved to `path`. */
export async function printToPdf(html: string, path: string): Promise<void> {
  const printed = await printToFileAsync({ html, margins: MARGINS });
  const target = new File(files.uri(path));
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(printed.uri).move(target, { overwrite: true });
}
