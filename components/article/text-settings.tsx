import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ReadingChoices } from '~/stores/reading';
import { useSettings } from '~/stores/settings';
import { READER_SIZES } from '~/types/settings';
import { saveSetting } from '../settings/save-setting';
import { Button } from '../ui/button';
import { Segmented } from '../ui/segmented';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';

const TYPEFACES = [
  { value: 'sans', label: 'Sans' },
  { value: 'serif', label: 'Serif' },
] as const;
const SPACINGS = [
  { value: 'tight', label: 'Tight' },
  { value: 'normal', label: 'Normal' },
  { value: 'loose', label: 'Loose' },
] as const;

function Line({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label">{label}</Text>
      {children}
    </View>
  );
}

export interface TextSettingsProps {
  choices: ReadingChoices;
  onChoose(change: Partial<ReadingChoices>): void;
}

/** A panel and not a dialog, whose scrim would hide the text that is being changed. */
export function TextSettings({ choices: { format, source, wholePage }, onChoose }: TextSettingsProps): ReactElement {
  const { readerSize, readerTypeface, readerSpacing } = useSettings();
  const resize = (by: number): void => saveSetting({ readerSize: readerSize + by });
  return (
    <View className="w-full max-w-[700px] gap-2 self-center border-b border-border py-3 pl-4 pr-3">
      <Line label="Text size">
        <View className="flex-row items-center rounded-lg border border-border">
          <Button
            repeats
            variant="ghost"
            size="icon"
            label="Smaller text"
            icon={Minus}
            disabled={readerSize <= READER_SIZES.min}
            onPress={() => resize(-1)}
          />
          <Text variant="label" aria-live="polite" className="min-w-10 text-center">
            {readerSize}
          </Text>
          <Button
            repeats
            variant="ghost"
            size="icon"
            label="Larger text"
            icon={Plus}
            disabled={readerSize >= READER_SIZES.max}
            onPress={() => resize(1)}
          />
        </View>
      </Line>
      <Line label="Typeface">
        <Segmented
          label="Typeface"
          choices={TYPEFACES}
          value={readerTypeface}
          onChange={(readerTypeface) => saveSetting({ readerTypeface })}
        />
      </Line>
      <Line label="Line spacing">
        <Segmented
          label="Line spacing"
          choices={SPACINGS}
          value={readerSpacing}
          onChange={(readerSpacing) => saveSetting({ readerSpacing })}
        />
      </Line>
      {format === 'markdown' && !wholePage ? (
        <Line label="Markdown source">
          <Switch label="Markdown source" checked={source} onChange={(source) => onChoose({ source })} />
        </Line>
      ) : null}
    </View>
  );
}
