import { MAX_FILE_BYTES } from '~/types/limits';

/** A `blob:` picture's bytes as a `data:` address, or null if they are gone or too many. */
export async function readBlob(src: string): Promise<string | null> {
  // Pages revoke the address once the picture shows, which is why the watcher keeps the blob.
  const blob =
    window.__pageWatcher?.blobs[src] ??
    (await fetch(src).then(
      (response) => response.blob(),
      () => null,
    ));
  if (!blob || blob.size > MAX_FILE_BYTES) return null;
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onloadend = () => resolve(reader.result as string | null);
    reader.readAsDataURL(blob);
  });
}
