import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { languageOf, withoutHeadline } from '~/lib/article/facts';
import { describeIntro, FORM_FIELDS } from '~/lib/article/forms';
import { captionsOf, pictureSizesOf } from '~/lib/article/pictures';
import { useSettings } from '~/stores/settings';
import type { Extraction } from '~/types/extraction';
import type { ReaderForm, ReaderState } from '~/types/reader';

const LINE_HEIGHTS = { tight: 1.4, normal: 1.6, loose: 1.85 };

/** What the reader shows, and in which type. A download or a measured picture leaves `article` the same object. */
export function useReaderContent(
  extraction: Extraction,
  form: ReaderForm,
): Pick<ReaderState, 'article' | 'intro' | 'pictureSizes' | 'typeface'> {
  const { articleMarkdown: markdown, finalUrl: address, direction, images } = extraction;
  const [text, language] = [extraction[FORM_FIELDS[form]], languageOf(extraction)];
  const captions = useShallow(captionsOf)(images);
  const { fontScale } = useWindowDimensions();
  return {
    article: useMemo(
      () => ({
        form,
        // The Result's header shows the title.
        text: form === 'plain' || form === 'formatted' ? withoutHeadline(text) : text,
        markdown: withoutHeadline(markdown),
        address,
        direction,
        language,
        captions,
      }),
      [form, text, markdown, address, direction, language, captions],
    ),
    intro: useMemo(() => describeIntro(extraction, form), [extraction, form]),
    pictureSizes: useMemo(() => pictureSizesOf(images), [images]),
    typeface: useSettings(
      useShallow(({ readerSize, readerTypeface, readerSpacing }) => ({
        size: readerSize * fontScale,
        serif: readerTypeface === 'serif',
        lineHeight: LINE_HEIGHTS[readerSpacing],
      })),
    ),
  };
}
