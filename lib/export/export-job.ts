import type { Device } from '~/lib/device';
import type { Extraction } from '~/types/extraction';
import type { Highlight } from '~/types/records';
import type { GatherOptions } from './gather-pictures';
import type { ReportContent } from './report';

/** One document that is being written. */
export interface ExportJob {
  device: Device;
  extraction: Extraction;
  content: ReportContent;
  highlights: Highlight[];
  gathering: Pick<GatherOptions, 'folder' | 'signal' | 'onProgress'>;
}

export interface ExportedFile {
  path: string;
  /** How many of the article's pictures are not in it. */
  missingPictures: number;
}
