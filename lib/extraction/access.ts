import { domainOf } from '~/lib/address/parse-url';
import type { Device } from '~/lib/device';
import type { PageAccess } from '~/lib/http/request';
import type { ExtractionSummary } from '~/types/extraction';
import { accessOf } from './extract-page';

/** Not a crawl's page, nor one to which another site has led. */
function maySignIn({ signIn, requestedUrl, finalUrl }: ExtractionSummary): boolean {
  if (signIn) return signIn === 'used';
  return requestedUrl === finalUrl || domainOf(requestedUrl) === domainOf(finalUrl);
}

/** How to ask for this extraction's files, with its site's sign-in, or its cookies if it was made in this run of the app. */
export function accessFor(device: Device, extraction: ExtractionSummary): PageAccess {
  const signIn = maySignIn(extraction) ? device.signIns.cookies : undefined;
  return accessOf(extraction, device.live.get(extraction.id)?.cookies ?? [], signIn);
}
