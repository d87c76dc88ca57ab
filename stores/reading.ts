// How each article is being shown. It outlasts a look at another section of the Result, but not a restart.
import { create } from 'zustand';
import type { ReaderForm } from '~/types/reader';
import type { Settings } from '~/types/settings';
import { useSettings } from './settings';

export interface ReadingChoices {
  format: Settings['defaultFormat'];
  /** Markdown shows as it is written. */
  source: boolean;
  wholePage: boolean;
}

const useChosen = create<Record<string, Partial<ReadingChoices> | undefined>>(() => ({}));

useSettings.subscribe(({ defaultFormat }, before) => {
  if (defaultFormat !== before.defaultFormat) useChosen.setState({}, true);
});

export function useReadingChoices(id: string): ReadingChoices {
  const format = useSettings((settings) => settings.defaultFormat);
  return { format, source: false, wholePage: false, ...useChosen((chosen) => chosen[id]) };
}

export function chooseReading(id: string, change: Partial<ReadingChoices>): void {
  useChosen.setState((chosen) => ({ [id]: { ...chosen[id], ...change } }));
}

export function formOf({ format, source, wholePage }: ReadingChoices): ReaderForm {
  return wholePage ? 'page' : format === 'plain' ? 'plain' : source ? 'source' : 'formatted';
}
