import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Finding } from '~/lib/audit/audit';
import type { Evidence, Place } from '~/lib/audit/rule';
import { copyText } from '../share/copy-text';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { DialogList } from '../ui/dialog-list';
import { Icon } from '../ui/icon';
import { GuardedPressable } from '../ui/press-guard';
import { EvidenceText } from './finding-summary';

export interface EvidenceDialogProps {
  finding: Finding;
  /** Without it, evidence can only be copied. */
  onShow?(place: Place): void;
  onClose(): void;
}

export function EvidenceDialog({
  finding: { title, evidence, place },
  onShow,
  onClose,
}: EvidenceDialogProps): ReactElement {
  function show(target: Place): void {
    onClose();
    onShow?.(target);
  }

  const renderRow = ({ item }: { item: Evidence }): ReactElement => {
    const target = onShow && item.place;
    return (
      <GuardedPressable
        role="button"
        accessibilityHint={target ? 'Shows it' : 'Copies it'}
        className="min-h-11 flex-row items-center gap-2 rounded-md px-2 py-2 active:bg-muted"
        onPress={() => (target ? show(target) : copyText('Value', item.value))}
      >
        <EvidenceText {...item} lines={5} />
        <Icon as={target ? ChevronRight : Copy} size={16} tone="muted-foreground" />
      </GuardedPressable>
    );
  };

  return (
    <Dialog title={title} onClose={onClose} scrolls={false}>
      <DialogList
        data={evidence}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className="flex-row flex-wrap gap-2 px-2 pb-2">
            {onShow && place && 'section' in place ? (
              <Button label={`Show in ${place.section}`} variant="outline" size="small" onPress={() => show(place)} />
            ) : null}
            <Button
              label="Copy all"
              icon={Copy}
              variant="outline"
              size="small"
              onPress={() => copyText('Evidence', evidence.map(({ value }) => value).join('\n'))}
            />
          </View>
        }
      />
    </Dialog>
  );
}
