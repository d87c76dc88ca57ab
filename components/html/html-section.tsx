import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSectionView } from '~/stores/section-views';
import type { SectionProps } from '../result/section';
import { Segmented } from '../ui/segmented';
import { CapturedPage } from './captured-page';
import { HtmlSource } from './html-source';

const FORMS = [
  { value: 'source', label: 'Source' },
  { value: 'captured', label: 'As captured' },
] as const;

export function HtmlSection({ extraction }: SectionProps): ReactElement {
  const { captured } = useLocalSearchParams<{ captured?: string }>();
  const [view, setView] = useSectionView(extraction.id, 'html');
  const form = view.form ?? (captured && view.find === null ? 'captured' : 'source');
  return (
    <>
      <View className="w-full max-w-md self-center px-4 pt-2">
        <Segmented label="Show the HTML" choices={FORMS} value={form} onChange={(form) => setView({ ...view, form })} />
      </View>
      {form === 'source' ? (
        <HtmlSource extraction={extraction} find={view.find} onFind={(find) => setView({ form, find })} />
      ) : (
        <CapturedPage extraction={extraction} fragment={captured?.slice(1) ?? ''} />
      )}
    </>
  );
}
