// The page as it looks: all that `outerHTML` loses, and the files that it is drawn with.
import { MAX_HTML_BYTES } from '~/types/limits';
import type { CollectedSnapshot } from '~/types/snapshot';
import { pageElements } from '../dom/elements';
import { OverLimit } from '../limits';
import { createChanges, type Root } from './changes';
import { deltaWriter } from './delta';
import { keepPictures } from './pictures';
import { frameDocument, serialize } from './serialize';
import { keepSprites } from './sprites';
import { keepScrolling, keepState } from './state';
import { keepBase, keepStructure } from './structure';
import { keepScriptFonts, needStyleFiles } from './style-files';
import { keepStylesheets } from './stylesheets';

/** `html` is what is stored with the snapshot. The page may have changed since it was read. */
export function takeSnapshot(html: string): CollectedSnapshot {
  const { elements } = pageElements();
  const changes = createChanges();
  const roots: Root[] = [document];
  for (const element of elements) {
    const inner = element.shadowRoot ?? frameDocument(element);
    if (!inner) continue;
    roots.push(inner);
    changes.change(element, { attributes: { srcdoc: null } });
  }
  for (const root of roots) {
    if ('head' in root) keepBase(root, changes);
    for (const keep of [keepStructure, keepStylesheets, keepPictures, keepSprites, keepState]) keep(root, changes);
  }
  keepScrolling(elements, changes);
  keepScriptFonts(changes);
  needStyleFiles(roots, elements, changes);

  const writer = deltaWriter(html);
  serialize(writer, changes);
  const { length, ...snapshot } = writer.finish();
  if (length > MAX_HTML_BYTES) throw new OverLimit('html');
  return { snapshot, resources: Array.from(changes.resources, ([url, kind]) => ({ url, kind })) };
}
