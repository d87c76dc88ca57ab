// The view makes no request. It asks the app for the pictures that are near the screen, and is given their files.
import { missingPictureHtml } from '~/lib/article/html';
import type { ReaderState } from '~/types/reader';
import { article } from './page';
import { post } from './post';

/** In pixels. Icons stay within their sentence. */
const HIGHEST_ICON = 40;
const HIGHEST = 560;
/** An `<img>` with no source is laid out as its alt text. */
const BLANK = "data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg'/%3E";

let bySource = new Map<string, HTMLImageElement[]>();
const files = new Map<string, string | null>();
const near = new Set<Element>();

const observer = new IntersectionObserver(
  (entries) => {
    for (const { target, isIntersecting } of entries) near[isIntersecting ? 'add' : 'delete'](target);
    const images = [...near].flatMap((parent) => [...parent.querySelectorAll('img')]);
    post({ type: 'wantPictures', addresses: [...new Set(images.map(({ dataset }) => dataset.src!))] });
  },
  { root: document, rootMargin: '150% 0px' },
);

function setSize(image: HTMLImageElement, width: number, height: number): void {
  image.classList.toggle('icon', height <= HIGHEST_ICON && width <= 4 * HIGHEST_ICON);
  image.style.aspectRatio = `${width} / ${height}`;
  image.style.setProperty('--width', `${Math.min(width, (HIGHEST * width) / height)}px`);
}

function setFile(image: HTMLImageElement, uri: string | null | undefined): void {
  if (image.hidden) image.nextElementSibling?.remove();
  image.hidden = uri === null;
  if (image.hidden) image.insertAdjacentHTML('afterend', missingPictureHtml(image.alt));
  else if (image.getAttribute('src') !== uri) image.src = uri ?? BLANK;
}

function onSettled({ target: image, type }: Event): void {
  if (!(image instanceof HTMLImageElement) || image.getAttribute('src') === BLANK) return;
  if (type === 'error') return setFile(image, null);
  image.classList.add('loaded');
  if (!image.style.aspectRatio && image.naturalHeight) setSize(image, image.naturalWidth, image.naturalHeight);
}
for (const type of ['load', 'error']) article.addEventListener(type, onSettled, true);

export function showPicture(src: string, uri: string | null): void {
  files.set(src, uri);
  for (const image of bySource.get(src) ?? []) setFile(image, uri);
}

/** Takes up the article's pictures, and keeps room for those whose size is known. */
export function preparePictures(sizes: ReaderState['pictureSizes']): void {
  observer.disconnect();
  near.clear();
  bySource = new Map();
  for (const image of article.querySelectorAll('img')) {
    const src = image.dataset.src!;
    if (!bySource.get(src)?.push(image)) bySource.set(src, [image]);
    const size = sizes[src];
    if (Array.isArray(size)) setSize(image, ...size);
    if (!image.src) setFile(image, files.get(src));
    // The picture itself has no box while it is missing, and must be tried again once it is downloaded.
    observer.observe(image.parentElement!);
  }
}
