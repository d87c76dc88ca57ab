import { createContext, useContext } from 'react';
import type { Span } from '~/lib/article/spans';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';

/** What every row of the reader needs to know. */
export interface Reading {
  page: ExtractionSummary;
  /** By their addresses. */
  images: Map<string, ImageItem>;
  rtl: boolean;
  /** Follows a link, or shows a footnote or a picture. */
  open(span: Span): void;
}

export const ReadingContext = createContext<Reading | null>(null);

export function useReading(): Reading {
  const reading = useContext(ReadingContext);
  if (!reading) throw new Error('A row of the reader needs a ReadingContext.');
  return reading;
}
