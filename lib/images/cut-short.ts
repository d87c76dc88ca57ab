const START_OF_SCAN = 0xda;
const GIF_TRAILER = 0x3b;

/** Searches from the end, where a whole file has its mark. */
function hasMark(bytes: Uint8Array, mark: string, from = 0): boolean {
  const codes = [...mark].map((sign) => sign.charCodeAt(0));
  for (let at = bytes.length - codes.length; at >= from; at--) {
    if (bytes[at] === codes[0] && codes.every((code, index) => bytes[at + index] === code)) return true;
  }
  return false;
}

/** Where a JPEG's own picture starts. A thumbnail before it has an end mark too. */
function scanStart(view: DataView): number {
  let at = 2;
  while (at + 4 <= view.byteLength && view.getUint8(at) === 0xff && view.getUint8(at + 1) !== START_OF_SCAN) {
    at += view.getUint8(at + 1) === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  return at;
}

const IS_WHOLE: Record<string, ((bytes: Uint8Array, view: DataView) => boolean) | undefined> = {
  gif: (bytes) => bytes.findLast((byte) => byte > 0x20) === GIF_TRAILER,
  jpg: (bytes, view) => hasMark(bytes, '\xff\xd9', scanStart(view)),
  png: (bytes) => hasMark(bytes, 'IEND'),
  webp: (bytes, view) => bytes.length >= view.getUint32(4, true) + 8,
};

/** Whether a picture's file stops before the end that its format marks. */
export function isCutShort(bytes: Uint8Array, extension: string): boolean {
  return IS_WHOLE[extension]?.(bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length)) === false;
}
