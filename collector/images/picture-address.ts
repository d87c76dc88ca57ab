/** The absolute address of the real picture that an `<img>` stands for, as the image list gives it. */
export function pictureAddress(image: HTMLImageElement): string | null {
  const address = image.getAttribute('data-src') ?? (image.currentSrc || image.getAttribute('src'));
  try {
    return address ? new URL(address, image.baseURI).href : null;
  } catch {
    return null;
  }
}
