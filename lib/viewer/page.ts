import { escapeHtml } from '~/lib/text/html';
import type { Platform } from '~/types/platform';
import type { ViewerBundle } from '~/types/viewer';

/** A viewer's document. Its policy allows our own scripts, pictures and fonts from the files folder, and no request. */
export function viewerPage(
  { name, script, deferred, style }: ViewerBundle,
  platform: Pick<Platform, 'files' | 'randomId'>,
): string {
  const [folder = ''] = platform.files.uri('').split('?');
  // A policy can't name a folder of `file:` addresses.
  const files = `data: ${folder.startsWith('file:') ? 'file:' : folder}`;
  const nonce = platform.randomId();
  const policy = `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'unsafe-inline' data:; frame-src data:; img-src ${files}; font-src ${files}; base-uri 'none'; form-action 'none'`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${escapeHtml(policy)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title>
<style>${style}</style>
<body>${deferred ? `<script type="text/plain" nonce="${nonce}">${deferred}</script>` : ''}<script nonce="${nonce}">${script}</script></body>
</html>`;
}
