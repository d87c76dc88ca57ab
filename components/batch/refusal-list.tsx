import type { ReactElement } from 'react';
import { describeRefusal } from '~/lib/import/describe';
import { formatNumber } from '~/lib/text/format';
import type { FoundPages } from '~/types/import';
import { Text } from '../ui/text';

export function RefusalList({ refused, shown }: { refused: FoundPages['refused']; shown: number }): ReactElement {
  return (
    <>
      {refused.slice(0, shown).map((refusal, index) => (
        <Text key={index} className="text-sm">
          {describeRefusal(refusal)}
        </Text>
      ))}
      {refused.length > shown ? <Text variant="detail">And {formatNumber(refused.length - shown)} more.</Text> : null}
    </>
  );
}
