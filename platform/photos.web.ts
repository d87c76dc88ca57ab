/** A computer has no photo library. */
export async function addToPhotos(_path: string): Promise<boolean> {
  return false;
}
