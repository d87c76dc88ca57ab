import beautify from 'js-beautify';
import type { CodeLanguage } from '~/types/code-viewer';

const OPTIONS = { indent_size: 2, max_preserve_newlines: 2, extra_liners: [], templating: ['none'] };

/** Null for text that the library can't take, such as markup nested thousands deep. */
export function prettyPrint(code: string, language: CodeLanguage): string | null {
  try {
    return beautify[language](code, OPTIONS);
  } catch {
    return null;
  }
}
