// The layout of the files folder.

/** Holds one folder for each extraction that has downloads. */
export const ITEMS_FOLDER = 'items';
/** Unfinished downloads and files made for sharing. It is emptied at each start. */
export const TEMP_FOLDER = 'temp';

export function itemFolder(extractionId: string): string {
  return `${ITEMS_FOLDER}/${extractionId}`;
}
