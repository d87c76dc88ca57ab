// The records of a ZIP file, as PKWARE's APPNOTE lays them out. fflate writes no ZIP64, and reads a directory only from memory.
import { joinBytes } from '~/lib/http/body';

export const STORED = 0;
export const DEFLATED = 8;
/** In a field of two or of four bytes, these say that the value is in a ZIP64 record. */
export const FULL_16 = 0xffff;
export const FULL_32 = 0xffffffff;
export const ZIP64_EXTRA = 1;

type Width = 2 | 4 | 8;

export interface ZipRecord<Field extends string> {
  length: number;
  /** A field that is left out is 0. */
  write(values: Partial<Record<Field, number>>, ...tail: Uint8Array[]): Uint8Array;
  /** Null unless a whole record of this kind starts there. */
  read(bytes: Uint8Array, at?: number): Record<Field, number> | null;
}

export function readNumber(bytes: Uint8Array, at: number, width: Width): number {
  let value = 0;
  for (let index = at + width - 1; index >= at; index--) value = value * 256 + (bytes[index] ?? 0);
  return value;
}

function defineRecord<Field extends string>(signature: number, widths: Record<Field, Width>): ZipRecord<Field> {
  const fields = Object.entries({ signature: 4, ...widths }) as [Field, Width][];
  const length = fields.reduce((sum, [, width]) => sum + width, 0);
  return {
    length,
    write(values, ...tail) {
      const bytes = new Uint8Array(length);
      let at = 0;
      for (const [field, width] of fields) {
        let value = at ? (values[field] ?? 0) : signature;
        for (const end = at + width; at < end; value = Math.floor(value / 256)) bytes[at++] = value % 256;
      }
      return joinBytes([bytes, ...tail]);
    },
    read(bytes, at = 0) {
      if (at < 0 || at + length > bytes.length || readNumber(bytes, at, 4) !== signature) return null;
      const values = {} as Record<Field, number>;
      for (const [field, width] of fields) {
        values[field] = readNumber(bytes, at, width);
        at += width;
      }
      return values;
    },
  };
}

const ENTRY = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  modified: 4,
  crc: 4,
  packedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
} as const;

export const localHeader = defineRecord(0x04034b50, ENTRY);
export const directoryHeader = defineRecord(0x02014b50, {
  madeBy: 2,
  ...ENTRY,
  commentLength: 2,
  disk: 2,
  internalAttributes: 2,
  attributes: 4,
  offset: 4,
});
/** The ZIP64 extra field that holds only an offset. Its id and length stand in place of a signature. */
export const offsetExtra = defineRecord(ZIP64_EXTRA | (8 << 16), { offset: 8 });
export const zip64End = defineRecord(0x06064b50, {
  restLength: 8,
  madeBy: 2,
  versionNeeded: 2,
  disk: 4,
  directoryDisk: 4,
  entriesOnDisk: 8,
  entries: 8,
  directorySize: 8,
  directoryOffset: 8,
});
export const zip64Locator = defineRecord(0x07064b50, { disk: 4, endOffset: 8, disks: 4 });
export const endRecord = defineRecord(0x06054b50, {
  disk: 2,
  directoryDisk: 2,
  entriesOnDisk: 2,
  entries: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});
