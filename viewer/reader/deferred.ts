// The typesetter is four fifths of the reader's code, and compiling it would hold up every article's first text.
import type { Typesetter } from '~/lib/article/typesetting';

function load(): Typesetter {
  const inert = document.querySelector<HTMLScriptElement>('script[type="text/plain"]');
  inert?.replaceWith(Object.assign(document.createElement('script'), { nonce: inert.nonce, text: inert.text }));
  return (window as unknown as { typesetter: Typesetter }).typesetter;
}

export const typesetter: Typesetter = {
  formula: (tex, displayMode) => load().formula(tex, displayMode),
  code: (code, language) => load().code(code, language),
};
