import type { ShrinkOptions } from '~/types/platform';
import type { Engine } from '../chromium/engine';

const SHRINK = `async (base64, { width, format, quality }) => {
  const original = await (await fetch('data:;base64,' + base64)).blob();
  const bitmap = await createImageBitmap(original, { resizeWidth: width, resizeQuality: 'high' });
  const canvas = Object.assign(document.createElement('canvas'), { width, height: bitmap.height });
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/' + format, quality).split(',')[1];
}`;

/** Chromium decodes the picture, inside its sandbox. */
export async function shrinkPicture(engine: Engine, bytes: Uint8Array, options: ShrinkOptions): Promise<Uint8Array> {
  const { session, close } = await engine.openPage('hidden');
  const expression = `(${SHRINK})(...${JSON.stringify([Buffer.from(bytes).toString('base64'), options])})`;
  const { result } = await session.send('Runtime.evaluate', { expression, awaitPromise: true }).finally(close);
  if (!result.value) throw new Error(result.description);
  return Buffer.from(result.value, 'base64');
}
