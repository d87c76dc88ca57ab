import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { findAddresses, type RefusedLine } from '~/lib/address/find';
import { describeEnqueued } from '~/lib/batch/describe';
import { enqueue } from '~/lib/batch/queue';
import { formatCount, formatNumber } from '~/lib/text/format';
import { device } from '~/platform/device';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Input } from '../ui/input';
import { Text } from '../ui/text';

const REFUSALS_SHOWN = 5;
const QUOTED_LENGTH = 60;

interface Outcome {
  summary: string;
  isComplete: boolean;
  refused: RefusedLine[];
}

/** Not a toast, which would lie over Start. */
function OutcomeNote({ summary, isComplete, refused }: Outcome): ReactElement {
  if (isComplete)
    return (
      <Text variant="detail" aria-live="polite">
        {summary}
      </Text>
    );
  const title = refused.length ? `${summary} Refused ${formatCount(refused.length, 'line')}.` : summary;
  const unlisted = refused.length - REFUSALS_SHOWN;
  return (
    <Alert icon={TriangleAlert} tone="warning" title={title} description="What was left out is still in the box.">
      {refused.slice(0, REFUSALS_SHOWN).map(({ number, text, reason }) => (
        <Text key={number} className="text-sm">
          “{text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”: {reason}
        </Text>
      ))}
      {unlisted > 0 ? <Text variant="detail">And {formatNumber(unlisted)} more.</Text> : null}
    </Alert>
  );
}

export function AddCard(): ReactElement {
  const [text, setText] = useState('');
  const adding = useMutation({
    async mutationFn(): Promise<Outcome> {
      const { urls, refused } = findAddresses(text);
      const enqueued = await enqueue(device, urls);
      const rest = [...refused.map((line) => line.text), ...enqueued.leftOutUrls];
      // The box can be typed in while the queue is being written to.
      setText((now) => (now.startsWith(text) ? rest.join('\n') + now.slice(text.length) : now));
      Keyboard.dismiss();
      return { summary: describeEnqueued(enqueued), isComplete: !rest.length, refused };
    },
  });

  return (
    <Card className="gap-3">
      <Input
        label="Web addresses, one per line"
        placeholder={'example.org/first\nexample.org/second'}
        multiline
        value={text}
        error={adding.error?.message}
        onChangeText={(typed) => {
          setText(typed);
          if (!typed || adding.data?.isComplete) adding.reset();
        }}
      />
      {adding.data ? <OutcomeNote {...adding.data} /> : null}
      <Button
        label="Add"
        icon={Plus}
        variant="secondary"
        disabled={!text.trim()}
        busy={adding.isPending}
        onPress={() => adding.mutate()}
      />
    </Card>
  );
}
