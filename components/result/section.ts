import type { Extraction } from '~/types/extraction';

export interface SectionProps {
  extraction: Extraction;
  /** The page is still loading, and this result is not stored yet. Only the Article section is shown one. */
  provisional: boolean;
}
