import { pacer } from '~/lib/async/pacer';
import { paced } from '~/lib/async/steps';
import type { Extraction } from '~/types/extraction';
import { cssWriter } from './css';
import { writeDocument } from './document';
import { markupOf } from './markup';
import { finishOutput } from './output';
import { pageFiles, type FileReader } from './page-files';
import { pictureWriter } from './pictures';

export interface ComposeOptions extends FileReader {
  /** Markup of our own for the start of its head. */
  head?: string;
  /** Where a link to this address should lead, if not to the web. */
  linkTo?(address: string): string | undefined;
}

export interface ComposedPage {
  /** The HTML. */
  pieces: string[];
  missingFiles: number;
}

/** The page as it looked, as one document with no script that makes no request. */
export async function composePage(extraction: Extraction, options: ComposeOptions): Promise<ComposedPage> {
  const { head = '', linkTo, signal } = options;
  const { finalUrl: url } = extraction;
  const files = pageFiles(extraction, options);
  const writers = { css: cssWriter(extraction, files, signal), pictures: pictureWriter(extraction, files) };
  const steps = writeDocument(markupOf(extraction), head, files, { ...writers, url, base: url, depth: 0, linkTo });
  const pace = pacer(signal);
  const pieces = await finishOutput(await paced(steps, signal), pace);
  await pace();
  return { pieces, missingFiles: files.missing.size };
}
