// A page as one .html file.
import { unlessAborted } from '~/lib/async/unless-aborted';
import type { Device } from '~/lib/device';
import { applyEdit } from '~/lib/extraction/edit';
import type { PageResult } from '~/lib/extraction/extract-page';
import { fillSourceDetails } from '~/lib/sources/source-details';
import { readExtraction } from '~/lib/storage/extractions';
import { escapeAttribute } from '~/lib/text/html';
import type { Extraction } from '~/types/extraction';
import type { Fetch } from '~/types/platform';
import { composePage, type ComposedPage, type ComposeOptions } from './compose';
import { readFromDevice, readFromOrigin } from './readers';

/** A second guard: nothing in the file should need it. */
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline' data:; img-src data:; font-src data:; frame-src data:; base-uri 'none'; form-action 'none'";

export type SingleFileOptions = Pick<ComposeOptions, 'linkTo' | 'signal' | 'onProgress'>;

/** Says where and when the page was captured. With no icon, a browser would ask for /favicon.ico. */
function headOf({ finalUrl, fetchedAt }: Extraction): string {
  return `<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="dcterms.source" content="${escapeAttribute(finalUrl)}">
<meta name="dcterms.created" content="${escapeAttribute(fetchedAt)}">
<link rel="icon" href="data:,">
`;
}

/** For a stored page. Files that are not on the device are fetched, and not kept. */
export async function storedSingleFile(
  device: Device,
  stored: Extraction,
  options: SingleFileOptions = {},
): Promise<ComposedPage> {
  // Its details add the imports and fonts of cross-origin stylesheets.
  const details = device.live.get(stored.id)?.details?.done.then(() => readExtraction(device, stored.id));
  const extraction = (details && (await unlessAborted(details, options.signal))) ?? stored;
  return composePage(extraction, {
    ...options,
    head: headOf(extraction),
    read: (file) => readFromDevice(device, extraction, file, options.signal),
  });
}

/** For a page that was just extracted, and whose details have not been fetched. */
export async function fetchSingleFile(
  fetch: Fetch,
  result: PageResult,
  options: SingleFileOptions = {},
): Promise<ComposedPage> {
  const { access, unreadFonts } = result;
  const { signal } = options;
  let { extraction } = result;
  // Only the cross-origin stylesheets have imports and fonts that the page could not tell us of.
  const unread = extraction.sources.filter(({ url }) => url && unreadFonts.stylesheets.includes(url));
  await fillSourceDetails(
    fetch,
    { ...result, extraction: { ...extraction, sources: unread } },
    { signal, onEdit: ({ append }) => (extraction = applyEdit(extraction, { append })) },
  );
  return composePage(extraction, {
    ...options,
    head: headOf(extraction),
    read: (file) => readFromOrigin(fetch, file, { access, signal }),
  });
}
