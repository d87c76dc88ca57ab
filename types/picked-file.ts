/** A file that can be read at any place. */
export interface ReadableFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** A file that the user chose. Not every provider's files can be read where they are, so it is copied first. */
export interface PickedFile {
  name: string;
  /** Copies it over an empty file in the files folder. A phone's copy reports no progress, and can't be stopped. */
  copyTo(path: string, onProgress: (done: number, total: number) => Promise<void>): Promise<void>;
}
