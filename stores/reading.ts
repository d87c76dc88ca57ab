// How the article that was read last is being shown. It outlasts a look at another section of the Result.
import { create } from 'zustand';
import { useSettings } from './settings';

export interface ReadingChoices {
  format: 'plain' | 'markdown';
  /** Markdown shows as it is written. */
  source: boolean;
  wholePage: boolean;
}

const useChosen = create<{ id?: string } & Partial<ReadingChoices>>(() => ({}));

useSettings.subscribe(({ defaultFormat }, before) => {
  if (defaultFormat !== before.defaultFormat) useChosen.setState({}, true);
});

export function useReadingChoices(id: string): ReadingChoices {
  const format = useSettings((settings) => settings.defaultFormat);
  const chosen = useChosen();
  return { format, source: false, wholePage: false, ...(chosen.id === id && chosen) };
}

export function chooseReading(id: string, change: Partial<ReadingChoices>): void {
  useChosen.setState((chosen) => ({ ...(chosen.id === id && chosen), id, ...change }), true);
}
