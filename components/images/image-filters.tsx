import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Funnel from 'lucide-react-native/icons/funnel';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KIND_NAMES } from '~/lib/images/traits';
import { filterCounts, type ImageView } from '~/lib/images/view';
import { formatCount, formatNumber } from '~/lib/text/format';
import { IMAGE_KINDS, type ImageItem } from '~/types/image';
import type { Choice } from '../ui/choice';
import { SelectButton } from '../ui/select-button';
import { Text } from '../ui/text';
import { ToggleChip } from '../ui/toggle-chip';
import { useTextRoom } from '../ui/use-text-room';

const LEAST_WIDTH_FOR_ONE_ROW = 740;

const SORTS: Choice<ImageView['sort']>[] = [
  { value: 'page', label: 'Page order' },
  { value: 'largest', label: 'Largest first' },
  { value: 'smallest', label: 'Smallest first' },
];

const TOGGLES = [
  ['inArticle', 'In article'],
  ['missingAlt', 'Missing alt'],
  ['hideTiny', 'Hide tiny'],
] as const;

export interface ImageFiltersProps {
  images: ImageItem[];
  shownCount: number;
  view: ImageView;
  onChange(view: ImageView): void;
}

export function ImageFilters({ images, shownCount, view, onChange }: ImageFiltersProps): ReactElement {
  const counts = useMemo(() => filterCounts(images, view), [images, view]);
  const kinds: Choice<ImageView['kind']>[] = [
    { value: 'all', label: 'All kinds', count: counts.kinds.all },
    ...IMAGE_KINDS.filter((kind) => counts.kinds[kind] || kind === view.kind).map((kind) => ({
      value: kind,
      label: KIND_NAMES[kind],
      count: counts.kinds[kind],
    })),
  ];
  const total = images.length;
  const isOneRow = useTextRoom() >= LEAST_WIDTH_FOR_ONE_ROW;
  const toggles = TOGGLES.map(([name, label]) => (
    <ToggleChip
      key={name}
      label={label}
      count={counts[name]}
      checked={view[name]}
      onChange={(checked) => onChange({ ...view, [name]: checked })}
    />
  ));

  return (
    <View className="gap-2 pb-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <SelectButton
          label="Kind"
          icon={Funnel}
          choices={kinds}
          value={view.kind}
          onChange={(kind) => onChange({ ...view, kind })}
        />
        <SelectButton
          label="Sort"
          icon={ArrowUpDown}
          choices={SORTS}
          value={view.sort}
          onChange={(sort) => onChange({ ...view, sort })}
        />
        {isOneRow ? toggles : null}
        <Text variant="detail" aria-live="polite" className="grow text-right">
          {shownCount === total ? formatCount(total, 'image') : `${formatNumber(shownCount)} of ${formatNumber(total)}`}
        </Text>
      </View>
      {isOneRow ? null : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
          <View className="flex-row gap-2 px-4">{toggles}</View>
        </ScrollView>
      )}
    </View>
  );
}
