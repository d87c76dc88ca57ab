import type { Device } from '~/lib/device';
import type { PageAccess } from '~/lib/http/request';
import type { ExtractionSummary } from '~/types/extraction';
import { accessOf } from './extract-page';

/** How to ask for this extraction's files, with its cookies if it was made in this run of the app. */
export function accessFor(device: Device, extraction: ExtractionSummary): PageAccess {
  return accessOf(extraction, device.live.get(extraction.id)?.cookies ?? []);
}
