// The layout of the files folder.

/** Holds one folder for each extraction that has downloads. */
export const ITEMS_FOLDER = 'items';
/** Unfinished downloads and files made for sharing. It is emptied at each start. */
export const TEMP_FOLDER = 'temp';
/** Holds a backup while it is being restored. */
export const RESTORE_FOLDER = 'restore';
/** Space that is held back for deleting on a full disk. */
export const RESERVE_FOLDER = 'reserve';

export function itemFolder(extractionId: string): string {
  return `${ITEMS_FOLDER}/${extractionId}`;
}

/** Where the downloads for a folder are until they are whole. It stays, so the next start knows where to look for strays. */
export function tempFolderFor(folder: string): string {
  return `${TEMP_FOLDER}/${folder}`;
}
