import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '~/lib/text/format';
import type { Heading } from '~/types/audit';
import { Button } from '../ui/button';
import { classes } from '../ui/classes';
import { Dialog } from '../ui/dialog';
import { DialogList } from '../ui/dialog-list';
import { Text } from '../ui/text';
import { AuditCard } from './audit-card';

const PREVIEWED_HEADINGS = 12;
const INDENT = 12;

function HeadingRow({ level, text }: Heading): ReactElement {
  return (
    <View className="flex-row items-baseline gap-2 py-1" style={{ paddingLeft: (level - 1) * INDENT }}>
      <Text variant="code" className="shrink-0 text-muted-foreground">{`H${level}`}</Text>
      <Text numberOfLines={2} className={classes('flex-1 text-left text-sm', level === 1 && 'font-semibold')}>
        {text || '(blank)'}
      </Text>
    </View>
  );
}

export function OutlineCard({ headings, onShowAll }: { headings: Heading[]; onShowAll(): void }): ReactElement {
  return (
    <AuditCard title="Outline" detail={formatCount(headings.length, 'heading')}>
      <View>
        {headings.slice(0, PREVIEWED_HEADINGS).map((heading, index) => (
          <HeadingRow key={index} {...heading} />
        ))}
        {headings.length ? null : <Text variant="detail">The page shows no headings.</Text>}
      </View>
      {headings.length > PREVIEWED_HEADINGS ? (
        <Button label="Show all headings" variant="outline" size="small" onPress={onShowAll} />
      ) : null}
    </AuditCard>
  );
}

export function OutlineDialog({ headings, onClose }: { headings: Heading[]; onClose(): void }): ReactElement {
  return (
    <Dialog title="Outline" onClose={onClose} scrolls={false}>
      <DialogList
        data={headings}
        renderItem={({ item }) => <HeadingRow {...item} />}
        contentContainerStyle={{ padding: 0, paddingHorizontal: 8 }}
      />
    </Dialog>
  );
}
