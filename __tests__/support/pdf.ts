import { execFileSync } from 'node:child_process';

/** The text of a PDF file, with its spaces collapsed. Needs Poppler's tools. */
export const pdfText = (path) =>
  execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' }).replace(/\s+/g, ' ').normalize('NFKC');

/** The width and height of each picture in a PDF file. */
export const pdfPictures = (path) =>
  [...execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' }).matchAll(/ image +(\d+) +(\d+)/g)].map(
    ([, width, height]) => `${width}×${height}`,
  );
