import type { Device } from '~/lib/device';
import type { Extraction } from '~/types/extraction';
import type { GatherOptions } from './gather-pictures';
import type { Report } from './report';

/** One document that is being written. */
export interface ExportJob {
  device: Device;
  extraction: Extraction;
  report: Report;
  gathering: Pick<GatherOptions, 'folder' | 'signal' | 'onProgress'>;
}

export interface ExportedFile {
  path: string;
  /** How many of the article's pictures are not in it. */
  missingPictures: number;
}
