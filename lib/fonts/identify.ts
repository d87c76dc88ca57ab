/** By a file's first four bytes. */
const EXTENSIONS = new Map([
  ['wOF2', 'woff2'],
  ['wOFF', 'woff'],
  ['OTTO', 'otf'],
  ['\0\x01\0\0', 'ttf'],
  ['true', 'ttf'],
  ['ttcf', 'ttf'],
]);

/** A font's type from its first bytes. Null if they are no font's. */
export function identifyFont(bytes: Uint8Array): { extension: string; mimeType: string } | null {
  const extension = EXTENSIONS.get(String.fromCharCode(...bytes.subarray(0, 4)));
  return extension ? { extension, mimeType: `font/${extension}` } : null;
}
