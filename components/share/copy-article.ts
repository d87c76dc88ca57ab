import { toast } from 'sonner-native';
import { unlessAborted } from '~/lib/async/unless-aborted';
import { PARTIAL_NOTICE } from '~/lib/extraction/condition';
import { finalResult } from '~/stores/runs';
import { defineTask } from '~/stores/tasks';
import type { Extraction } from '~/types/extraction';
import { showFailure } from '../ui/toasts';
import { copyText } from './copy-text';

const FORMS = {
  articleText: ['Text', 'txt'],
  pageText: ['Text', 'txt'],
  articleMarkdown: ['Markdown', 'md'],
} as const;

const waitTask = defineTask<true>();

async function whenLoaded(shown: Extraction): Promise<Extraction> {
  const loading = finalResult(shown.id);
  if (!loading) return shown;
  return waitTask.run(shown.id, true, ({ signal }) => {
    const waiting = toast.loading('Copying once the page has loaded…', { duration: Infinity });
    return unlessAborted(loading, signal).finally(() => toast.dismiss(waiting));
  });
}

/** Copies a form of the final result's text, and warns if that is not the whole page. It never rejects. */
export function copyArticle(shown: Extraction, field: keyof typeof FORMS): Promise<void> {
  const [name, extension] = FORMS[field];
  return whenLoaded(shown).then(
    (page) => copyText(name, page[field], extension, page.partial ? PARTIAL_NOTICE : undefined),
    showFailure,
  );
}
