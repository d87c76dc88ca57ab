// Sets a few lines in a font file. A phone's own text can't use WOFF, and the web engine checks the file first.
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { SpecimenEvent, SpecimenState } from '~/types/specimen';
import { connect, postToApp } from '../connect';
import { samplesFor } from './samples';
import './specimen.css';

const post: (event: SpecimenEvent) => void = postToApp;

async function show({ base64, weight }: SpecimenState): Promise<void> {
  // Declared with the page's weight, a variable font is drawn at it.
  const face = await new FontFace('Specimen', fromBase64(base64), { weight }).load();
  document.fonts.add(face);
  const samples = samplesFor(face.family);
  if (!samples.length) return post({ type: 'failed', reason: 'no-characters' });
  for (const textContent of samples) document.body.append(Object.assign(document.createElement('p'), { textContent }));
  new ResizeObserver(() => post({ type: 'height', height: document.body.offsetHeight })).observe(document.body);
}

connect<SpecimenState>({
  update: (_, state) => show(state).catch(() => post({ type: 'failed', reason: 'unreadable' })),
});
