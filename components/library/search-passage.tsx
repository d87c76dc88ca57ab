import { Fragment, type ReactElement } from 'react';
import type { MarkedText, MatchedPassage } from '~/lib/search/passages';
import { Text } from '../ui/text';

const SOURCES: Record<MatchedPassage['kind'], string> = {
  author: 'By ',
  highlight: 'Highlight: ',
  note: 'Note: ',
  text: '',
};

/** For inside a `Text` of the same variant. */
export function Marked({ text, marks, variant }: MarkedText & { variant: 'body' | 'detail' }): ReactElement {
  return (
    <>
      {marks.map(({ from, to }, index) => (
        <Fragment key={from}>
          {text.slice(marks[index - 1]?.to ?? 0, from)}
          <Text testID="match" variant={variant} className="rounded-sm bg-mark font-semibold text-foreground">
            {text.slice(from, to)}
          </Text>
        </Fragment>
      ))}
      {text.slice(marks.at(-1)?.to ?? 0)}
    </>
  );
}

export function SearchPassage({ passage }: { passage: MatchedPassage }): ReactElement {
  return (
    <Text variant="detail" numberOfLines={3} className="my-0.5">
      <Text variant="label">{SOURCES[passage.kind]}</Text>
      <Marked {...passage} variant="detail" />
    </Text>
  );
}
