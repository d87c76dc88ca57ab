import type { ReactElement } from 'react';
import { formatNumber } from '~/lib/text/format';
import type { Choice } from './choice';
import { Text } from './text';

export function ChoiceLabel({ choice, chosen }: { choice: Choice<string>; chosen: boolean }): ReactElement {
  return (
    <>
      <Text variant="label" className={chosen ? 'text-primary' : 'text-muted-foreground'}>
        {choice.label}
      </Text>
      {choice.count === undefined ? null : <Text variant="caption">{formatNumber(choice.count)}</Text>}
    </>
  );
}
